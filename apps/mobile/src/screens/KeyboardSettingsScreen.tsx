import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../forms';
import { KeyboardOptions } from '../keyboard';
import type { ScreenProps } from './routeParams';

export default function KeyboardSettingsScreen({
  navigation,
}: ScreenProps<'KeyboardSettings'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('keyboardSettings.title')} onBack={navigation.goBack}>
      <KeyboardOptions onLearnedWords={() => navigation.navigate('LearnedWords')} />
    </Page>
  );
}
