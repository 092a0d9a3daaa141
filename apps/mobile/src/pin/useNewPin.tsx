import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PIN_LENGTH } from './pin';
import { PinPad } from './PinPad';

interface NewPin {
  pad: ReactNode;
  untouched: boolean;
  /** Takes what has been typed. Gives the PIN once it has been typed the same way twice. */
  submit(): string | undefined;
}

export function useNewPin(): NewPin {
  const { t } = useTranslation();
  const [first, setFirst] = useState<string>();
  const [digits, setDigits] = useState('');
  const [error, setError] = useState<string>();

  function submit(): string | undefined {
    if (digits === first) return digits;
    if (first === undefined && digits.length < PIN_LENGTH.min) {
      setError(t('pin.tooShort', PIN_LENGTH));
      return undefined;
    }
    setError(first === undefined ? undefined : t('pin.mismatch'));
    setFirst(first === undefined ? digits : undefined);
    setDigits('');
    return undefined;
  }

  const prompt = first === undefined ? t('pin.choose', PIN_LENGTH) : t('pin.repeat');
  return {
    pad: <PinPad {...{ prompt, error, digits }} onChange={setDigits} />,
    untouched: first === undefined && digits === '',
    submit,
  };
}
