import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../forms';
import { VoicePicker } from '../preferences';
import type { ScreenProps } from './routeParams';

export default function VoiceScreen({ navigation }: ScreenProps<'Voice'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('settings.voice')} onBack={navigation.goBack}>
      <VoicePicker />
    </Page>
  );
}
