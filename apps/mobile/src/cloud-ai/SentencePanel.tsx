import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, SentenceTile, TilePages, type Size } from '../controls';
import { useService, useServiceState } from '../host';
import { messageOf } from '../message';
import { cloudAiOf } from './cloudAi';

const LEAST_HEIGHT = 48;

/** The sentences on offer. Once one has been chosen, the words that it replaced are offered too. */
export function SentencePanel({ width, height }: Size): ReactNode {
  const { t } = useTranslation();
  const { choose, close } = useService(cloudAiOf);
  const answer = useServiceState(cloudAiOf, state => state.answer);
  const current = useServiceState(messageOf, ({ draft }) => draft.text);
  if (!answer) return null;

  const { source, topic, rewordings } = answer;
  const own = { sentence: topic.text, draft: topic.draft };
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
      items={current === topic.draft.text ? rewordings : [...rewordings, own]}
      minTile={{ width, height: LEAST_HEIGHT }}
      enlarge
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
