import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInForm, useAccount } from '../account';
import { Page } from '../forms';
import type { ScreenProps } from './routeParams';

export default function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { signedIn } = useAccount();

  // Only while this page is in front: a slow reply must not close Emergency.
  useFocusEffect(useCallback(() => void (signedIn && navigation.goBack()), [navigation, signedIn]));

  return (
    <Page title={t('signIn.title')} onBack={navigation.goBack}>
      <SignInForm />
    </Page>
  );
}
