import { space, Text } from '@vireo/design';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Loading } from '../controls';
import { useService } from '../host';
import { PIN_LENGTH, pinOf, type NewPin } from './pin';
import { PinPad } from './PinPad';

function RecoveryCode({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="alert" style={styles.code}>
      <Text variant="heading" centred>
        {t('pin.recoveryCode')}
      </Text>
      <Text testID="recovery-code" variant="title" centred selectable>
        {code.replace(/\B(?=(\d{3})+$)/g, '-')}
      </Text>
      <Text centred>{t('pin.keepCode')}</Text>
    </View>
  );
}

interface NewPinSteps {
  view: ReactNode;
  untouched: boolean;
  /** Moves on a step. Gives the PIN once it has been typed twice and any code has been shown. */
  submit(): Promise<NewPin | undefined>;
}

export function useNewPin(): NewPinSteps {
  const { t } = useTranslation();
  const { prepare } = useService(pinOf);
  const [first, setFirst] = useState<string>();
  const [digits, setDigits] = useState('');
  const [error, setError] = useState<string>();
  const [prepared, setPrepared] = useState<NewPin | 'waiting'>();

  async function submit(): Promise<NewPin | undefined> {
    if (prepared) return prepared === 'waiting' ? undefined : prepared;
    if (digits === first) {
      setPrepared('waiting');
      const ready = await prepare(digits);
      setPrepared(ready);
      return ready.recoveryCode ? undefined : ready;
    }
    if (first === undefined && digits.length < PIN_LENGTH.min) {
      setError(t('pin.tooShort', PIN_LENGTH));
    } else {
      setError(first === undefined ? undefined : t('pin.mismatch'));
      setFirst(first === undefined ? digits : undefined);
      setDigits('');
    }
    return undefined;
  }

  function view(): ReactNode {
    if (prepared)
      return prepared !== 'waiting' && prepared.recoveryCode ? (
        <RecoveryCode code={prepared.recoveryCode} />
      ) : (
        <Loading />
      );
    const prompt = first === undefined ? t('pin.choose', PIN_LENGTH) : t('pin.repeat');
    return <PinPad {...{ prompt, error, digits }} length={PIN_LENGTH} onChange={setDigits} />;
  }

  return { view: view(), untouched: first === undefined && digits === '', submit };
}

const styles = StyleSheet.create({
  code: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
});
