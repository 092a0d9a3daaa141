import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, Section } from '../forms';
import { useService, useServiceState } from '../host';
import { localeOf, selfWordOf, settingsOf, useSetting } from '../settings';

/** Shown only in a language where words about oneself depend on who is speaking. */
export function SpeakerWords(): ReactNode {
  const { t } = useTranslation();
  const settings = useService(settingsOf);
  const self = useService(selfWordOf);
  const gender = useSetting('speakerGender');
  const ownWord = useServiceState(selfWordOf, ({ selfWord }) => selfWord);
  const { grammar, selfWords } = useServiceState(localeOf, ({ lexicon }) => lexicon);
  if (!grammar?.speaker && !selfWords) return null;

  const choices =
    selfWords?.map(selfWord => ({
      label: selfWord,
      chosen: selfWord === (ownWord || selfWords[0]),
      onSelect: () => void self.update({ selfWord }),
    })) ??
    (['f', 'm'] as const).map(speakerGender => ({
      label: t(`settings.speakerGender.${speakerGender}`),
      chosen: speakerGender === gender,
      onSelect: () => void settings.update({ speakerGender }),
    }));
  const title = t('settings.speakerGender.title');
  return (
    <Section title={title} choiceOf={title}>
      {choices.map(choice => (
        <ChoiceRow key={choice.label} {...choice} />
      ))}
    </Section>
  );
}
