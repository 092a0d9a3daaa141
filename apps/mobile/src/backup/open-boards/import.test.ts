import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { newDevice } from '../../../test/device';
import { deleteImport } from '../../editor';
import { applyEditOf, moveTile } from '../../editor/edits';
import { jobsOf } from '../jobs';
import { board, dataUri, json, linkTo, obz, setFiles, svg } from '../test/boards.mts';
import { startCaregiver } from '../test/caregiver';
import { importsIn } from './importBoards';

async function imported(file: Uint8Array) {
  const caregiver = await startCaregiver();
  const { summary } = await caregiver.importBoards(file);
  const omitted = Object.fromEntries(summary.omissions.map(each => [each.reason, each.count]));
  return { ...caregiver, summary, omitted };
}

const single = (...parts: [Parameters<typeof board>[1], Record<string, unknown>?]) =>
  imported(json(board('Mine', ...parts))).then(each => ({ ...each, tiles: each.tilesOf('Mine') }));

const CAFE = setFiles(
  [
    board('Start', [['I', linkTo('Café')]]),
    board('Café', [[null, { label: 'thé', image_id: 7 }]], {
      images: [{ id: '7', path: 'images/thé.svg' }],
    }),
  ],
  { 'images/thé.svg': svg('tea') }
);

const renamed = (rename: (name: string) => string) =>
  Object.fromEntries(Object.entries(CAFE).map(([name, bytes]) => [rename(name), bytes]));

const resaved = (bytes: Uint8Array) =>
  strToU8(
    `\ufeff\r\n${JSON.stringify(JSON.parse(Buffer.from(bytes).toString()), null, 2).replaceAll('\n', '\r\n')}`
  );

test.each(
  Object.entries({
    'inside a folder, with what macOS adds': zipSync({
      ...renamed(name => `My boards/${name}`.normalize('NFD')),
      '__MACOSX/My boards/boards/._Start.obf': strToU8('{'),
      'My boards/.DS_Store': strToU8('{'),
    }),
    'with backslashes and capitals': zipSync(
      renamed(name => `a/b/${name}`.replaceAll('/', '\\').toUpperCase())
    ),
    'zipped twice': zipSync({ 'mail/set.obz': zipSync(CAFE) }),
    'with byte-order marks and Windows line ends': zipSync({
      ...CAFE,
      'manifest.json': resaved(CAFE['manifest.json']),
      'boards/Café.obf': resaved(CAFE['boards/Café.obf']),
    }),
  })
)('a set is the same %s', async (_, file) => {
  const [clean, other] = [await imported(zipSync(CAFE)), await imported(file)];
  expect(other.summary).toEqual({
    name: 'Start',
    boards: 2,
    buttons: 3,
    pictured: 1,
    links: 1,
    omissions: [],
  });
  expect(other.seen(Boolean)).toEqual(clean.seen(Boolean));
});

test('ten boards, one with a null button, are all imported, and the skip is reported', async () => {
  const boards = Array.from({ length: 10 }, (_, index) => board(`b${index}`, [['yes', 'no']]));
  boards[4].buttons[0] = null;
  const { summary, tilesOf } = await imported(obz(boards));
  expect(summary).toMatchObject({ boards: 10, buttons: 19 });
  expect(summary.omissions).toEqual([{ reason: 'buttonUnreadable', count: 1, examples: ['b4'] }]);
  expect(tilesOf('b4')).toMatchObject([{ label: 'no', slot: 1 }]);
});

test('a board that cannot come in is named, and the rest of its set still does', async () => {
  const boards = [
    board('a', [[linkTo('wide')]]),
    board('wide', [Array(17).fill('x')]),
    board('torn', [['y']]),
  ];
  const { summary } = await imported(obz(boards, { 'boards/torn.obf': strToU8('{"id": ') }));
  expect(summary.boards).toBe(1);
  expect(summary.omissions.map(({ reason, examples }) => [reason, ...examples])).toEqual([
    ['boardUnreadable', 'boards/torn.obf'],
    ['gridTooLarge', 'wide'],
    ['deadLink', 'wide'],
  ]);
});

test('only the root and boards that no link reaches get tabs, whatever circles there are', async () => {
  const links = { root: 'a', a: 'root', leaf: 'leaf', alone: 'leaf', x: 'y', y: 'x' };
  const { catalog } = await imported(
    obz(Object.entries(links).map(([name, to]) => board(name, [[linkTo(to)]])))
  );
  const tabs = catalog().categories.filter(({ parentId }) => parentId === null);
  expect(tabs.slice(22).map(({ name }) => name)).toEqual(['root', 'alone', 'x']);
});

test('colours become what they look like on white', async () => {
  const colours = ['rgb( 255, 0,  0) ', 'rgba(0, 0, 0, 0.2)', '#FC0', 'teal', 'url(x)', undefined];
  const { tiles } = await single([colours.map(each => ({ label: 'x', background_color: each }))]);
  expect(tiles.map(({ colour }) => colour).join(' ')).toBe(
    '#ff0000 #cccccc #ffcc00 #008080 #ffffff #ffffff'
  );
});

test('pictures are judged by content, stored once under fresh names, and never fetched', async () => {
  const images = [
    { id: 0, data: dataUri(svg('a'), 'image/png').replace(/.{60}/g, '$&\r\n').replace(/=/g, '') },
    { id: 1, data: `data:image/svg+xml;utf8,${Buffer.from(svg('é%20b'))}` },
    { id: 2, path: '../../vireo.sqlite' },
    { id: 3, url: 'https://pictures.invalid/a.png' },
    { id: 4, data: dataUri(strToU8('<html><script>go()</script><svg/>')) },
  ];
  const cells = [0, 1, 2, 2, 3, 4].map(image_id => ({ label: 'x', image_id }));
  const { device, category, tilesOf, picture, omitted } = await imported(
    obz([board('Mine', [cells], { images })], { '../../vireo.sqlite': svg('c') })
  );
  expect(tilesOf('Mine').map(({ pictureId }) => picture(pictureId))).toEqual([
    ...['a', 'é b', 'c', 'c'].map(mark => Buffer.from(svg(mark)).toString()),
    null,
    null,
  ]);
  expect(category('Mine').pictureId).toBe(tilesOf('Mine')[0].pictureId);
  expect([...device.files.stored.keys()]).toEqual(
    Array(3).fill(expect.stringMatching(/^pictures\/user-[\w-]+\.svg$/))
  );
  expect(omitted).toEqual({ pictureElsewhere: 1, pictureUnreadable: 1 });
});

const unfetched = (...labels: string[]) => [labels.map(label => ({ label, image_id: 1 }))];
const online = [{ id: 1, url: 'https://pictures.invalid/a.png' }];

test('a picture that is not in the file gives way to the drawing of that very word', async () => {
  const { tiles, category, summary, omitted } = await single(
    [
      ...unfetched('Thank You!', 'want...', "don't", 'orange', 'bottom', 'date', 'Niamh'),
      ['dog', { label: 'I', action: '+i', image_id: 1 }, { label: 'cat', image_id: 'lost' }],
    ],
    { images: online }
  );
  expect(tiles.flatMap(({ pictureId }) => pictureId ?? [])).toEqual([
    'thank-you',
    'want',
    'dont',
    'cat',
  ]);
  expect(category('Mine').pictureId).toBe('thank-you');
  expect(summary.pictured).toBe(0);
  expect(omitted).toEqual({ pictureElsewhere: 8, pictureUnreadable: 1, pictureReplaced: 4 });
});

test.each([
  ['en', 'de', [null, null]],
  ['de', 'de-AT', [null, 'dog']],
  ['de', 'en_US', ['want', null]],
  ['de', undefined, ['want', 'dog']],
])(
  'in %s, a board in %s takes drawings only by its own language',
  async (language, locale, ids) => {
    const caregiver = await startCaregiver(newDevice({ languageTags: [language] }));
    await caregiver.importBoards(
      json(board('Mine', unfetched('want', 'Hund'), { locale, images: online }))
    );
    expect(caregiver.tilesOf('Mine').map(({ pictureId }) => pictureId)).toEqual(ids);
  }
);

test('actions keep their places, and each one that Vireo lacks is reported', async () => {
  const actions = [':home', ':shift', '+a', ':ext_other_jump'];
  const { tiles, category, omitted } = await single([
    [...actions.map(action => ({ label: action, action })), { label: 'moo', sound_id: 1 }, {}],
  ]);
  expect(tiles.map(({ hidden }) => hidden)).toEqual([false, true, false, false, false]);
  expect(tiles[0].opensCategoryId).toBe(category('Mine').id);
  expect(omitted).toEqual({ command: 1, customAction: 1, sound: 1, wordless: 1 });
});

test('text stays text, and a label that is too long is still spoken whole', async () => {
  const long = `${'a'.repeat(38)}🙂 and more`;
  const odd = ["'); DROP TABLE tile; --", '<b>{{x}}</b>', 'constructor'];
  const { tiles, omitted } = await single([[...odd, { label: 0 }, 'two\r\nlines\0', long]]);
  expect(tiles.map(({ spokenText }) => spokenText)).toEqual([...odd, '0', 'two lines', long]);
  expect(tiles.at(-1).label).toBe(`${'a'.repeat(38)}…`);
  expect(omitted).toEqual({ shortened: 1 });
});

test('string lists give the words in the language that Vireo speaks', async () => {
  const strings = { es: { ':t': 'hora', ':b': 'galleta' }, en_US: { ':t': 'time' } };
  const { tiles } = await single([[':t', ':b', 'Brian']], { locale: 'es-MX', strings });
  expect(tiles.map(({ label }) => label)).toEqual(['time', 'galleta', 'Brian']);
});

test('one action removes an import, its pictures and any tile that opens it', async () => {
  const caregiver = await imported(obz([board('Other', [['stay']])]));
  const host = caregiver.host();
  const before = caregiver.everything();
  await caregiver.importBoards(zipSync(CAFE));
  const link = caregiver.tilesOf('Start')[1];
  await applyEditOf(host)(moveTile(link.id, { categoryId: 'food', slot: 900 }));

  const [, set] = importsIn(caregiver.catalog().categories);
  expect(set).toMatchObject({ name: 'Start', boards: 2 });
  await jobsOf(host).remove(() => deleteImport(host, set.importId));
  expect(caregiver.everything()).toEqual(before);
});
