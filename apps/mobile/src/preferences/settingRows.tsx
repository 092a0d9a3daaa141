import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepperRow, SwitchRow } from '../forms';
import { useService } from '../host';
import { ranges, settingsOf, useSetting } from '../settings';

type SwitchName =
  'speakOnTap' | 'returnToCore' | 'boardSuggestions' | 'showMatureWords' | 'haptics';

export function SettingSwitch({ name }: { name: SwitchName }): ReactNode {
  const { t } = useTranslation();
  const { update } = useService(settingsOf);
  return (
    <SwitchRow
      label={t(`settings.${name}.label`)}
      hint={t(`settings.${name}.hint`)}
      value={useSetting(name)}
      onChange={value => void update({ [name]: value })}
    />
  );
}

interface StepperProps {
  name: 'speechRate' | 'tileSpacing' | 'holdMs' | 'debounceMs';
  format?(value: number): string;
}

export function SettingStepper({ name, format }: StepperProps): ReactNode {
  const { t } = useTranslation();
  const { update } = useService(settingsOf);
  return (
    <StepperRow
      label={t(`settings.${name}.label`)}
      hint={t(`settings.${name}.hint`)}
      range={ranges[name]}
      format={format}
      value={useSetting(name)}
      onChange={value => void update({ [name]: value })}
    />
  );
}
