import fc from 'fast-check';
import { board, dataUri, linkTo, obz, svg } from './boards.mts';

const word = fc.string({ unit: 'grapheme', maxLength: 6 }).map(text => `w${text}`);
const sometimes = <Value>(value: fc.Arbitrary<Value>) =>
  fc.option(value, { nil: undefined, freq: 2 });

const button = fc
  .record({
    label: word,
    vocalization: sometimes(word),
    image_id: sometimes(fc.nat(2)),
    background_color: sometimes(fc.nat(255).map(red => `rgb(${red}, 90, 200)`)),
    actions: fc.constantFrom(undefined, undefined, undefined, ['+a', ':space'], [':clear']),
    hidden: fc.nat(9).map(draw => draw === 0),
    opens: fc.nat(15),
  })
  .map(({ opens, ...fields }) => (opens < 4 ? linkTo(`b${opens}`, fields) : fields));

const exactly = <Value>(value: fc.Arbitrary<Value>, length: number) =>
  fc.array(value, { minLength: length, maxLength: length });
const side = fc.constantFrom(1, 2, 3, 5, 16);
const rows = fc
  .tuple(side, side)
  .chain(([height, width]) => exactly(exactly(fc.option(button, { freq: 2 }), width), height));

const images = [0, 1, 2].map(id => ({ id, data: dataUri(svg(`picture ${id}`)) }));

/** An .obz file with gaps, pictures, hidden buttons, and links that go anywhere or nowhere. */
export const anySet = fc
  .array(rows, { minLength: 1, maxLength: 4 })
  .map(grids =>
    obz([
      ...grids.map((cells, index) => board(`b${index}`, cells, { images })),
      board('plain', [['yes']]),
    ])
  );
