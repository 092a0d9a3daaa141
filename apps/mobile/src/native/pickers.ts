import type { Host } from '../host';
import type { System } from './system';

type Pickers = Pick<Host, 'photos' | 'documents' | 'isBehindPicker'>;

/** Android's pickers are other apps. Those of iOS open inside this one. */
export function followPickers({ photos, documents }: Pickers, system: System): Pickers {
  if (system === 'ios') return { photos, documents };
  let open = 0;
  function whileOpen<T>(choice: Promise<T>): Promise<T> {
    open++;
    return choice.finally(() => open--);
  }
  return {
    photos: { pick: (source, maxSide) => whileOpen(photos.pick(source, maxSide)) },
    documents: {
      pick: maxBytes => whileOpen(documents.pick(maxBytes)),
      save: (name, bytes) => whileOpen(documents.save(name, bytes)),
    },
    isBehindPicker: () => open > 0,
  };
}
