import { CORE_ID } from '@vireo/vocabulary';
import * as z from 'zod/mini';
import { USER_PICTURE_PREFIX } from '../../controls';
import { LIMITS } from '../files';

export const CONTENTS_FILE = 'vireo-backup.json';
export const FORMAT = 'vireo-backup';
/** Raise it with any change that an earlier release would restore wrongly or in part. */
export const VERSION = 2;

const id = z.string();
const text = z.nullable(z.string());
const bit = z.literal([0, 1]);
const position = z.int().check(z.gte(0));
const side = z.nullable(z.int().check(z.gte(1), z.lte(LIMITS.side)));
const time = z.number().check(z.refine(value => !Number.isNaN(new Date(value).getTime())));

/** The tables that a backup holds whole, parents first. A column not named here stays behind. */
export const KEPT_ROWS = {
  category: z.object({
    id,
    name: text,
    pictureId: text,
    colour: text,
    position,
    builtIn: bit,
    hidden: bit,
    gridRows: side,
    gridCols: side,
    importId: text,
    parentId: text,
    licence: text,
  }),
  tile: z.object({
    id,
    categoryId: id,
    position,
    wordId: text,
    label: text,
    spokenText: text,
    pictureId: text,
    colour: text,
    hidden: z.nullable(bit),
    opensCategoryId: text,
    // Version 1 has none.
    actions: z._default(text, null),
  }),
  removedBuiltIn: z.object({ id }),
  phrase: z.object({
    id,
    folder: z.string(),
    text: z.string(),
    spokenText: text,
    pictureId: text,
    position: z.int(),
    onWatch: bit,
    createdAt: time,
    starterId: text,
  }),
  schedule: z.object({
    id,
    name: z.string(),
    date: z.nullable(z.iso.date()),
    repeatDays: z.string().check(z.regex(/^\[(\d(,\d){0,6})?\]$/)),
  }),
  scheduleStep: z.object({
    id,
    scheduleId: id,
    pictureId: text,
    label: z.string(),
    time: z.iso.time({ precision: -1 }),
    position,
  }),
};

export const headerShape = z.object({ format: z.literal(FORMAT), version: z.int() });

const tablesShape = z
  .object({
    category: z.array(KEPT_ROWS.category),
    tile: z.array(KEPT_ROWS.tile),
    removedBuiltIn: z.array(KEPT_ROWS.removedBuiltIn),
    phrase: z.array(KEPT_ROWS.phrase),
    schedule: z.array(KEPT_ROWS.schedule),
    scheduleStep: z.array(KEPT_ROWS.scheduleStep),
  })
  .check(
    z.refine(({ category, tile, schedule, scheduleStep }) => {
      const categoryIds = new Set(category.map(row => row.id));
      const scheduleIds = new Set(schedule.map(row => row.id));
      return (
        categoryIds.has(CORE_ID) &&
        tile.every(row => categoryIds.has(row.categoryId)) &&
        scheduleStep.every(row => scheduleIds.has(row.scheduleId))
      );
    })
  );

export const contentsShape = z.extend(headerShape, {
  madeAt: time,
  tables: tablesShape,
  settings: z.array(z.object({ scope: z.string(), name: z.string(), value: z.json() })),
  pictures: z.array(
    z.object({ id: id.check(z.startsWith(USER_PICTURE_PREFIX)), file: z.string(), licence: text })
  ),
});

export type Contents = z.infer<typeof contentsShape>;
