package app.vireo.watch

import org.json.JSONArray
import org.json.JSONObject

/** packages/contracts/src/watch.ts defines these fields. Casts refuse what `getString` would coerce. */
class Card(json: JSONObject) {
  val text = json.get("text") as String
  val fill = json.get("fill") as String
  val picture = json.opt("picture") as String?
  val says = json.opt("says") as String?
  val urgent = (json.opt("urgent") as Boolean?) ?: false
  val cards: List<Card>? = (json.opt("cards") as JSONArray?)?.items<JSONObject>()?.map(::Card)

  /** What to show in place of speech. "I" is sent to the voice in lower case. */
  val written = if (says == text.lowercase()) text else says ?: text

  init {
    require(text != "" && says != "" && COLOUR.matches(fill))
  }
}

class WatchList(json: JSONObject) {
  val language = json.get("language") as String
  val rightToLeft = json.get("rightToLeft") as Boolean
  val rate = (json.get("rate") as Number).toFloat()
  private val voiceTags = json.getJSONArray("voiceTags").items<String>()
  private val emergency = Card(json.getJSONObject("emergency"))
  val topCards = listOf(emergency) + json.getJSONArray("cards").items<JSONObject>().map(::Card)
  val photos: Map<String, String> =
    json.getJSONObject("photos").let { all ->
      all.keys().asSequence().associateWith { all.get(it) as String }
    }

  init {
    require(json.get("version") == 1 && rate in 0.5f..2f && emergency.says != null)
  }

  /** How well a language tag suits this list. Lower is better, and null is another language. */
  fun rank(tag: String): Int? {
    val whole = tag.lowercase().replace('_', '-') + "-"
    val place = (voiceTags + language.lowercase()).indexOfFirst { whole.startsWith("$it-") }
    return place.takeIf { it >= 0 }
  }

  companion object {
    /** Null for a message that is damaged, or of another version. */
    fun read(message: ByteArray): WatchList? =
      runCatching { WatchList(JSONObject(message.decodeToString())) }.getOrNull()

    /** From a JSON array, the list for the first of the wearer's languages, or else English. */
    fun choose(array: String, tags: List<String>): WatchList {
      val lists = JSONArray(array).items<JSONObject>().map(::WatchList)
      return (tags + "en").firstNotNullOf { tag ->
        lists.filter { it.rank(tag) != null }.minWithOrNull(compareBy { it.rank(tag) })
      }
    }
  }
}

private val COLOUR = Regex("#[0-9a-f]{6}")

private inline fun <reified Item> JSONArray.items(): List<Item> = List(length()) { get(it) as Item }
