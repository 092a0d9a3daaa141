import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Credits } from '../credits';
import { LinkRow, Page, Section } from '../forms';
import type { ScreenProps } from './routeParams';

export default function CreditsScreen({ navigation }: ScreenProps<'Credits'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('credits.title')} onBack={navigation.goBack}>
      <Credits />
      <Section>
        <LinkRow label={t('credits.licences')} onSelect={() => navigation.navigate('Licences')} />
      </Section>
    </Page>
  );
}
