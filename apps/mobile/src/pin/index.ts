export { pinOf, pinRecordOf } from './pin';
export { PinGate } from './PinGate';
export { useNewPin } from './useNewPin';
