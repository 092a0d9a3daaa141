import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, LinkRow, Page, Section } from '../forms';
import { useServiceState } from '../host';
import { storageOf } from '../storage';
import type { ScreenProps } from './routeParams';

export default function CaregiverScreen({ navigation }: ScreenProps<'Caregiver'>): ReactNode {
  const { t } = useTranslation();
  const usable = useServiceState(storageOf, state => state.usable);
  return (
    <Page title={t('frame.Caregiver')}>
      {!usable && <Callout warning>{t('storage.unusable')}</Callout>}
      <Section>
        <LinkRow
          icon={Settings}
          label={t('settings.title')}
          hint={t('caregiver.settingsHint')}
          onSelect={() => navigation.navigate('Settings')}
        />
      </Section>
    </Page>
  );
}
