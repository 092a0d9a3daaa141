package app.vireo.watch

import android.content.Context
import android.media.AudioManager
import android.os.Handler
import android.os.Looper
import android.speech.tts.TextToSpeech
import android.speech.tts.UtteranceProgressListener
import android.speech.tts.Voice
import java.util.Locale
import java.util.UUID

private const val MS_TO_START = 3000L

/** Speaks with a voice on the watch, and hands `onUnspoken` the text when that fails. */
class Speaker(private val context: Context, private val onUnspoken: (String) -> Unit) {
  private class Turn(val card: Card, val list: WatchList) {
    val id = UUID.randomUUID().toString()
    var started = false
  }

  private val main = Handler(Looper.getMainLooper())
  private val loudness = Loudness(context.getSystemService(Context.AUDIO_SERVICE) as AudioManager)
  private var turn: Turn? = null
  private var engineStatus: Int? = null

  private val progress =
    object : UtteranceProgressListener() {
      override fun onStart(id: String?) = ifCurrent(id) { it.started = true }

      override fun onDone(id: String?) = ifCurrent(id) { finish() }

      @Deprecated("Abstract in the platform, which calls it for every error")
      override fun onError(id: String?) = ifCurrent(id) { fail(it) }
    }

  private var engine: TextToSpeech = connect()

  fun say(card: Card, list: WatchList) {
    if (card.says == null) return
    val next = Turn(card, list)
    turn = next
    main.postDelayed({ if (turn === next && !next.started) onUnspoken(card.written) }, MS_TO_START)
    if (engineStatus == null) return
    // The system drops an engine for good when it is updated or killed. It then lists no voices.
    if (engine.voices.isNullOrEmpty()) reconnect() else start(next)
  }

  fun close() {
    finish()
    engine.shutdown()
  }

  /** An engine can take seconds to wake. A tap made meanwhile is spoken once it has. */
  private fun connect(): TextToSpeech {
    val waking =
      TextToSpeech(context) { status ->
        main.post {
          engineStatus = status
          turn?.let { start(it) }
        }
      }
    waking.setOnUtteranceProgressListener(progress)
    return waking
  }

  private fun reconnect() {
    engine.shutdown()
    engineStatus = null
    engine = connect()
  }

  private fun start(next: Turn) {
    val voice = if (engineStatus == TextToSpeech.SUCCESS) bestVoice(next.list) else null
    // Left to itself, the engine might pick a voice that sends the text away.
    if (voice == null || engine.setVoice(voice) != TextToSpeech.SUCCESS) return fail(next)
    if (next.card.urgent) loudness.raise() else loudness.restore()
    if (!loudness.isAudible()) onUnspoken(next.card.written)
    engine.setSpeechRate(next.list.rate)
    val outcome = engine.speak(next.card.says, TextToSpeech.QUEUE_FLUSH, null, next.id)
    if (outcome != TextToSpeech.SUCCESS) fail(next)
  }

  private fun bestVoice(list: WatchList): Voice? =
    engine.voices
      .orEmpty()
      .filter { !it.isNetworkConnectionRequired && list.rank(it.locale.toLanguageTag()) != null }
      .filter { TextToSpeech.Engine.KEY_FEATURE_NOT_INSTALLED !in it.features.orEmpty() }
      .minWithOrNull(
        compareBy<Voice>(
          { it.locale != Locale.getDefault() },
          { list.rank(it.locale.toLanguageTag()) },
          { it.name },
        )
      )

  private fun ifCurrent(id: String?, act: (Turn) -> Unit) {
    main.post { turn?.takeIf { it.id == id }?.let(act) }
  }

  private fun fail(failed: Turn) {
    finish()
    onUnspoken(failed.card.written)
  }

  private fun finish() {
    turn = null
    loudness.restore()
  }
}
