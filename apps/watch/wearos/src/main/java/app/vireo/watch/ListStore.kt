package app.vireo.watch

import android.content.Context
import android.os.LocaleList
import android.util.AtomicFile
import java.io.File
import kotlinx.coroutines.flow.MutableStateFlow
import kotlinx.coroutines.flow.StateFlow

/** The last good list from the phone, or the built-in one until there is any. */
object ListStore {
  private var current: MutableStateFlow<WatchList>? = null

  @Synchronized
  fun lists(context: Context): StateFlow<WatchList> =
    current ?: MutableStateFlow(kept(context) ?: builtIn(context)).also { current = it }

  @Synchronized
  fun receive(context: Context, message: ByteArray) {
    val list = WatchList.read(message) ?: return
    current?.value = list
    // On a full disk the earlier list stays whole.
    val file = file(context)
    val stream = runCatching { file.startWrite() }.getOrNull() ?: return
    runCatching { stream.write(message) }
      .onSuccess { file.finishWrite(stream) }
      .onFailure { file.failWrite(stream) }
  }

  private fun file(context: Context) = AtomicFile(File(context.noBackupFilesDir, "list.json"))

  private fun kept(context: Context): WatchList? =
    runCatching { WatchList.read(file(context).readFully()) }.getOrNull()

  private fun builtIn(context: Context): WatchList {
    val lists = context.assets.open("first-lists.json").bufferedReader().use { it.readText() }
    return WatchList.choose(lists, LocaleList.getDefault().toLanguageTags().split(","))
  }
}
