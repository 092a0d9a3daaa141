import { categories, loadLexicon, words } from '@vireo/vocabulary';
import { describe, expect, it } from 'vitest';
import { createTranslator, languages, loadScreenText } from '..';
import { boardLayout } from '../../board/boardLayout';
import { pageTurnerWidth, share, tileMeasures } from '../../controls';
import { controlFace } from '../../controls/controlFace';
import { layoutFor } from '../../controls/layout';
import { tileFace } from '../../controls/tileFace';
import { commands, interpret, type Command } from '../../hands-free/voice/commands';

const layout = layoutFor({ width: 360, height: 740 });
const { width, gap, rowHeight } = layout;
const grid = { rows: 4, cols: 4 };
const { tile } = tileMeasures(boardLayout(layout, grid).gridArea, grid, 8);
const tabWidth = Math.floor(share(width - pageTurnerWidth(layout) - gap, 3, gap));

/** The width of each control round the grid, and the keys of the labels that it shows. */
const CONTROLS: [number, string][] = [
  [share(width, 5, 2), 'frame.Board frame.Keyboard frame.Phrases frame.Schedule frame.Games'],
  [148, 'frame.Caregiver frame.Emergency'],
  [(width - 3 * gap) / 4.5, 'message.backspace message.clear message.undo message.save'],
  [(width - 3 * gap) / 3, 'message.speak message.stop'],
  [52, 'message.tools'],
  [60, 'board.forms common.page'],
  [48, 'common.previous'],
  [tabWidth, 'board.all'],
];

function fitsControl(label: string, width: number) {
  const face = { width, height: rowHeight, fontSize: 12, artSize: 20, artPlace: 'above' } as const;
  return controlFace(label, true, face, 1).fit.isWhole;
}

describe.each(languages.map(({ code }) => code))('%s: labels', async code => {
  const lexicon = await loadLexicon(code);
  const t = await createTranslator()
    .addResourceBundle(code, 'translation', await loadScreenText(code))
    .changeLanguage(code);
  const controls = [
    ...CONTROLS.flatMap(([width, keys]) =>
      keys.split(' ').map(key => ({
        width,
        label: t(key, key, { total: categories.length, page: 1, pages: 5 }),
      }))
    ),
    ...Object.values(lexicon.categories).map(label => ({ width: tabWidth, label })),
  ];
  const tiles = Object.entries(lexicon.words).map(([id, word]) => {
    const { label, pictureId = words[id].pictureId } = word;
    return { id, label, hasPicture: pictureId !== null };
  });

  it('are whole on the buttons and tabs of a 360 pt phone', () => {
    expect(controls.filter(({ label, width }) => !fitsControl(label, width))).toEqual([]);
  });

  it('are whole on its 4×4 tiles', () => {
    const broken = tiles.filter(
      ({ label, hasPicture }) => !tileFace(label, hasPicture, tile, 1).fit.isWhole
    );
    expect(broken.map(({ id, label }) => `${id} = ${label}`)).toEqual([]);
  });

  it('can each be chosen by voice, even one that is also a command', () => {
    const wording = {
      command: (name: Command) => t(`handsFree.commands.${name}`),
      selectNamed: (label: string) => t('handsFree.commands.selectNamed', { label }),
      soundAlikes: [],
    };
    const shadowed = [...controls, ...tiles].filter(
      ({ label }) => typeof interpret([label], [], wording) === 'string'
    );
    for (const { label } of shadowed) {
      const control = { label: () => label, kind: () => 'tile' as const };
      expect(interpret([wording.selectNamed(label)], [control], wording), label).toEqual([control]);
    }
    expect(commands.map(name => interpret([wording.command(name)], [], wording))).toEqual(commands);
  });
});
