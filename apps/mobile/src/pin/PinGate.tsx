import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Cover } from '../controls';
import { Page } from '../forms';
import { useService, useServiceState } from '../host';
import { MOST_TRIES, PIN_LENGTH, pinOf, pinRecordOf } from './pin';
import { PinPad } from './PinPad';

function PinEntry(): ReactNode {
  const { t } = useTranslation();
  const { tryUnlock } = useService(pinOf);
  const { pinFailCount, lockoutMs } = useServiceState(pinRecordOf, record => record);
  const [digits, setDigits] = useState('');

  const lockedOut = lockoutMs > 0;
  const wrong = pinFailCount > 0 ? t('pin.wrong', { count: MOST_TRIES - pinFailCount }) : undefined;
  const error = lockedOut ? t('pin.lockedOut', { count: Math.ceil(lockoutMs / 1000) }) : wrong;

  function submit(): void {
    tryUnlock(digits);
    setDigits('');
  }

  return (
    <Page
      title={t('pin.title')}
      footer={
        <Button
          grows
          tone="primary"
          icon={LockOpen}
          label={t('pin.unlock')}
          disabled={digits.length < PIN_LENGTH.min}
          onSelect={submit}
        />
      }
    >
      <PinPad
        prompt={t('pin.enter')}
        error={error}
        digits={digits}
        disabled={lockedOut}
        onChange={setDigits}
      />
    </Page>
  );
}

/** Asks for the PIN, if one is set. A page that locks while open keeps what was typed into it. */
export function PinGate({ children }: { children: ReactNode }): ReactNode {
  const hasPin = useServiceState(pinRecordOf, record => record.pinHash !== null);
  const isOpen = useServiceState(pinOf, state => state.unlocked) || !hasPin;
  const [hasOpened, setHasOpened] = useState(isOpen);
  if (isOpen && !hasOpened) setHasOpened(true);
  return <Cover by={!isOpen && <PinEntry />}>{hasOpened && children}</Cover>;
}
