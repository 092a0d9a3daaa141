import { CommonActions, useNavigation } from '@react-navigation/native';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Row, share, useLayout, type Size } from '../controls';
import { useService } from '../host';
import { keyboardSettingsOf } from './settings';

/** What stands above the system's keyboard in place of our keys. */
export function SystemKeysBar({ width, height }: Size): ReactNode {
  const { t } = useTranslation();
  const { device, gap } = useLayout();
  const { update } = useService(keyboardSettingsOf);
  const navigation = useNavigation();
  // Only an upright phone has the frame's Emergency at the top, where that keyboard cannot hide it.
  const hidesEmergency = device !== 'phone';
  const button = {
    width: share(width, hidesEmergency ? 2 : 1, gap),
    height,
    fontSize: 18,
    iconPlace: 'beside',
  } as const;
  return (
    <Row>
      <ActionButton
        {...button}
        tone="quiet"
        icon={KeyboardIcon}
        label={t('keyboard.ownKeys')}
        onSelect={() => void update({ usesSystemKeys: false })}
      />
      {hidesEmergency && (
        <ActionButton
          {...button}
          tone="danger"
          icon={Siren}
          label={t('frame.Emergency')}
          onSelect={() => navigation.dispatch(CommonActions.navigate('Emergency'))}
        />
      )}
    </Row>
  );
}
