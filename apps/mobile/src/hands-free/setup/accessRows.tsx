import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepperRow, SwitchRow } from '../../forms';
import { useService, useServiceState } from '../../host';
import { accessOf, accessRanges } from '../access';

type SwitchName = 'twoSwitches' | 'screenIsSwitch' | 'usesCamera';

export function AccessSwitch({ name }: { name: SwitchName }): ReactNode {
  const { t } = useTranslation();
  const { update } = useService(accessOf);
  return (
    <SwitchRow
      label={t(`handsFree.${name}.label`)}
      hint={t(`handsFree.${name}.hint`)}
      value={useServiceState(accessOf, access => access[name])}
      onChange={value => void update({ [name]: value })}
    />
  );
}

export function AccessStepper({ name }: { name: keyof typeof accessRanges }): ReactNode {
  const { t } = useTranslation();
  const { update } = useService(accessOf);
  const inSeconds = (ms: number): string => t('common.seconds', { seconds: ms / 1000 });
  return (
    <StepperRow
      label={t(`handsFree.${name}.label`)}
      hint={t(`handsFree.${name}.hint`)}
      range={accessRanges[name]}
      format={name === 'pointerSpeed' ? undefined : inSeconds}
      value={useServiceState(accessOf, access => access[name])}
      onChange={value => void update({ [name]: value })}
    />
  );
}
