import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildPack } from './build';
import { runCommand } from './command';
import { readCorpus } from './corpus/read';
import { packPath } from './pack-file';
import { recipeFor, recipes } from './recipes';

runCommand(async () => {
  const [folder, ...chosen] = process.argv.slice(2);
  if (!folder) throw new Error('Usage: npm run packs -- <corpora folder> [language…]');
  for (const language of chosen.length > 0 ? chosen : Object.keys(recipes)) {
    const recipe = recipeFor(language);
    const bytes = await buildPack(language, readCorpus(join(folder, language)), recipe);
    writeFileSync(packPath(language), bytes);
    console.log(`${language}: ${bytes.length.toLocaleString('en')} bytes`);
  }
});
