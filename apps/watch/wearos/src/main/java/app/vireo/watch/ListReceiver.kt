package app.vireo.watch

import com.google.android.gms.wearable.MessageEvent
import com.google.android.gms.wearable.WearableListenerService

/** The system starts this for each list, whether or not the app is open. */
class ListReceiver : WearableListenerService() {
  override fun onMessageReceived(event: MessageEvent) {
    ListStore.receive(this, event.data)
  }
}
