import { recognitionFault, type Recogniser } from '@vireo/mobile/host';

interface LocalLanguages {
  langs: string[];
  processLocally: true;
}

interface Recognition {
  processLocally: boolean;
  lang: string;
  interimResults: boolean;
  maxAlternatives: number;
  onresult: (event: { results: Iterable<SpeechRecognitionResult> }) => void;
  onerror: (event: { error: string }) => void;
  onend: () => void;
  start(): void;
  abort(): void;
}

interface RecognitionClass {
  new (): Recognition;
  prototype: object;
  available?(options: LocalLanguages): Promise<string>;
  install?(options: LocalLanguages): Promise<boolean>;
}

declare global {
  interface Window {
    SpeechRecognition?: RecognitionClass;
  }
}

export function createRecogniser(offered: RecognitionClass | undefined): Recogniser {
  // A browser without `processLocally` would let it be set, and send the sound to its vendor.
  const Local = offered && 'processLocally' in offered.prototype ? offered : undefined;
  let current: Recognition | undefined;

  async function find(tags: readonly string[], state: RegExp): Promise<string | undefined> {
    for (const locale of Intl.getCanonicalLocales(tags)) {
      const found = await Local?.available?.({ langs: [locale], processLocally: true });
      if (found && state.test(found)) return locale;
    }
    return undefined;
  }

  return {
    async prepare(tags) {
      const locale = await find(tags, /^available/);
      if (locale) return { locale };
      return { fault: (await find(tags, /^download/)) ? 'notInstalled' : 'unsupported' };
    },
    async install(tags) {
      const locale = await find(tags, /^download/);
      if (locale) await Local?.install?.({ langs: [locale], processLocally: true });
    },
    listen: ({ locale, onHeard }) =>
      new Promise(resolve => {
        if (!Local) return resolve('unsupported');
        current = new Local();
        current.processLocally = true;
        current.lang = locale;
        current.interimResults = true;
        current.maxAlternatives = 3;
        current.onresult = ({ results }) => {
          // A long utterance comes in parts, and its last word must not pass for all of it.
          const parts = [...results];
          const last = parts.pop();
          const before = parts.map(part => part[0]?.transcript).join('');
          const readings = Array.from(last ?? [], ({ transcript }) => before + transcript);
          onHeard(readings, last?.isFinal === true);
        };
        current.onerror = ({ error }) => {
          const fault = recognitionFault(error);
          if (fault) resolve(fault);
        };
        current.onend = () => resolve(null);
        current.start();
      }),
    stop: () => current?.abort(),
  };
}
