import { calledForm, categories, loadLexicon, type Lexicon } from '@vireo/vocabulary';
import { expect, it } from 'vitest';
import { languages } from '..';
import { pictureOfWord } from '../../catalog';

const pairsOf = <Item>(items: readonly Item[]) =>
  items.flatMap((first, index) => items.slice(index + 1).map(second => [first, second]));

/** What any one word, or any two in a row, can ask of these words. */
function callsOn(ids: string[], { words, grammar }: Lexicon) {
  const tags = new Set(ids.flatMap(id => words[id].grammar.forms.flatMap(form => form.tags)));
  const made = Object.values(words)
    .flatMap(word => word.grammar.forms)
    .map(({ calls }) => calls.map(tag => (tag === 'self' ? grammar.speaker : tag)))
    .map(calls => calls.filter(tag => tags.has(tag)).join('.'));
  const distinct = [...new Set(made)];
  return distinct.flatMap(nearer => distinct.map(further => `${nearer}.${further}`.split('.')));
}

function sharedLabel([first, second]: string[], lexicon: Lexicon) {
  if (pictureOfWord(first, lexicon) !== pictureOfWord(second, lexicon)) return undefined;
  const [own, other] = [first, second].map(id => [
    lexicon.words[id].label,
    ...lexicon.words[id].forms,
  ]);
  if (!own.some(form => other.includes(form))) return undefined;
  const calls = callsOn([first, second], lexicon).find(
    calls => calledForm(first, calls, lexicon) === calledForm(second, calls, lexicon)
  );
  return calls && calledForm(first, calls, lexicon);
}

const inflecting = languages.map(({ code }) => code).filter(code => code !== 'en');

it.each(inflecting)('%s: no message makes two tiles of a category look alike', async code => {
  const lexicon = await loadLexicon(code);
  const twins = (['m', 'f'] as const).flatMap(speaker =>
    categories.flatMap(({ id, wordIds }) =>
      pairsOf(wordIds).flatMap(pair => {
        const label = sharedLabel(pair, { ...lexicon, grammar: { ...lexicon.grammar, speaker } });
        return label ? `${id}: ${pair.join(' and ')} both show "${label}"` : [];
      })
    )
  );
  expect([...new Set(twins)]).toEqual([]);
});
