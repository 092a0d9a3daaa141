import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Licences } from '../credits';
import { Page } from '../forms';
import type { ScreenProps } from './routeParams';

export default function LicencesScreen({ navigation }: ScreenProps<'Licences'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('credits.licences')} onBack={navigation.goBack} scrolls={false}>
      <Licences />
    </Page>
  );
}
