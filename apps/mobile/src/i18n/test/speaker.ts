import { categories, type Lexicon } from '@vireo/vocabulary';
import { newDevice } from '../../../test/device';
import { formsOfLastWord } from '../../board/forms';
import { catalogOf } from '../../catalog';
import { messageOf, splice, talkOf } from '../../message';
import { localeOf } from '../../settings';

/** Someone using the real board in a language, with its own lexicon or a given one. */
export async function speakerOf(code: string, lexicon?: Lexicon, separator?: ' ' | '') {
  const device = newDevice();
  const host = await device.open();
  const [locale, message, talk] = [localeOf(host), messageOf(host), talkOf(host)];
  await locale.choose(code);
  await catalogOf(host).loadAll();
  const { language } = locale.state.getState();
  if (lexicon)
    locale.state.setState({ lexicon, language: { ...language, separator: separator ?? ' ' } });
  const draft = () => message.state.getState().draft;

  function tap(wordId: string) {
    const home = categories.find(({ wordIds }) => wordIds.includes(wordId));
    if (!home) throw new Error(`There is no word "${wordId}".`);
    const tiles = catalogOf(host).state.getState().tiles[home.id];
    talk.addTile(tiles.find(tile => tile.wordId === wordId));
  }

  function chooseForm(label: string) {
    const forms = formsOfLastWord(draft(), locale.state.getState());
    const form = forms.find(({ word }) => word.label === label);
    const offered = forms.map(({ word }) => word.label).join(' | ');
    if (!form) throw new Error(`After "${draft().text}", Forms lacks "${label}": ${offered}`);
    message.edit(form.apply);
  }

  /** Makes selections: a tile's word id, a `[form]`, `"typed text"` or ⌫. Gives the message. */
  function say(selections: string) {
    message.clear();
    for (const step of selections.match(/\[.*?\]|".*?"|\S+/g) ?? []) {
      if (step === '⌫') talk.backspace();
      else if (step.startsWith('[')) chooseForm(step.slice(1, -1));
      else if (step.startsWith('"'))
        message.edit(now => splice(now, now.text.length, now.text.length, step.slice(1, -1)));
      else tap(step);
    }
    return draft().text.trim();
  }

  return { device, host, draft, say };
}
