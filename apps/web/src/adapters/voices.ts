import type { DeviceVoices } from '@vireo/mobile/host';

/** `synthesis` is missing in some embedded browsers, which then have no voices. */
export function createVoices(synthesis: SpeechSynthesis | undefined): DeviceVoices {
  let listed: SpeechSynthesisVoice[] = [];
  // Held, because a browser may collect an utterance in mid-speech and never report its end.
  let current: { utterance: SpeechSynthesisUtterance; end(): void } | undefined;

  return {
    async list() {
      listed = synthesis?.getVoices() ?? [];
      return listed.map(voice => ({
        id: voice.voiceURI,
        name: voice.name,
        language: voice.lang,
        local: voice.localService,
        preferred: voice.default,
      }));
    },
    onListChange: listener => synthesis?.addEventListener('voiceschanged', listener),
    speak: ({ text, voice, rate, onStart }) =>
      new Promise((resolve, reject) => {
        const chosen = listed.find(
          ({ voiceURI, localService }) => localService && voiceURI === voice.id
        );
        // Without a voice the browser would pick its own, which may be a network voice.
        if (!chosen) throw new Error('The voice is gone');
        const utterance = new SpeechSynthesisUtterance(text);
        Object.assign(utterance, { voice: chosen, lang: chosen.lang.replaceAll('_', '-'), rate });
        utterance.onstart = onStart;
        utterance.onend = () => resolve();
        utterance.onerror = event => reject(new Error(event.error));
        current = { utterance, end: resolve };
        if (synthesis?.paused) synthesis.resume();
        synthesis?.speak(utterance);
      }),
    stop() {
      current?.end();
      if (synthesis?.speaking || synthesis?.pending) synthesis.cancel();
    },
  };
}
