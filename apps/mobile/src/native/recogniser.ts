import type { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { recognitionFault, type Recogniser, type RecognitionFault } from '../host';
import { tagStartsWith } from '../i18n';
import type { System } from './system';

/** Apple asks for no more than this. */
const MOST_HINTS = 100;

const localeFor = (tags: readonly string[], locales: readonly string[]): string | undefined =>
  tags.flatMap(tag => locales.filter(locale => tagStartsWith(locale, tag)))[0];

export function createRecogniser(
  recognition: typeof ExpoSpeechRecognitionModule,
  system: System
): Recogniser {
  return {
    async prepare(tags) {
      if (!recognition.supportsOnDeviceRecognition()) return { fault: 'unsupported' };
      // Android 12 passes the check above but would use the network. It lists no locales.
      const { locales, installedLocales } = await recognition.getSupportedLocales({});
      const locale = localeFor(tags, installedLocales);
      if (!locale) return { fault: localeFor(tags, locales) ? 'notInstalled' : 'unsupported' };
      // Android would pause the app for a request that it has already granted.
      if ((await recognition.getMicrophonePermissionsAsync()).granted) return { locale };
      // The microphone alone: iOS's other permission is for recognition on Apple's servers.
      const { granted } = await recognition.requestMicrophonePermissionsAsync();
      return granted ? { locale } : { fault: 'denied' };
    },
    async install(tags) {
      const locale = localeFor(tags, (await recognition.getSupportedLocales({})).locales);
      if (locale) await recognition.androidTriggerOfflineModelDownload({ locale });
    },
    listen: ({ locale, hints, onHeard }) =>
      new Promise(resolve => {
        let fault: RecognitionFault | null = null;
        const subscriptions = [
          recognition.addListener('result', ({ results, isFinal }) => {
            const readings = results.map(result => result.transcript);
            onHeard(readings, isFinal);
          }),
          recognition.addListener('error', ({ error }) => (fault ??= recognitionFault(error))),
          recognition.addListener('end', () => {
            subscriptions.forEach(subscription => subscription.remove());
            resolve(fault);
            if (system === 'ios')
              recognition.setCategoryIOS({
                category: 'playback',
                categoryOptions: [],
                mode: 'default',
              });
          }),
        ];
        recognition.start({
          lang: locale,
          requiresOnDeviceRecognition: true,
          interimResults: true,
          maxAlternatives: 3,
          contextualStrings: hints.slice(0, MOST_HINTS),
          iosTaskHint: 'confirmation',
          // The library's own mode, `measurement`, makes whatever is played next much quieter.
          iosCategory: {
            category: 'playAndRecord',
            categoryOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
            mode: 'default',
          },
          // Masking would turn the words for the body and for abuse into asterisks.
          androidIntentOptions: {
            EXTRA_LANGUAGE_MODEL: 'web_search',
            EXTRA_MASK_OFFENSIVE_WORDS: false,
          },
        });
      }),
    stop: () => recognition.abort(),
  };
}
