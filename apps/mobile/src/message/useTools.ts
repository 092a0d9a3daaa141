import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Copy from 'lucide-react-native/icons/copy';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Maximize from 'lucide-react-native/icons/maximize';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import { useTranslation } from 'react-i18next';
import { useHost } from '../host';
import { noticesOf } from '../notices';
import type { TargetKind } from '../selection';
import { settingsOf, useSetting } from '../settings';
import { chime, speechOf } from '../speech';
import { messageOf } from './message';
import { talkOf } from './talk';

export type Tool = { label: string; onSelect(): void } & (
  { icon: LucideIcon; checked?: boolean; kind?: TargetKind } | { pictureId: string; colour: string }
);

/** The quick replies, which leave the message alone, then the rarer things to do with it. */
export function useTools(): Tool[] {
  const { t } = useTranslation();
  const host = useHost();
  const remember = useSetting('remember');
  const talk = talkOf(host);
  const notices = noticesOf(host);
  const { share } = host.sharing;

  const reply = (label: string, pictureId: string, colour: string): Tool => ({
    label,
    pictureId,
    colour,
    onSelect: () => talk.sayPhrase(label),
  });

  const withMessage = (
    label: string,
    icon: LucideIcon,
    send: (text: string) => Promise<void>,
    kind?: TargetKind
  ): Tool => ({
    label,
    icon,
    kind,
    onSelect() {
      const text = messageOf(host).state.getState().draft.text.trim();
      if (text) send(text).catch(() => notices.show('message.notSent'));
      else notices.show('message.empty');
    },
  });

  return [
    reply(t('message.replies.yes'), 'yes', 'pink'),
    reply(t('message.replies.no'), 'no', 'red'),
    reply(t('message.replies.wait'), 'wait-im-typing', 'pink'),
    {
      label: t('message.chime'),
      icon: BellRing,
      onSelect: () =>
        void host.audio
          .play(chime(), 1)
          .catch(() => talk.sayPhrase(t('message.replies.attention'))),
    },
    { label: t('message.sayAgain'), icon: Repeat, onSelect: talk.sayAgain },
    withMessage(t('message.show'), Maximize, async text => speechOf(host).show(text)),
    withMessage(t('message.copy'), Copy, text =>
      host.sharing.copy(text).then(() => notices.show('message.copied'))
    ),
    ...(share ? [withMessage(t('message.share'), Share, share, 'system')] : []),
    {
      label: t('message.dontRemember'),
      icon: remember ? EyeOff : SquareCheck,
      checked: !remember,
      onSelect() {
        void settingsOf(host).update({ remember: !remember });
        notices.show(remember ? 'message.notRemembering' : 'message.remembering');
      },
    },
  ];
}
