import type { HandsFreeInputs } from '@vireo/mobile/host';

export const handsFree: HandsFreeInputs = {
  switchKeys: async () => (await import('./switchKeys')).SwitchKeys,
  faceCamera: async () => (await import('./faceCamera')).faceCamera,
  recogniser: async () => (await import('./recogniser')).createRecogniser(window.SpeechRecognition),
};
