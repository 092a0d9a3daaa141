import type { Host } from '../../host';
import { noticesOf } from '../../notices';
import type { Target } from '../../selection';
import { localeOf } from '../../settings';
import type { Running } from '../mode';
import type { Cursor } from '../order/cursor';
import { survey } from '../order/survey';
import { commands, interpret, type Wording } from './commands';
import { startEar } from './ear';
import { soundAlikes } from './soundAlikes';

/** Does what is said. `isInFront` is false while another app or tab has the user's attention. */
export function startVoiceControl(host: Host, cursor: Cursor, isInFront: () => boolean): Running {
  const { translator, state: locale } = localeOf(host);
  const wording: Wording = {
    command: name => translator.t(`handsFree.commands.${name}`),
    selectNamed: label => translator.t('handsFree.commands.selectNamed', { label }),
    soundAlikes: soundAlikes[locale.getState().language.code] ?? [],
  };
  const controls = (): Target[] => survey(host).flatMap(row => row.map(spot => spot.target));

  function goTo(matches: Target[]): void {
    const litAt = matches.findIndex(target => target === cursor.current());
    const target = matches[(litAt + 1) % matches.length];
    if (!target) return;
    cursor.moveTo(target);
    if (matches.length === 1) cursor.select();
    else noticesOf(host).show('handsFree.severalMatch', { select: wording.command('select') });
  }

  return startEar(host, {
    hints: () => [...commands.map(wording.command), ...controls().map(target => target.label())],
    onUtterance(readings) {
      if (!isInFront()) return;
      const meant = interpret(readings, controls(), wording);
      if (Array.isArray(meant)) goTo(meant);
      else if (meant === 'select') cursor.select();
      else cursor.move(meant);
    },
  });
}
