export { chime } from './chime';
export { ShownTextLayer } from './ShownText';
export { speechOf } from './speech';
export { voicesFor, voicesToTry } from './voiceChoice';
export { voiceListOf } from './voiceList';
