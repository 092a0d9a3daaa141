package app.vireo.watch

import android.media.AudioDeviceInfo
import android.media.AudioManager

private const val STREAM = AudioManager.STREAM_MUSIC
private val OUTPUTS =
  setOf(AudioDeviceInfo.TYPE_BUILTIN_SPEAKER, AudioDeviceInfo.TYPE_BLUETOOTH_A2DP)

/** Turns the volume up for an emergency message, and back afterwards. */
class Loudness(private val audio: AudioManager) {
  private var usual: Int? = null

  /** Some watches have no speaker. */
  fun isAudible(): Boolean =
    audio.getStreamVolume(STREAM) > 0 &&
      audio.getDevices(AudioManager.GET_DEVICES_OUTPUTS).any { it.type in OUTPUTS }

  fun raise() {
    if (usual == null) usual = audio.getStreamVolume(STREAM)
    setLevel(audio.getStreamMaxVolume(STREAM))
  }

  fun restore() {
    usual?.let { setLevel(it) }
    usual = null
  }

  private fun setLevel(level: Int) {
    // Do Not Disturb can forbid the change.
    runCatching { audio.setStreamVolume(STREAM, level, 0) }
  }
}
