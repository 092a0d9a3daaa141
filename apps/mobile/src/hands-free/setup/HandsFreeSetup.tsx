import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, ChoiceRow, Section } from '../../forms';
import { useService, useServiceState } from '../../host';
import { accessOf, inputModes } from '../access';
import { AccessStepper, AccessSwitch } from './accessRows';
import { FaultHelp } from './FaultHelp';

/** The choice of a mode, and that mode's own settings. */
export function HandsFreeSetup(): ReactNode {
  const { t } = useTranslation();
  const { update } = useService(accessOf);
  const { inputMode, twoSwitches, usesCamera } = useServiceState(accessOf, access => access);
  const title = t(`handsFree.modes.${inputMode}.label`);

  return (
    <>
      <Section title={t('handsFree.mode')} choiceOf={t('handsFree.mode')}>
        {inputModes.map(mode => (
          <ChoiceRow
            key={mode}
            label={t(`handsFree.modes.${mode}.label`)}
            hint={t(`handsFree.modes.${mode}.hint`)}
            chosen={mode === inputMode}
            onSelect={() => void update({ inputMode: mode })}
          />
        ))}
      </Section>
      <FaultHelp />
      {inputMode === 'switch' && (
        <Section title={title}>
          <AccessSwitch name="twoSwitches" />
          <AccessSwitch name="screenIsSwitch" />
          {!twoSwitches && <AccessStepper name="scanSpeedMs" />}
        </Section>
      )}
      {inputMode === 'head' && (
        <Section title={title}>
          <AccessStepper name="dwellMs" />
          <AccessSwitch name="usesCamera" />
          {usesCamera && <AccessStepper name="pointerSpeed" />}
        </Section>
      )}
      {inputMode === 'gesture' && <Callout>{t('handsFree.gestureAdvice')}</Callout>}
      {inputMode === 'voice' && (
        <Callout>
          {t('handsFree.commandAdvice', {
            next: t('handsFree.commands.next'),
            previous: t('handsFree.commands.previous'),
            nextRow: t('handsFree.commands.nextRow'),
            select: t('handsFree.commands.select'),
          })}
        </Callout>
      )}
      {(inputMode === 'head' || inputMode === 'voice') && (
        <Callout>{t('handsFree.private')}</Callout>
      )}
    </>
  );
}
