import { calledForm, callsAfter, type Lexicon } from '@vireo/vocabulary';
import type { Tile } from '../catalog';
import { useServiceState } from '../host';
import { localeOf } from '../settings';
import { chosenWordsOf, lastClause } from './clause';
import type { Draft, MessageWord } from './draft';
import { messageOf } from './message';
import { piecesOf } from './pieces';

// Every tile on the page asks about the same draft.
const known = new WeakMap<Draft, { lexicon: Lexicon; calls: string[] }>();

function callsOf(draft: Draft, lexicon: Lexicon): string[] {
  const entry = known.get(draft);
  if (entry?.lexicon === lexicon) return entry.calls;
  const calls = callsAfter(lastClause(piecesOf(draft)).flatMap(chosenWordsOf), lexicon);
  known.set(draft, { lexicon, calls });
  return calls;
}

/** A tile's word in the form that the message calls for: quiero after yo, querer after puedo. */
export function calledWord(tile: Tile, draft: Draft, lexicon: Lexicon): MessageWord {
  if (!tile.inflects || tile.wordId === null) return tile;
  const label = calledForm(tile.wordId, callsOf(draft, lexicon), lexicon) ?? tile.label;
  return label === tile.label ? tile : { ...tile, label, spokenText: label };
}

/** Redraws its caller only when the tile's form changes. */
export function useCalledLabel(tile: Tile): string {
  const lexicon = useServiceState(localeOf, locale => locale.lexicon);
  return useServiceState(messageOf, ({ draft }) => calledWord(tile, draft, lexicon).label);
}
