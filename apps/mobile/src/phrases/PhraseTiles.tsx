import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, PictureTile, TilePages, useLayout } from '../controls';
import { useService, useServiceState } from '../host';
import { talkOf } from '../message';
import { phrasebookOf } from '../phrasebook';

export function PhraseTiles(): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useLayout();
  const { sayPhrase } = useService(talkOf);
  const phrases = useServiceState(phrasebookOf, state => state.phrases);
  if (!phrases) return <Loading />;
  return (
    <TilePages
      {...{ width, height }}
      title={t('phrases.saved')}
      items={phrases}
      minTile={{ width: 300, height: 88 }}
      empty={
        <EmptyState
          icon={BookmarkPlus}
          title={t('phrases.none')}
          advice={t('phrases.noneAdvice')}
        />
      }
      renderTile={({ text, spokenText, pictureId }, size) => (
        <PictureTile
          {...size}
          testID="phrase"
          label={text}
          pictureId={pictureId}
          colour="grey"
          onSelect={() => sayPhrase(text, spokenText)}
        />
      )}
    />
  );
}
