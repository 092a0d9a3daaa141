/** Engines and files write one language tag as `en-US`, `en_US` or `en_us`. */
export const normalTag = (tag: string): string => tag.toLowerCase().replaceAll('_', '-');

/** Whether a tag, however it is written, starts with these whole subtags of a normal one. */
export const tagStartsWith = (tag: string, prefix: string): boolean =>
  `${normalTag(tag)}-`.startsWith(`${prefix}-`);
