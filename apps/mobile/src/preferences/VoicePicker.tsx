import Volume from 'lucide-react-native/icons/volume-2';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Loading } from '../controls';
import { Callout, ChoiceRow, Section } from '../forms';
import { useHost, useServiceState, type Voice } from '../host';
import { settingsOf, useLanguage, useSetting } from '../settings';
import { speechOf, voiceListOf, voicesFor, voicesToTry } from '../speech';
import { accentOf } from './accent';
import { SpeakerWords } from './SpeakerWords';

export function VoicePicker(): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const language = useLanguage();
  const voiceIds = useSetting('voiceIds');
  const voices = useServiceState(voiceListOf, state => state.voices);
  const [showsAll, setShowsAll] = useState(false);

  useEffect(() => void voiceListOf(host).refresh(), [host]);
  if (!voices) return <Loading />;

  const own = voicesFor(voices, language, host.languageTags);
  const inUse = voicesToTry(voices, language, host.languageTags, voiceIds[language.code])[0];
  const others = voices.filter(voice => voice.local && !own.includes(voice));
  const listed = [...own, ...others.filter(voice => showsAll || voice === inUse)];
  const saySample = (): void => speechOf(host).say(t('settings.voiceSample'), 'sample');

  function choose({ id }: Voice): void {
    void settingsOf(host).update({ voiceIds: { ...voiceIds, [language.code]: id } });
    saySample();
  }

  return (
    <>
      {own.length === 0 && (
        <Callout warning>{t('speech.installVoice', { language: language.name })}</Callout>
      )}
      <SpeakerWords />
      {inUse && <Button icon={Volume} label={t('settings.hearSample')} onSelect={saySample} />}
      {listed.length > 0 && (
        <Section choiceOf={t('settings.voice')}>
          {listed.map((voice, index) => (
            <ChoiceRow
              key={voice.id}
              label={voice.name || t('settings.numberedVoice', { number: index + 1 })}
              hint={accentOf(voice)}
              chosen={voice === inUse}
              onSelect={() => choose(voice)}
            />
          ))}
        </Section>
      )}
      {listed.length < own.length + others.length && (
        <Button tone="quiet" label={t('settings.otherVoices')} onSelect={() => setShowsAll(true)} />
      )}
    </>
  );
}
