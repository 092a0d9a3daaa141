export { useInputMode } from './access';
export { HandsFreeLayer } from './HandsFreeLayer';
export { usePauseControl } from './head/usePauseControl';
export { HandsFreeSetup } from './setup/HandsFreeSetup';
export { Practice } from './setup/Practice';
