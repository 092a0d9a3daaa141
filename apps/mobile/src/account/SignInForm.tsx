import { CODE_DIGITS, CODE_MINUTES, codeSchema, emailSchema } from '@vireo/contracts';
import { Text } from '@vireo/design';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls';
import { Callout } from '../forms';
import { useHost } from '../host';
import { noticesOf } from '../notices';
import { ButtonRow } from './ButtonRow';
import { failureText } from './failureText';
import { useAccount } from './record';
import { sessionOf } from './session';
import { SignInStep } from './SignInStep';

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const [email, setEmail] = useState(useAccount().email ?? '');
  const [codesSent, setCodesSent] = useState(0);
  const [resending, setResending] = useState(false);
  const [resendProblem, setResendProblem] = useState<string | null>(null);

  async function sendCode(address: string): Promise<string | null> {
    setResendProblem(null);
    const failure = await sessionOf(host).sendCode(address);
    if (failure) return failureText(t, failure);
    setEmail(address);
    setCodesSent(count => count + 1);
    return null;
  }

  async function resend(): Promise<void> {
    setResending(true);
    const problem = await sendCode(email);
    setResending(false);
    setResendProblem(problem);
    if (problem === null) noticesOf(host).show('signIn.resent');
  }

  async function signIn(code: string): Promise<string | null> {
    const failure = await sessionOf(host).signIn(email, code);
    return failure && failureText(t, failure);
  }

  if (codesSent === 0) {
    return (
      <>
        <Text>{t('signIn.emailAdvice')}</Text>
        <SignInStep
          label={t('signIn.email')}
          hint={t('signIn.emailHint')}
          initial={email}
          rule={emailSchema}
          ruleText={t('signIn.emailRule')}
          inputMode="email"
          autoComplete="email"
          action={t('signIn.sendCode')}
          onAnswer={sendCode}
        />
      </>
    );
  }

  return (
    <>
      <Text>{t('signIn.codeAdvice', { email })}</Text>
      <SignInStep
        key={codesSent}
        label={t('signIn.code')}
        hint={t('signIn.codeHint', { minutes: CODE_MINUTES })}
        rule={codeSchema}
        ruleText={t('signIn.codeRule', { digits: CODE_DIGITS })}
        inputMode="numeric"
        autoComplete="one-time-code"
        action={t('signIn.title')}
        onAnswer={signIn}
      />
      {resendProblem !== null && <Callout warning>{resendProblem}</Callout>}
      <ButtonRow>
        <Button
          grows
          tone="quiet"
          label={t('signIn.resend')}
          disabled={resending}
          onSelect={() => void resend()}
        />
        <Button
          grows
          tone="quiet"
          label={t('signIn.changeEmail')}
          disabled={resending}
          onSelect={() => setCodesSent(0)}
        />
      </ButtonRow>
    </>
  );
}
