export { cloudAiOf } from './cloudAi';
export { CloudAiButton } from './CloudAiButton';
export { SentencePanel } from './SentencePanel';
