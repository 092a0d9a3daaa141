declare global {
  /** Returns whether anything was listening. */
  var sayAloud: (text: string) => boolean;
  /** Whether each recognition that was started kept its sound on the device. */
  var recognitions: boolean[];
}

/** Runs in the page. Headless Chromium recognises nothing, so this stands in for its recogniser. */
export function installRecognition(state: 'available' | 'downloadable' | 'cloudOnly') {
  const listening = new Set<Recognition>();

  class Recognition {
    declare processLocally?: boolean;
    onresult?: (event: object) => void;
    onerror?: (event: object) => void;
    onend?: () => void;
    static available = async () => (state === 'cloudOnly' ? 'available' : state);
    static install = async () => Boolean((state = 'available'));
    start() {
      recognitions.push(state === 'available' && this.processLocally === true);
      listening.add(this);
    }
    abort() {
      listening.delete(this);
      setTimeout(() => {
        this.onerror?.({ error: 'aborted' });
        this.onend?.();
      });
    }
  }

  if (state !== 'cloudOnly') Recognition.prototype.processLocally = false;
  Object.defineProperty(window, 'SpeechRecognition', { value: Recognition });
  globalThis.recognitions = [];
  globalThis.sayAloud = transcript => {
    const [recognition] = listening;
    recognition?.onresult?.({ results: [Object.assign([{ transcript }], { isFinal: true })] });
    return recognition !== undefined;
  };
}
