import { plainDigits, sameTextKey, searchKey } from '../../i18n';
import type { Target } from '../../selection';

export const commands = ['next', 'previous', 'nextRow', 'select'] as const;
export type Command = (typeof commands)[number];

export interface Wording {
  command(command: Command): string;
  /** Reaches a control whose label is itself a command, such as the tile "next". */
  selectNamed(label: string): string;
  soundAlikes: readonly string[];
}

type Named = Pick<Target, 'label' | 'kind'>;

/** Accents count here, since they can be all that tells two words apart. */
const exactKey = (text: string): string =>
  sameTextKey(plainDigits(text)).replace(/[\s\p{P}]/gu, '') || text.trim();

const looseKey = (text: string): string => searchKey(exactKey(text)) || text.trim();

/** Emergency is never in doubt, and a chip gives way to the tile or key that it repeats. */
function likeliest<Control extends Named>(matches: Control[]): Control[] {
  const emergency = matches.filter(control => control.kind() === 'emergency');
  const fixed = matches.filter(control => control.kind() !== 'chip');
  return [emergency, fixed].find(some => some.length > 0) ?? matches;
}

/**
 * The command that was said, or the controls that were named. Only a whole utterance counts, so
 * talk in the room selects nothing.
 */
export function interpret<Control extends Named>(
  readings: readonly string[],
  controls: readonly Control[],
  wording: Wording
): Command | Control[] {
  const soundKey = (text: string): string => {
    const key = looseKey(text);
    return wording.soundAlikes.find(group => group.split(' ').includes(key)) ?? key;
  };

  for (const reading of readings.filter(text => text.trim())) {
    const command = commands.find(name => looseKey(wording.command(name)) === looseKey(reading));
    if (command) return command;
    for (const keyOf of [exactKey, soundKey]) {
      const heard = keyOf(reading);
      const matches = controls.filter(({ label }) =>
        [label(), wording.selectNamed(label())].some(name => keyOf(name) === heard)
      );
      if (matches.length > 0) return likeliest(matches);
    }
  }
  return [];
}
