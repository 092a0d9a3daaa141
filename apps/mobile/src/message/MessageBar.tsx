import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Delete from 'lucide-react-native/icons/delete';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Square from 'lucide-react-native/icons/square';
import Undo from 'lucide-react-native/icons/undo-2';
import Volume from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Row, useLayout, type Layout, type Size } from '../controls';
import { useService, useServiceState } from '../host';
import { useSetting } from '../settings';
import { speechOf } from '../speech';
import { messageOf } from './message';
import { talkOf } from './talk';

function ClearButton(size: Size): ReactNode {
  const { t } = useTranslation();
  const { clear, undoClear } = useService(messageOf);
  const canUndo = useServiceState(messageOf, state => state.cleared !== null);
  const action = canUndo
    ? { icon: Undo, label: t('message.undo'), onSelect: undoClear }
    : { icon: X, label: t('message.clear'), onSelect: clear };
  return <ActionButton {...size} {...action} />;
}

function SpeakButton(size: Size): ReactNode {
  const { t } = useTranslation();
  const { speakOrStop } = useService(talkOf);
  const speaking = useServiceState(speechOf, state => state.speaking === 'message');
  return (
    <ActionButton
      {...size}
      testID="speak"
      kind="speak"
      tone="primary"
      fontSize={19}
      icon={speaking ? Square : Volume}
      iconPlace={size.height > 56 ? 'above' : 'beside'}
      label={t(speaking ? 'message.stop' : 'message.speak')}
      onSelect={speakOrStop}
    />
  );
}

export const messageBarHeight = (layout: Layout, fieldHeight = layout.stripHeight): number =>
  fieldHeight + (layout.device === 'phone' ? layout.gap + layout.rowHeight : 0);

interface Props {
  /** The strip or the text field. */
  renderField(size: Size): ReactNode;
  fieldHeight?: number;
  onBackspace(): void;
  toolsOpen: boolean;
  onTools(): void;
}

/** The message with its actions, in the same places on the Board and the Keyboard. */
export function MessageBar({
  renderField,
  fieldHeight,
  onBackspace,
  toolsOpen,
  onTools,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { saveAsPhrase } = useService(talkOf);
  const { device, width, gap, rowHeight, stripHeight } = useLayout();
  const remember = useSetting('remember');
  const height = fieldHeight ?? stripHeight;
  const stacked = device === 'phone';

  const unit = stacked ? (width - 3 * gap) / 4.5 : Math.min(88, Math.max(54, width / 12));
  const action = { width: unit, height: stacked ? rowHeight : height };
  const toolsWidth = stacked ? 52 : unit;
  const fieldWidth = width - toolsWidth - gap - (stacked ? 0 : 4.5 * unit + 4 * gap);

  const tools = (
    <ActionButton
      width={toolsWidth}
      height={height}
      // Otherwise nothing would show that "Don't remember" is still on.
      icon={remember ? Ellipsis : EyeOff}
      tone={toolsOpen ? 'current' : 'plain'}
      current={toolsOpen}
      label={t('message.tools')}
      onSelect={onTools}
    />
  );
  const actions = (
    <>
      <ActionButton
        {...action}
        kind="repeat"
        icon={Delete}
        directional
        label={t('message.backspace')}
        onSelect={onBackspace}
      />
      <ClearButton {...action} />
      <ActionButton
        {...action}
        icon={BookmarkPlus}
        label={t('message.save')}
        onSelect={() => void saveAsPhrase()}
      />
      {!stacked && tools}
      <SpeakButton {...action} width={unit * 1.5} />
    </>
  );

  return (
    <>
      <Row>
        {renderField({ width: fieldWidth, height })}
        {stacked ? tools : actions}
      </Row>
      {stacked && <Row>{actions}</Row>}
    </>
  );
}
