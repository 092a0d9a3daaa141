package app.vireo.watch

import android.content.res.AssetManager
import android.graphics.BitmapFactory
import android.util.Base64
import androidx.compose.foundation.Image
import androidx.compose.foundation.background
import androidx.compose.foundation.clickable
import androidx.compose.foundation.layout.Arrangement
import androidx.compose.foundation.layout.Box
import androidx.compose.foundation.layout.Column
import androidx.compose.foundation.layout.Row
import androidx.compose.foundation.layout.fillMaxSize
import androidx.compose.foundation.layout.fillMaxWidth
import androidx.compose.foundation.layout.heightIn
import androidx.compose.foundation.layout.padding
import androidx.compose.foundation.layout.size
import androidx.compose.foundation.rememberScrollState
import androidx.compose.foundation.shape.RoundedCornerShape
import androidx.compose.foundation.verticalScroll
import androidx.compose.runtime.Composable
import androidx.compose.runtime.remember
import androidx.compose.ui.Alignment
import androidx.compose.ui.Modifier
import androidx.compose.ui.draw.clip
import androidx.compose.ui.graphics.Color
import androidx.compose.ui.graphics.ImageBitmap
import androidx.compose.ui.graphics.asImageBitmap
import androidx.compose.ui.platform.LocalContext
import androidx.compose.ui.semantics.Role
import androidx.compose.ui.semantics.clearAndSetSemantics
import androidx.compose.ui.text.style.TextAlign
import androidx.compose.ui.unit.dp
import androidx.wear.compose.foundation.lazy.AutoCenteringParams
import androidx.wear.compose.foundation.lazy.ScalingLazyColumn
import androidx.wear.compose.foundation.lazy.items
import androidx.wear.compose.foundation.lazy.rememberScalingLazyListState
import androidx.wear.compose.material.ListHeader
import androidx.wear.compose.material.MaterialTheme
import androidx.wear.compose.material.PositionIndicator
import androidx.wear.compose.material.Scaffold
import androidx.wear.compose.material.Text

@Composable
fun CardList(
  title: String?,
  cards: List<Card>,
  photos: Map<String, String>,
  onSelect: (Card) -> Unit,
) {
  val firstCard = if (title == null) 0 else 1
  val state = rememberScalingLazyListState(initialCenterItemIndex = firstCard)
  Scaffold(positionIndicator = { PositionIndicator(scalingLazyListState = state) }) {
    ScalingLazyColumn(
      modifier = Modifier.fillMaxSize(),
      state = state,
      autoCentering = AutoCenteringParams(itemIndex = firstCard),
    ) {
      if (title != null) item { ListHeader { Text(title) } }
      items(cards) { card -> CardRow(card, photos) { onSelect(card) } }
    }
  }
}

@Composable
fun LargeText(text: String, onClose: () -> Unit) {
  val scroll = rememberScrollState()
  Scaffold(positionIndicator = { PositionIndicator(scrollState = scroll) }) {
    Box(
      modifier =
        Modifier.fillMaxSize()
          .clickable(onClick = onClose)
          .verticalScroll(scroll)
          .padding(horizontal = 24.dp, vertical = 40.dp),
      contentAlignment = Alignment.Center,
    ) {
      Text(text, textAlign = TextAlign.Center, style = MaterialTheme.typography.display3)
    }
  }
}

@Composable
private fun CardRow(card: Card, photos: Map<String, String>, onClick: () -> Unit) {
  val assets = LocalContext.current.assets
  val picture = remember(card) { card.picture?.let { loadPicture(it, photos, assets) } }
  val type = MaterialTheme.typography
  Row(
    modifier =
      Modifier.fillMaxWidth()
        .heightIn(min = 60.dp)
        .clip(RoundedCornerShape(14.dp))
        .background(Color(android.graphics.Color.parseColor(card.fill)))
        .clickable(role = Role.Button, onClick = onClick)
        .padding(horizontal = 8.dp, vertical = 6.dp),
    horizontalArrangement = Arrangement.spacedBy(8.dp),
    verticalAlignment = Alignment.CenterVertically,
  ) {
    if (picture != null) {
      val plate = Modifier.size(48.dp).clip(RoundedCornerShape(9.dp)).background(Color.White)
      Image(bitmap = picture, contentDescription = null, modifier = plate)
    }
    Column(Modifier.weight(1f)) {
      Text(card.text, style = if (picture == null) type.title1 else type.title3)
      if (card.cards != null && card.says != null) Text(card.says, style = type.caption2)
    }
    if (card.says == null) Text("›", modifier = Modifier.clearAndSetSemantics {})
  }
}

private fun loadPicture(id: String, photos: Map<String, String>, assets: AssetManager): ImageBitmap? =
  runCatching {
      val photo = photos[id]?.let { Base64.decode(it, Base64.DEFAULT).inputStream() }
      (photo ?: assets.open("pictures/$id.png")).use { BitmapFactory.decodeStream(it) }
    }
    .getOrNull()
    ?.asImageBitmap()
