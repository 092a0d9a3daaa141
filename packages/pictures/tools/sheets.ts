import path from 'node:path';
import { parseArgs } from 'node:util';
import { describeFaults } from './compile';
import { writeBlindCheck } from './review/blind';
import { writeSheets } from './review/contact-sheet';
import { partCells } from './review/part-cells';
import { checkStyle } from './review/style';
import { generatedFolder, readSources } from './sources';
import { pictureSets } from './wanted';

const { values, positionals } = parseArgs({
  options: { blind: { type: 'boolean' } },
  allowPositionals: true,
});
const known = [...pictureSets.keys(), 'parts'];
const unknown = positionals.find(name => !known.includes(name));
if (unknown !== undefined) {
  console.error(`There is no "${unknown}". Choose from: ${known.join(', ')}.`);
  process.exit(1);
}

const names = positionals.length > 0 ? positionals : [...pictureSets.keys()];
const sets = [...pictureSets].filter(([name]) => names.includes(name));
const shownIds = new Set(sets.flatMap(([, set]) => set.map(({ id }) => id)));
const sheetsFolder = path.join(generatedFolder, 'sheets');

const { drawings, parts } = readSources();
const { pictures, faults } = await checkStyle({
  parts,
  drawings: drawings.filter(
    ({ id, folder }) => positionals.length === 0 || names.includes(folder) || shownIds.has(id)
  ),
});

for (const [name, set] of sets) {
  const drawn = set.flatMap(picture => {
    const markup = pictures.get(picture.id);
    return markup ? [{ ...picture, label: picture.id, markup }] : [];
  });
  const files = values.blind
    ? await writeBlindCheck(generatedFolder, name, drawn)
    : await writeSheets(sheetsFolder, name, drawn);
  console.log([`${name}: ${drawn.length} of ${set.length} drawn`, ...files].join('\n  '));

  const missing = set.map(({ id }) => id).filter(id => !pictures.has(id));
  if (missing.length > 0) console.log(`  missing: ${missing.join(' ')}`);
}

if (names.includes('parts')) {
  const files = await writeSheets(sheetsFolder, 'parts', await partCells(parts));
  console.log(['parts:', ...files].join('\n  '));
}

if (faults.length > 0) {
  console.error(`\nStyle faults:\n${describeFaults(faults)}`);
  process.exitCode = 1;
}
