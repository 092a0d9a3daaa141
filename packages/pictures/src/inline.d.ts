/** A built-in picture as self-contained `<svg>` markup, for innerHTML in the browser. */
export function inlinePicture(id: string): string | undefined;
