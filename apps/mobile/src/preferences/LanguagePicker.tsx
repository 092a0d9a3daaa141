import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, Section } from '../forms';
import { useService } from '../host';
import { languages } from '../i18n';
import { settingsOf, useLanguage } from '../settings';

export function LanguagePicker(): ReactNode {
  const { t } = useTranslation();
  const { update } = useService(settingsOf);
  const chosen = useLanguage();
  return (
    <Section choiceOf={t('settings.language')}>
      {languages.map(({ code, name }) => (
        <ChoiceRow
          key={code}
          label={name}
          chosen={code === chosen.code}
          onSelect={() => void update({ language: code })}
        />
      ))}
    </Section>
  );
}
