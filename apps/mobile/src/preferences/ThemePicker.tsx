import { themeNames } from '@vireo/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, Section } from '../forms';
import { useService } from '../host';
import { settingsOf, useSetting } from '../settings';

export function ThemePicker(): ReactNode {
  const { t } = useTranslation();
  const { update } = useService(settingsOf);
  const chosen = useSetting('theme');
  return (
    <Section title={t('settings.theme')} choiceOf={t('settings.theme')}>
      {themeNames.map(theme => (
        <ChoiceRow
          key={theme}
          label={t(`settings.themes.${theme}`)}
          chosen={theme === chosen}
          onSelect={() => void update({ theme })}
        />
      ))}
    </Section>
  );
}
