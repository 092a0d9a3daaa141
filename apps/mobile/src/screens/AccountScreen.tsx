import { useFocusEffect } from '@react-navigation/native';
import { Text } from '@vireo/design';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Allowance,
  Identity,
  Offer,
  Plan,
  Purchases,
  refreshAccount,
  useAccount,
} from '../account';
import { Button } from '../controls';
import { Callout, Page, Section } from '../forms';
import { useHost } from '../host';
import { NaturalVoiceLink } from '../speech';
import type { ScreenProps } from './routeParams';

export default function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const { signedIn, email, entitlement } = useAccount();

  useFocusEffect(useCallback(() => void (signedIn && refreshAccount(host)), [host, signedIn]));

  if (!signedIn || email === null) {
    return (
      <Page key="signedOut" title={t('account.title')} onBack={navigation.goBack}>
        {email !== null && <Callout warning>{t('account.sessionEnded', { email })}</Callout>}
        <Text>{t('account.optional')}</Text>
        {host.serverUrl === undefined ? (
          <Callout>{t('account.noServer')}</Callout>
        ) : (
          <Button
            tone="primary"
            label={t('signIn.title')}
            onSelect={() => navigation.navigate('SignIn')}
          />
        )}
        <Offer />
      </Page>
    );
  }

  return (
    <Page title={t('account.title')} onBack={navigation.goBack}>
      <Plan />
      {entitlement?.active && (
        <>
          <Section>
            <NaturalVoiceLink
              icon={AudioLines}
              onSelect={() => navigation.navigate('NaturalVoice', undefined, { pop: true })}
            />
          </Section>
          <Allowance {...entitlement} />
        </>
      )}
      {entitlement?.active === false && <Offer />}
      {entitlement && <Purchases active={entitlement.active} />}
      {entitlement?.active === false && <Allowance {...entitlement} />}
      <Identity email={email} />
    </Page>
  );
}
