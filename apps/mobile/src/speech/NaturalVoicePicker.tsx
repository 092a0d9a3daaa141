import Volume from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNaturalVoices, useSubscribed } from '../account';
import { Button, Loading } from '../controls';
import { Callout, ChoiceRow, Section } from '../forms';
import { useHost } from '../host';
import { settingsOf, useLanguage, useSetting } from '../settings';
import { speechOf } from './speech';
import { usePreparation } from './usePreparation';

/** The sample is fetched before it is said, so that the device voice never stands in for it. */
function SampleButton(): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const subscribed = useSubscribed();
  const sample = t('settings.voiceSample');
  const { cost, progress, run } = usePreparation({ emergency: [], core: [sample] });
  return (
    <Button
      icon={Volume}
      label={cost ? t('naturalVoice.sample', { count: cost }) : t('settings.hearSample')}
      disabled={progress !== null || (cost !== 0 && !subscribed)}
      onSelect={() => void run().then(ready => ready && speechOf(host).say(sample, 'phrase'))}
    />
  );
}

export function NaturalVoicePicker(): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const { code, name: language } = useLanguage();
  const voices = useNaturalVoices();
  const chosenIds = useSetting('naturalVoiceIds');

  if (voices === 'loading') return <Loading />;
  if (voices === 'unknown') return <Callout warning>{t('naturalVoice.notListed')}</Callout>;
  if (voices.length === 0) return <Callout warning>{t('naturalVoice.none', { language })}</Callout>;

  const chosenId = chosenIds[code];
  const isListed = voices.some(voice => voice.id === chosenId);
  return (
    <>
      {!isListed && (
        <Callout warning={chosenId !== undefined}>
          {t(chosenId === undefined ? 'naturalVoice.pickOne' : 'naturalVoice.withdrawn')}
        </Callout>
      )}
      <Section title={t('naturalVoice.voices', { language })} choiceOf={t('settings.voice')}>
        {voices.map(({ id, name, language: tag }) => (
          <ChoiceRow
            key={id}
            label={name}
            hint={tag === code ? undefined : tag}
            chosen={id === chosenId}
            onSelect={() =>
              void settingsOf(host).update({ naturalVoiceIds: { ...chosenIds, [code]: id } })
            }
          />
        ))}
      </Section>
      {isListed && <SampleButton />}
    </>
  );
}
