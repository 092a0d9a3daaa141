import type {
  FaceLandmarks,
  FaceWatcher,
  HandsFreeInputs,
  InputFault,
  Listening,
  RecognitionFault,
} from '../src/host';

/** A camera and a microphone that see and hear what a test gives them. */
export function fakeHandsFree() {
  const faults: { camera?: InputFault; voice?: RecognitionFault } = {};
  let watcher: FaceWatcher | undefined;
  let listening: (Listening & { end(fault: RecognitionFault | null): void }) | undefined;

  const inputs: HandsFreeInputs = {
    switchKeys: async () => () => null,
    faceCamera: async () => ({
      async watch(given) {
        if (faults.camera) return faults.camera;
        watcher = given;
        await given.until;
        if (watcher === given) watcher = undefined;
        return null;
      },
    }),
    recogniser: async () => ({
      prepare: async () => (faults.voice ? { fault: faults.voice } : { locale: 'en-US' }),
      install: async () => {},
      listen: given =>
        new Promise(resolve => {
          const end = (fault: RecognitionFault | null) => {
            listening = undefined;
            resolve(fault);
          };
          listening = { ...given, end };
        }),
      // A real one takes a moment to end, and may deliver a result meanwhile.
      stop: () => void setTimeout(() => listening?.end(null), 50),
    }),
  };

  return {
    ...inputs,
    faults,
    isWatching: () => watcher !== undefined,
    isListening: () => listening !== undefined,
    show: (face: FaceLandmarks | null) => watcher?.onFrame(face),
    hear: (text: string, isFinal = true) => listening?.onHeard([text], isFinal),
    endListening: (fault: RecognitionFault | null) => listening?.end(fault),
  };
}
