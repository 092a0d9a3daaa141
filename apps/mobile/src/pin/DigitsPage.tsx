import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls';
import { Page } from '../forms';
import { useServiceState } from '../host';
import { MOST_TRIES, pinRecordOf } from './pin';
import { PinPad } from './PinPad';

interface Props {
  title: string;
  prompt: string;
  length: { min: number; max: number };
  /** Stands in place of the count of tries left. */
  error?: string;
  otherWay: { label: string; onSelect(): void };
  onSubmit(digits: string): void;
}

/** Asks for the PIN or for a way round it. Nothing can be typed during a lockout. */
export function DigitsPage({ title, prompt, length, error, otherWay, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const { pinFailCount, lockoutMs } = useServiceState(pinRecordOf, record => record);
  const [digits, setDigits] = useState('');

  const lockedOut =
    lockoutMs > 0 ? t('pin.lockedOut', { count: Math.ceil(lockoutMs / 1000) }) : undefined;
  const wrong = pinFailCount > 0 ? t('pin.wrong', { count: MOST_TRIES - pinFailCount }) : undefined;

  function submit(): void {
    onSubmit(digits);
    setDigits('');
  }

  const footer = (
    <>
      <Button tone="quiet" {...otherWay} />
      <Button
        grows
        tone="primary"
        label={t('pin.unlock')}
        disabled={digits.length < length.min}
        onSelect={submit}
      />
    </>
  );
  return (
    <Page title={title} footer={footer}>
      <PinPad
        {...{ prompt, length, digits }}
        error={lockedOut ?? error ?? wrong}
        disabled={lockoutMs > 0}
        onChange={setDigits}
      />
    </Page>
  );
}
