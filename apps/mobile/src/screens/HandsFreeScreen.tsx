import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls';
import { Page } from '../forms';
import { HandsFreeSetup } from '../hands-free';
import type { ScreenProps } from './routeParams';

export default function HandsFreeScreen({ navigation }: ScreenProps<'HandsFree'>): ReactNode {
  const { t } = useTranslation();
  const tryIt = (
    <Button
      grows
      tone="primary"
      icon={Play}
      label={t('handsFree.practice')}
      onSelect={() => navigation.navigate('HandsFreePractice')}
    />
  );
  return (
    <Page title={t('handsFree.title')} onBack={navigation.goBack} footer={tryIt}>
      <HandsFreeSetup />
    </Page>
  );
}
