import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildPack } from './build';
import { runCommand } from './command';
import { readCorpus } from './corpus/read';
import { packPath, vocabularyFor } from './pack-file';
import { recipeFor, recipes } from './recipes';

runCommand(async () => {
  const [folder, ...chosen] = process.argv.slice(2);
  if (!folder) throw new Error('Usage: npm run packs -- <corpora folder> [language…]');
  for (const language of chosen.length > 0 ? chosen : Object.keys(recipes)) {
    const vocabulary = await vocabularyFor(language);
    const corpus = readCorpus(join(folder, language));
    const bytes = await buildPack(vocabulary, corpus, recipeFor(language));
    writeFileSync(packPath(language), bytes);
    const tiles = Object.keys(vocabulary.lexicon.words).length;
    console.log(`${language}: ${bytes.length.toLocaleString('en')} bytes, ${tiles} board words`);
  }
});
