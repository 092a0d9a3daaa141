export { Callout } from './Callout';
export { Page } from './Page';
export { ChoiceRow, LinkRow, SwitchRow } from './rows';
export { Section } from './Section';
export { StepperRow } from './StepperRow';
export { useConfirmDelete, useLeaveGuard } from './questions';
export { rowStyle, RowText } from './RowText';
export { TextField } from './TextField';
export { textRule } from './textRule';
