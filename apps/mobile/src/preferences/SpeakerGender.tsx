import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, Section } from '../forms';
import { useService, useServiceState } from '../host';
import { localeOf, settingsOf } from '../settings';

/** Shown only in a language where words about oneself have a gender. */
export function SpeakerGender(): ReactNode {
  const { t } = useTranslation();
  const { update } = useService(settingsOf);
  const speaker = useServiceState(localeOf, ({ lexicon }) => lexicon.grammar?.speaker);
  const title = t('settings.speakerGender.title');
  return (
    speaker && (
      <Section title={title} choiceOf={title}>
        {(['f', 'm'] as const).map(speakerGender => (
          <ChoiceRow
            key={speakerGender}
            label={t(`settings.speakerGender.${speakerGender}`)}
            chosen={speakerGender === speaker}
            onSelect={() => void update({ speakerGender })}
          />
        ))}
      </Section>
    )
  );
}
