package app.vireo.watch

import java.io.File
import org.junit.Assert.assertEquals
import org.junit.Assert.assertNull
import org.junit.Assert.assertTrue
import org.junit.Test

class WatchListTest {
  // Gradle runs tests in the module's folder.
  private val examples = File("../../../packages/contracts/src/watch-examples")

  @Test
  fun putsEmergencyFirst() {
    val list = checkNotNull(WatchList.read(File(examples, "good-english.json").readBytes()))
    assertEquals(listOf("Emergency", "Where is Biscuit?", "Food"), list.topCards.map { it.text })
    assertEquals(listOf(true, false, false), list.topCards.map { it.urgent })
    assertEquals("water", list.topCards[2].cards?.first()?.picture)
    assertEquals(setOf("user-dog"), list.photos.keys)
  }

  @Test
  fun refusesEachBadExample() {
    val files = examples.listFiles().orEmpty().filter { it.name.startsWith("bad-") }
    assertTrue(files.isNotEmpty())
    for (file in files) assertNull(file.name, WatchList.read(file.readBytes()))
  }

  @Test
  fun choosesTheWearersLanguageOrEnglish() {
    val names = listOf("good-extra-fields.json", "good-english.json")
    val lists = names.joinToString(",", "[", "]") { File(examples, it).readText() }
    assertEquals("he", WatchList.choose(lists, listOf("fi-FI", "iw_IL")).language)
    assertEquals("en", WatchList.choose(lists, listOf("fi-FI")).language)
  }
}
