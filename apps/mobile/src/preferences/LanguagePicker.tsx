import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { directed } from '../controls';
import { Callout, ChoiceRow, Section } from '../forms';
import { useHost } from '../host';
import { languages, type Language } from '../i18n';
import { noticesOf } from '../notices';
import { localeOf, useLanguage } from '../settings';

export function LanguagePicker(): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const chosen = useLanguage();
  // The language in use leads, where it is seen without scrolling. Choosing another moves no row.
  const [listed] = useState(() => [...new Set([chosen, ...languages])]);

  async function choose({ code, name }: Language): Promise<void> {
    if (!(await localeOf(host).choose(code)))
      noticesOf(host).show('settings.languageFailed', { language: name });
  }

  return (
    <>
      <Callout>{t('settings.unreviewed')}</Callout>
      <Section choiceOf={t('settings.language')}>
        {listed.map(language => (
          <View key={language.code} lang={language.code} {...directed(chosen.direction, null)}>
            <ChoiceRow
              label={language.name}
              chosen={language.code === chosen.code}
              onSelect={() => void choose(language)}
            />
          </View>
        ))}
      </Section>
    </>
  );
}
