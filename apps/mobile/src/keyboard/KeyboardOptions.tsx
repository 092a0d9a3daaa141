import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, ChoiceRow, LinkRow, Section, StepperRow, SwitchRow } from '../forms';
import { useService, useServiceState } from '../host';
import { settingsOf, useLanguage, useSetting } from '../settings';
import { suggestionsOf } from '../suggestions';
import { keyboardFor } from './languages';
import { keyOrders } from './scripts';
import { CHIP_COUNTS, keyboardSettingsOf, useChipCount } from './settings';

export function KeyboardOptions({ onLearnedWords }: { onLearnedWords(): void }): ReactNode {
  const { t } = useTranslation();
  const { update } = useService(keyboardSettingsOf);
  const profile = useService(settingsOf);
  const { keyOrder, chipCount } = useServiceState(keyboardSettingsOf, state => state);
  const packFailed = useServiceState(suggestionsOf, state => state.packFailed);
  const { name } = keyboardFor(useLanguage().code);
  const shownCount = useChipCount();

  return (
    <>
      {packFailed && <Callout warning>{t('keyboardSettings.packFailed')}</Callout>}
      <Section title={t('keyboardSettings.keyOrder')} choiceOf={t('keyboardSettings.keyOrder')}>
        {keyOrders.map(order => (
          <ChoiceRow
            key={order}
            label={order === 'standard' ? name : t(`keyboardSettings.${order}.label`)}
            hint={t(`keyboardSettings.${order}.hint`)}
            chosen={order === keyOrder}
            onSelect={() => void update({ keyOrder: order, usesSystemKeys: false })}
          />
        ))}
      </Section>
      <Section title={t('keyboardSettings.suggestions')}>
        <SwitchRow
          label={t('keyboardSettings.fitScreen.label')}
          hint={t('keyboardSettings.fitScreen.hint')}
          value={chipCount === null}
          onChange={fits => void update({ chipCount: fits ? null : shownCount })}
        />
        <StepperRow
          label={t('keyboardSettings.chipCount')}
          range={CHIP_COUNTS}
          value={shownCount}
          onChange={count => void update({ chipCount: count })}
        />
      </Section>
      <Section title={t('keyboardSettings.learning')}>
        <SwitchRow
          label={t('keyboardSettings.remember.label')}
          hint={t('keyboardSettings.remember.hint')}
          value={useSetting('remember')}
          onChange={remember => void profile.update({ remember })}
        />
        <LinkRow
          label={t('learnedWords.title')}
          hint={t('learnedWords.hint')}
          onSelect={onLearnedWords}
        />
      </Section>
    </>
  );
}
