import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, type Size } from '../controls';
import { useService, useServiceState } from '../host';
import { cloudAiOf } from './cloudAi';

export function CloudAiButton(size: Size): ReactNode {
  const { t } = useTranslation();
  const { ask } = useService(cloudAiOf);
  const open = useServiceState(cloudAiOf, state => state.open);
  return (
    <ActionButton
      {...size}
      icon={Sparkles}
      fontSize={12}
      tone={open ? 'soft' : 'plain'}
      current={open}
      label={t('cloudAi.title')}
      onSelect={() => void ask()}
    />
  );
}
