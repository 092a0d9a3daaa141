import type { Tile } from '../catalog';
import { defineService } from '../host';
import { EMPTY_DRAFT, messageOf, piecesOf, spell, talkOf } from '../message';
import { localeOf } from '../settings';

/** Boards label an ending as "-ing" or "+s", and a letter bare. */
const ENDING = /^[-–+]\s?\p{L}/u;

/** Presses a key of an imported board: `+a` spells, and `:clear` and the like are commands. */
export const pressKeyOf = defineService(host => {
  const talk = talkOf(host);
  const message = messageOf(host);

  function endWord(ending: string, separator: string): void {
    const { draft } = message.state.getState();
    const next = spell(draft, ending + separator, draft.text.trimEnd().length);
    const word = piecesOf(next).at(-1);
    if (!word || next.text === draft.text) return;
    talk.echo(word.mark?.spokenText ?? word.text);
    message.edit(() => next);
  }

  function addLetters(letters: string, { label, row }: Tile): void {
    if (ENDING.test(label))
      return endWord(letters, localeOf(host).state.getState().language.separator);
    talk.echo(row.spokenText ?? letters);
    // A question mark or "'s" belongs to the word before it, even one from a tile.
    const isMark = /^[.,!?'’]/.test(letters);
    message.edit(draft =>
      spell(draft, letters, (isMark ? draft.text.trimEnd() : draft.text).length)
    );
  }

  return (tile: Tile): void => {
    const actions = tile.row.actions?.split('\n') ?? [];
    // Clear also stops speech, which would silence a key that speaks first.
    const clear = actions.includes(':speak')
      ? () => message.edit(() => EMPTY_DRAFT)
      : message.clear;
    for (const action of actions) {
      if (action.startsWith('+')) addLetters(action.slice(1), tile);
      if (action === ':space') endWord('', ' ');
      if (action === ':backspace') talk.backspace();
      if (action === ':clear') clear();
      if (action === ':speak') talk.speak();
    }
  };
});
