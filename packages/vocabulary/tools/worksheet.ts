import { categories, english, words } from '../src';

// Prints every slot with its English sense, for someone who is writing a lexicon.
const listed = new Set<string>();
for (const { id: categoryId, wordIds } of categories) {
  const repeats = wordIds.filter(id => listed.has(id));
  const also = repeats.length > 0 ? ` (also shows: ${repeats.join(' ')})` : '';
  console.log(`\n# ${categoryId}: ${english.categories[categoryId]}${also}`);
  for (const id of wordIds.filter(id => !listed.has(id))) {
    listed.add(id);
    const word = words[id];
    const { label = '', alt = '' } = english.words[id] ?? {};
    const sense = label === id ? alt.slice(label.length + 2) : alt;
    console.log(`${id} = ${sense}${word?.pictureId === null ? ' [no picture]' : ''}`);
  }
}
