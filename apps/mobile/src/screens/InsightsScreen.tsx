import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../forms';
import { Insights } from '../insights';
import type { ScreenProps } from './routeParams';

export default function InsightsScreen({ navigation }: ScreenProps<'Insights'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('insights.title')} onBack={navigation.goBack} scrolls={false}>
      <Insights />
    </Page>
  );
}
