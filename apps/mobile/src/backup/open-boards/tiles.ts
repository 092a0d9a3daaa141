import { colord, extend } from 'colord';
import names from 'colord/plugins/names';
import { MAX_LABEL_LENGTH, MAX_SPOKEN_LENGTH, type TileRow } from '../../catalog';
import { actionsOf, keyActionsOf } from './actions';
import type { ObfButton } from './format';
import type { NoteOmission, Reason } from './omissions';
import type { Sheet } from './sheets';
import { cutTo } from './wording';

extend([names]);

/** A see-through colour becomes what it looks like on white, which is also the colour of none. */
function colourOf({ ext_vireo_colour: name, background_color: written = '' }: ObfButton): string {
  if (name) return name;
  const parsed = colord(written.trim());
  const { r, g, b, a } = parsed.toRgb();
  const cover = parsed.isValid() ? a : 0;
  const onWhite = (channel: number): number => channel * cover + 255 * (1 - cover);
  return colord({ r: onWhite(r), g: onWhite(g), b: onWhite(b) }).toHex();
}

/** What a button that opens no board did in its own app, and will not do here. */
function lostAction(button: ObfButton): Reason | undefined {
  const actions = actionsOf(button);
  if (!button.vocalization && actions.some(action => /^:(?!ext_)/.test(action))) return 'command';
  if (Object.values(button.load_board ?? {}).some(Boolean)) return 'deadLink';
  return actions.length > 0 ? 'customAction' : undefined;
}

/** The tile for a button, without its id, place or picture. Undefined if it has no words at all. */
export function tileFor(
  button: ObfButton,
  target: Sheet | undefined,
  omit: NoteOmission
): Omit<TileRow, 'id' | 'categoryId' | 'position' | 'pictureId'> | undefined {
  const actions = keyActionsOf(button);
  const letters = actions.find(action => action.startsWith('+'))?.slice(1);
  // A button that has something to say stays a word, whatever command follows it.
  const isKey = letters !== undefined || (actions.length > 0 && !button.vocalization);
  const written = button.label || button.vocalization || target?.name || letters;
  if (!written) return undefined;
  const spoken = button.vocalization || written;
  const label = cutTo(MAX_LABEL_LENGTH, written);
  const lost = target || isKey ? undefined : lostAction(button);
  if (lost) omit(lost, label);
  if (label !== written || spoken.length > MAX_SPOKEN_LENGTH) omit('shortened', label);
  if (button.sound_id) omit('sound', label);

  // A tile that opens a category speaks only if it has spoken text.
  const hasSpokenText = target
    ? button.vocalization ||
      (button.ext_coughdrop_add_vocalization ?? button.ext_coughdrop_add_to_vocalization)
    : spoken !== label;
  return {
    wordId: null,
    label,
    spokenText: hasSpokenText ? cutTo(MAX_SPOKEN_LENGTH, spoken) : null,
    colour: colourOf(button),
    // "Shift" must not say "shift" in the middle of a sentence.
    hidden: button.hidden === true || lost === 'command',
    opensCategoryId: target?.categoryId ?? null,
    actions: isKey ? actions.join('\n') : null,
  };
}
