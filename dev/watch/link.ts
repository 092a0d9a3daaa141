import type { Watch } from '@vireo/mobile/host';
import { redraw } from '@vireo/web';
import { PREVIEW } from './channel';

/** Stands in for the radio: a preview that is open in this browser is a watch nearby. */
export function createPreviewLink(): Watch {
  const channel = new BroadcastChannel(PREVIEW);
  return {
    async pairing() {
      const { held = [] } = await navigator.locks.query();
      if (held.some(({ name, mode }) => name === PREVIEW && mode === 'shared')) return 'ready';
      return localStorage.getItem(PREVIEW) === null ? 'none' : 'away';
    },
    onChange(listener) {
      channel.addEventListener('message', () => {
        listener();
        // Granted when the preview closes.
        void navigator.locks.request(PREVIEW, listener);
      });
    },
    send: async message => channel.postMessage(message),
    async thumbnail(uri, maxSide) {
      const image = Object.assign(new Image(), { src: uri });
      await image.decode();
      return btoa(String.fromCharCode(...(await redraw(image, maxSide))));
    },
  };
}
