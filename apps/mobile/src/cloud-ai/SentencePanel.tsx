import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  Loading,
  SentenceTile,
  share,
  TilePages,
  useLayout,
  type Size,
} from '../controls';
import { useService, useServiceState } from '../host';
import { messageOf } from '../message';
import { cloudAiOf } from './cloudAi';

const LEAST_HEIGHT = 48;
const LEAST_ROWS = 3;

/** The sentences on offer. Once one has been chosen, the words that it replaced are offered too. */
export function SentencePanel({ width, height }: Size): ReactNode {
  const { t } = useTranslation();
  const { gap, rowHeight } = useLayout();
  const { choose, close } = useService(cloudAiOf);
  const answer = useServiceState(cloudAiOf, state => state.answer);
  const current = useServiceState(messageOf, ({ draft }) => draft.text);
  if (!answer) return null;

  const { source, topic, rewordings } = answer;
  const own = { sentence: topic.text, draft: topic.draft };
  const items = current === topic.draft.text ? rewordings : [...rewordings, own];
  const fairShare = share(height - rowHeight - gap, Math.max(LEAST_ROWS, items.length), gap);
  const nothing = (
    <EmptyState
      icon={MessageSquareMore}
      title={t('cloudAi.none')}
      advice={t('cloudAi.noneAdvice')}
    />
  );
  return (
    <TilePages
      {...{ width, height }}
      title={t(`cloudAi.from.${source}`)}
      items={items}
      minTile={{ width, height: Math.max(LEAST_HEIGHT, Math.floor(fairShare)) }}
      empty={source === 'waiting' ? <Loading /> : nothing}
      onClose={close}
      renderTile={(rewording, size) => (
        <SentenceTile
          {...size}
          testID="sentence"
          label={rewording.sentence}
          caption={rewording === own ? t('cloudAi.own') : undefined}
          tone={rewording === own ? 'plain' : 'current'}
          pictureId={null}
          onSelect={() => choose(rewording)}
        />
      )}
    />
  );
}
