package app.vireo.watch

import android.os.Bundle
import androidx.activity.ComponentActivity
import androidx.activity.compose.setContent
import androidx.compose.runtime.Composable
import androidx.compose.runtime.CompositionLocalProvider
import androidx.compose.runtime.DisposableEffect
import androidx.compose.runtime.collectAsState
import androidx.compose.runtime.getValue
import androidx.compose.runtime.mutableStateOf
import androidx.compose.runtime.remember
import androidx.compose.runtime.setValue
import androidx.compose.ui.platform.LocalContext
import androidx.compose.ui.platform.LocalLayoutDirection
import androidx.compose.ui.unit.LayoutDirection
import androidx.core.splashscreen.SplashScreen.Companion.installSplashScreen
import androidx.wear.compose.material.MaterialTheme
import androidx.wear.compose.navigation.SwipeDismissableNavHost
import androidx.wear.compose.navigation.composable
import androidx.wear.compose.navigation.rememberSwipeDismissableNavController
import kotlinx.coroutines.flow.StateFlow

class MainActivity : ComponentActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    installSplashScreen()
    // No state is restored, so that the app always starts at the emergency card.
    super.onCreate(null)
    val lists = ListStore.lists(this)
    setContent { MaterialTheme { Screens(lists) } }
  }
}

@Composable
private fun Screens(lists: StateFlow<WatchList>) {
  val list by lists.collectAsState()
  val context = LocalContext.current
  val navigation = rememberSwipeDismissableNavController()
  var opened by remember { mutableStateOf<Card?>(null) }
  var unspoken by remember { mutableStateOf("") }
  val speaker = remember {
    Speaker(context) { text ->
      unspoken = text
      navigation.navigate("unspoken") { launchSingleTop = true }
    }
  }
  DisposableEffect(speaker) { onDispose { speaker.close() } }

  val select: (Card) -> Unit = { card ->
    if (card.cards != null) {
      opened = card
      navigation.navigate("opened") { launchSingleTop = true }
    }
    speaker.say(card, list)
  }

  val direction = if (list.rightToLeft) LayoutDirection.Rtl else LayoutDirection.Ltr
  CompositionLocalProvider(LocalLayoutDirection provides direction) {
    SwipeDismissableNavHost(navController = navigation, startDestination = "top") {
      composable("top") { CardList(null, list.topCards, list.photos, select) }
      composable("opened") { CardList(opened?.text, opened?.cards.orEmpty(), list.photos, select) }
      composable("unspoken") { LargeText(unspoken) { navigation.popBackStack("unspoken", true) } }
    }
  }
}
