/** Runs in the page, and answers each file picker: with the last export, a photo, junk or nothing. */
export function installFilePicker() {
  const { createObjectURL } = URL;
  let exported = new Blob();

  function photo() {
    const canvas = new OffscreenCanvas(900, 40);
    canvas.getContext('2d')?.fillRect(0, 0, 450, 40);
    return canvas.convertToBlob();
  }

  URL.createObjectURL = blob => {
    if (blob instanceof Blob && blob.type === 'application/octet-stream') exported = blob;
    return createObjectURL(blob);
  };
  HTMLInputElement.prototype.click = async function () {
    const fitting = this.accept ? await photo() : exported;
    const blob = randomUser.pick([fitting, fitting, fitting.slice(0, fitting.size / 2), null]);
    const chosen = new DataTransfer();
    if (blob) chosen.items.add(new File([blob], 'chosen', { type: fitting.type }));
    this.files = chosen.files;
    this.dispatchEvent(new Event(blob ? 'change' : 'cancel'));
  };
  // Nobody is to be rung.
  navigation.addEventListener('navigate', event => {
    if (event.destination.url.startsWith('tel:')) event.preventDefault();
  });
}
