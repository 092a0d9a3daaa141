import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmergencySetup } from '../emergency';
import { Page } from '../forms';
import type { ScreenProps } from './routeParams';

export default function EmergencySetupScreen({
  navigation,
}: ScreenProps<'EmergencySetup'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('emergency.editorTitle')} onBack={navigation.goBack}>
      <EmergencySetup
        onEditCard={() => navigation.navigate('EmergencyCard')}
        onEditMessage={messageId => navigation.navigate('EmergencyMessage', { messageId })}
      />
    </Page>
  );
}
