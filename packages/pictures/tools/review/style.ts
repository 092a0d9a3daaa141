import { compile, FRAME, type Compiled } from '../compile';
import { palette } from '../palette';
import type { Sources, SvgFile } from '../sources';
import { wantedPictures } from '../wanted';
import { paintedBounds } from './bounds';

const MAX_SOURCE_BYTES = 3000;
const MAX_ELEMENTS = 60;

const colours = new Set<string>(['none', ...Object.values(palette)]);

function* fileFaults(drawing: SvgFile, all: readonly SvgFile[]): Generator<string> {
  const wanted = wantedPictures.get(drawing.id);
  if (!wanted) yield 'no word or category has this picture id';
  else if (wanted.folder !== drawing.folder) {
    const isCopy = all.some(other => other !== drawing && other.id === drawing.id);
    yield `${isCopy ? 'is drawn twice, and ' : ''}belongs in ${wanted.folder}/, not ${drawing.folder}/`;
  }
  const bytes = Buffer.byteLength(drawing.text);
  if (bytes > MAX_SOURCE_BYTES) yield `has ${bytes} bytes; the most is ${MAX_SOURCE_BYTES}`;
}

async function* pictureFaults(markup: string): AsyncGenerator<string> {
  for (const colour of new Set(markup.match(/(?<= (?:fill|stroke)=")[^"]*/g))) {
    if (!colours.has(colour)) yield `${colour} is not in the palette`;
  }
  const elements = markup.split(/<\w/).length - 1;
  if (elements > MAX_ELEMENTS) yield `builds to ${elements} elements; the most is ${MAX_ELEMENTS}`;

  const bounds = await paintedBounds(markup, 16);
  if (!bounds) yield 'is blank';
  for (const [side, at] of Object.entries(bounds ?? {})) {
    const beyond = Math.max(-Number(at), Number(at) - FRAME);
    if (beyond > 0) yield `is cut off by ${beyond} px at the ${side}`;
  }
}

/** Compiles the drawings, and adds every break of the style rules to the faults. */
export async function checkStyle(sources: Sources): Promise<Compiled> {
  const { pictures, faults } = compile(sources);
  for (const drawing of sources.drawings) {
    for (const message of fileFaults(drawing, sources.drawings)) {
      faults.push({ id: drawing.id, message });
    }
  }
  const firstDrawn = new Map<string, string>();
  for (const [id, markup] of pictures) {
    const twin = firstDrawn.get(markup);
    if (twin) faults.push({ id, message: `is the same as ${twin}.svg` });
    else firstDrawn.set(markup, id);
    for await (const message of pictureFaults(markup)) faults.push({ id, message });
  }
  return { pictures, faults };
}
