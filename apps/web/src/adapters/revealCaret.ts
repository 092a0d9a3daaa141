/** How far down the field the caret's line ends, measured on a copy that stops at the caret's word. */
function caretLineBottom(field: HTMLTextAreaElement): number {
  const { value, selectionEnd } = field;
  if (selectionEnd === value.length) return field.scrollHeight;
  const copy = document.createElement('textarea');
  copy.className = field.className;
  copy.style.cssText = `${field.style.cssText};
    position: fixed; visibility: hidden; overflow: hidden; border: 0; padding-bottom: 0;
    width: ${field.clientWidth}px; height: 0; min-height: 0`;
  copy.value = value.slice(0, selectionEnd) + /^\S{0,20}/.exec(value.slice(selectionEnd))?.[0];
  document.body.append(copy);
  const bottom = copy.scrollHeight;
  copy.remove();
  return bottom;
}

/** A browser follows the caret only when it moved the caret itself. */
export function revealCaret(field: unknown): void {
  if (!(field instanceof HTMLTextAreaElement)) return;
  requestAnimationFrame(() => {
    const { scrollHeight, clientHeight, scrollTop } = field;
    if (scrollHeight <= clientHeight) return;
    const { lineHeight, paddingBottom } = getComputedStyle(field);
    const bottom = caretLineBottom(field);
    const top = bottom - parseFloat(lineHeight);
    const least = bottom + parseFloat(paddingBottom) - clientHeight;
    field.scrollTop = Math.max(Math.min(scrollTop, top), least);
  });
}
