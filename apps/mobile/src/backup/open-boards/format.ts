import { tileColours } from '@vireo/design/tokens';
import * as z from 'zod/mini';

export const OBF_FORMAT = 'open-board-0.1';
export const MANIFEST_FILE = 'manifest.json';

/** Apps write null, or a value of another type, for a field that they do not use. */
const maybe = <Value>(
  shape: z.ZodMiniType<Value>
): z.ZodMiniOptional<z.ZodMiniType<Value | undefined>> =>
  z.optional(z.catch(z.optional(shape), undefined));

/** The format asks for strings, but real files have numbers as ids and as labels. */
const text = z.pipe(z.union([z.string(), z.number()]), z.transform(String));
const count = z.pipe(z.pipe(text, z.transform(Number)), z.int().check(z.gte(0)));
const flag = maybe(z.union([z.boolean(), z.stringbool()]));
const colourName = maybe(z.enum(tileColours));
const paths = maybe(z.record(z.string(), maybe(z.string())));

const licenceShape = z.object({
  type: maybe(text),
  copyright_notice_url: maybe(text),
  source_url: maybe(text),
  author_name: maybe(text),
  author_url: maybe(text),
  author_email: maybe(text),
});

type ObfLicence = z.infer<typeof licenceShape>;

export const licenceToStore = (licence?: ObfLicence): string | null =>
  licence ? JSON.stringify(licence) : null;

export const licenceToWrite = (stored?: string | null): ObfLicence | undefined =>
  stored ? licenceShape.parse(JSON.parse(stored)) : undefined;

export const buttonShape = z.object({
  id: text,
  label: maybe(text),
  vocalization: maybe(text),
  image_id: maybe(text),
  sound_id: maybe(text),
  background_color: maybe(z.string()),
  hidden: flag,
  action: maybe(z.string()),
  actions: maybe(z.array(z.string())),
  load_board: maybe(
    z.object({
      id: maybe(text),
      name: maybe(text),
      path: maybe(text),
      url: maybe(text),
      data_url: maybe(text),
    })
  ),
  ext_coughdrop_add_vocalization: flag,
  ext_coughdrop_add_to_vocalization: flag,
  ext_vireo_colour: colourName,
  ext_vireo_private: flag,
});

const imageShape = z.object({
  id: text,
  data: maybe(z.string()),
  path: maybe(z.string()),
  url: maybe(z.string()),
  symbol: z.optional(z.unknown()),
  license: maybe(licenceShape),
  ext_vireo_drawing: maybe(z.string()),
});

export const boardShape = z.object({
  id: maybe(text),
  name: maybe(text),
  locale: maybe(z.string()),
  license: maybe(licenceShape),
  buttons: z.array(z.unknown()),
  images: maybe(z.array(maybe(imageShape))),
  grid: maybe(
    z.object({
      rows: maybe(count),
      columns: maybe(count),
      order: z.array(z.catch(z.array(maybe(text)), [])),
    })
  ),
  strings: maybe(z.record(z.string(), z.unknown())),
  /** What stands in for Vireo's tabs and page buttons: the last row, or the whole board. */
  ext_vireo_navigation: maybe(z.enum(['row', 'board'])),
  /** On each page of a category but its first, the first's id. */
  ext_vireo_continues: maybe(text),
  ext_vireo_tab: flag,
  ext_vireo_colour: colourName,
  ext_vireo_image_id: maybe(text),
});

export const stringListShape = z.catch(z.record(z.string(), maybe(text)), {});

export const manifestShape = z.catch(
  z.object({ root: maybe(z.string()), paths: maybe(z.object({ boards: paths, images: paths })) }),
  {}
);

export type ObfButton = z.infer<typeof buttonShape>;
export type ObfImage = z.infer<typeof imageShape>;
export type ObfBoard = z.infer<typeof boardShape>;
export type Manifest = z.infer<typeof manifestShape>;
