/** Switches, radios and checkboxes are plain elements here, which a browser does not click on Space. */
export function letSpaceToggle(): void {
  document.addEventListener('keydown', event => {
    const { key, target, repeat } = event;
    if (key !== ' ' || !(target instanceof HTMLElement) || !target.hasAttribute('aria-checked'))
      return;
    event.preventDefault();
    if (!repeat) target.click();
  });
}
