/** Opens the browser's file picker, whose input is given `attributes`. */
export function chooseFile(attributes: Record<string, string> = {}): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}
