export interface FakeVoice {
  name: string;
  lang: string;
  localService?: boolean;
  fault?: 'fails' | 'hangs';
}

export interface VoiceOptions {
  voices: FakeVoice[];
  msPerCharacter: number;
}

export interface Spoken {
  text: string;
  voice: string;
  lang: string;
  rate: number;
  at: number;
  outcome: 'speaking' | 'finished' | 'cancelled' | 'failed';
}

declare global {
  var spoken: Spoken[];
}

/** Runs in the page. Headless Chromium has no voices, so this stands in for them and keeps a log. */
export function installRecordingVoices({ voices, msPerCharacter }: VoiceOptions) {
  class Utterance {
    voice?: FakeVoice;
    rate = 1;
    onstart?: () => void;
    onend?: () => void;
    onerror?: (event: { error: string }) => void;
    constructor(public text: string) {}
  }

  const listed = voices.map(voice => ({
    localService: true,
    default: false,
    voiceURI: voice.name,
    ...voice,
  }));
  const synthesis = Object.assign(new EventTarget(), {
    speaking: false,
    getVoices: () => listed,
    cancel() {},
    speak(utterance: Utterance) {
      const { text, rate, voice } = utterance;
      const entry: Spoken = {
        text,
        rate,
        voice: voice?.name ?? '',
        lang: voice?.lang ?? '',
        at: performance.now(),
        outcome: 'speaking',
      };
      spoken.push(entry);
      synthesis.speaking = true;
      const settle = (outcome: Spoken['outcome']) => {
        if (entry.outcome !== 'speaking') return;
        entry.outcome = outcome;
        synthesis.speaking = false;
        setTimeout(() =>
          outcome === 'finished' ? utterance.onend?.() : utterance.onerror?.({ error: outcome })
        );
      };
      synthesis.cancel = () => settle('cancelled');
      if (voice?.fault === 'fails') settle('failed');
      if (voice?.fault) return;
      setTimeout(() => utterance.onstart?.());
      setTimeout(() => settle('finished'), text.length * msPerCharacter);
    },
  });

  globalThis.spoken = [];
  Object.defineProperties(window, {
    speechSynthesis: { value: synthesis },
    SpeechSynthesisUtterance: { value: Utterance },
  });
}
