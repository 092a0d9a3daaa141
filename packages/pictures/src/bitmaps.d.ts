/** Metro's asset number for each built-in picture, a 512 px transparent WebP. */
export const bitmaps: Readonly<Record<string, number>>;
