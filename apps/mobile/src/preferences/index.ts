export { GridPicker } from './GridPicker';
export { LanguagePicker } from './LanguagePicker';
export { SettingStepper, SettingSwitch } from './settingRows';
export { ThemePicker } from './ThemePicker';
export { VoicePicker } from './VoicePicker';
