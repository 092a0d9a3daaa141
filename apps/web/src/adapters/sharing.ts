import type { Sharing } from '@vireo/mobile/host';

const share = (text: string): Promise<void> =>
  navigator.share({ text }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });

export const sharing: Sharing = {
  copy: async text => navigator.clipboard.writeText(text),
  ...('share' in navigator && { share }),
};
