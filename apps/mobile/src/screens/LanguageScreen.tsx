import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../forms';
import { LanguagePicker } from '../preferences';
import type { ScreenProps } from './routeParams';

export default function LanguageScreen({ navigation }: ScreenProps<'Language'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('settings.language')} onBack={navigation.goBack}>
      <LanguagePicker />
    </Page>
  );
}
