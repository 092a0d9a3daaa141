export { calledWord, useCalledLabel } from './calledWord';
export { replaceLastWord } from './clause';
export {
  EMPTY_DRAFT,
  MAX_MESSAGE_LENGTH,
  splice,
  spliceWord,
  type Draft,
  type MessageWord,
} from './draft';
export { messageOf } from './message';
export { MessageBar, messageBarHeight } from './MessageBar';
export { piecesOf, removeLastPiece } from './pieces';
export { spell } from './spelling';
export { Strip } from './Strip';
export { talkOf, type TalkEvent } from './talk';
export { ToolsPanel } from './ToolsPanel';
export { startUsageRecord } from './usageRecord';
