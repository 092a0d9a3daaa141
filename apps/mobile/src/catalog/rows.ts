import * as z from 'zod/mini';
import { flag } from '../storage';

export const MAX_LABEL_LENGTH = 40;
export const MAX_SPOKEN_LENGTH = 200;

const text = z.nullable(z.string());

/** Stored as a picture's id where a caregiver took a built-in picture away. */
export const NO_PICTURE = '';

/** In a built-in row, null means unedited: the value comes from the vocabulary. */
export const categoryRow = z.object({
  id: z.string(),
  name: text,
  pictureId: text,
  colour: text,
  position: z.number(),
  builtIn: flag,
  hidden: flag,
  gridRows: z.nullable(z.number()),
  gridCols: z.nullable(z.number()),
  importId: text,
  parentId: text,
});

export const tileRow = z.object({
  id: z.string(),
  categoryId: z.string(),
  /** The slot; in Core, the rank from which each grid's slot follows. */
  position: z.number(),
  wordId: text,
  label: text,
  spokenText: text,
  pictureId: text,
  colour: text,
  hidden: z.nullable(flag),
  opensCategoryId: text,
  /** What an imported key does instead of adding a word, one action a line. */
  actions: text,
});

export type CategoryRow = z.infer<typeof categoryRow>;
export type TileRow = z.infer<typeof tileRow>;
