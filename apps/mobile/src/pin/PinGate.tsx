import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Cover } from '../controls';
import { LockedContext, useReturnToForm } from '../forms';
import { useService, useServiceState } from '../host';
import { DigitsPage } from './DigitsPage';
import { PIN_LENGTH, pinOf, pinRecordOf } from './pin';
import { Recovery } from './Recovery';
import { useAutoLock } from './useAutoLock';

function PinEntry(): ReactNode {
  const { t } = useTranslation();
  const { tryPin } = useService(pinOf);
  const [forgot, setForgot] = useState(false);
  if (forgot) return <Recovery onCancel={() => setForgot(false)} />;
  return (
    <DigitsPage
      title={t('pin.title')}
      prompt={t('pin.enter')}
      length={PIN_LENGTH}
      otherWay={{ label: t('pin.forgot'), onSelect: () => setForgot(true) }}
      onSubmit={tryPin}
    />
  );
}

/** Asks for the PIN, if one is set. A page that locks while open keeps what was typed into it. */
export function PinGate({
  focused,
  children,
}: {
  focused: boolean;
  children: ReactNode;
}): ReactNode {
  const hasPin = useServiceState(pinRecordOf, record => record.pinHash !== null);
  const isOpen = useServiceState(pinOf, state => state.unlocked) || !hasPin;
  const [hasOpened, setHasOpened] = useState(isOpen);
  if (isOpen && !hasOpened) setHasOpened(true);
  useReturnToForm(focused && isOpen);
  return (
    <View style={styles.fill} {...useAutoLock(focused && hasPin && isOpen)}>
      <Cover by={!isOpen && <PinEntry />}>
        <LockedContext value={!isOpen}>{hasOpened && children}</LockedContext>
      </Cover>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
