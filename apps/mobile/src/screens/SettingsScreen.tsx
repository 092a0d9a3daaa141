import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow, Page, Section } from '../forms';
import { useInputMode } from '../hands-free';
import { useServiceState } from '../host';
import { pinRecordOf } from '../pin';
import { SettingStepper, SettingSwitch, ThemePicker } from '../preferences';
import { useLanguage, useSetting } from '../settings';
import { NaturalVoiceLink } from '../speech';
import type { ScreenProps } from './routeParams';

export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { navigate, goBack } = navigation;
  const grid = { rows: useSetting('gridRows'), cols: useSetting('gridCols') };
  const hasPin = useServiceState(pinRecordOf, record => record.pinHash !== null);
  const duration = (ms: number): string =>
    ms === 0 ? t('common.off') : t('common.seconds', { seconds: ms / 1000 });

  return (
    <Page title={t('settings.title')} onBack={goBack}>
      <Section title={t('settings.speech')}>
        <LinkRow
          label={t('settings.language')}
          hint={useLanguage().name}
          onSelect={() => navigate('Language')}
        />
        <LinkRow
          label={t('settings.voice')}
          hint={t('settings.voiceHint')}
          onSelect={() => navigate('Voice')}
        />
        <NaturalVoiceLink onSelect={() => navigate('NaturalVoice')} />
        <SettingStepper name="speechRate" format={rate => t('settings.times', { rate })} />
        <SettingSwitch name="speakOnTap" />
      </Section>
      <Section title={t('settings.board')}>
        <LinkRow
          label={t('settings.grid')}
          hint={t('settings.gridSize', grid)}
          onSelect={() => navigate('Grid')}
        />
        <SettingStepper name="tileSpacing" />
        <SettingSwitch name="boardSuggestions" />
        <SettingSwitch name="returnToCore" />
        <SettingSwitch name="showMatureWords" />
      </Section>
      <Section title={t('frame.Keyboard')}>
        <LinkRow
          label={t('keyboardSettings.title')}
          hint={t('keyboardSettings.hint')}
          onSelect={() => navigate('KeyboardSettings')}
        />
      </Section>
      <ThemePicker />
      <Section title={t('settings.touch')}>
        <SettingStepper name="holdMs" format={duration} />
        <SettingStepper name="debounceMs" format={duration} />
        <SettingSwitch name="haptics" />
        <LinkRow
          label={t('handsFree.title')}
          hint={t(`handsFree.modes.${useInputMode()}.label`)}
          onSelect={() => navigate('HandsFree')}
        />
      </Section>
      <Section title={t('settings.security')}>
        <LinkRow
          label={t('pin.title')}
          hint={t(hasPin ? 'pin.isSet' : 'pin.isNotSet')}
          onSelect={() => navigate('Pin')}
        />
      </Section>
    </Page>
  );
}
