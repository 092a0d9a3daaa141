import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, PictureTile, TilePages, useLayout } from '../controls';
import { useServiceState } from '../host';
import { phrasebookOf, SAVED_FOLDER, type Folder, type Phrase } from '../phrasebook';
import { FolderTabs } from './FolderTabs';
import { PhraseTile } from './PhraseTile';
import { useFolders } from './useFolders';

/** The phrase whose page opens first: the one just saved, or the last one saved, or any. */
function openingPhrase(folders: readonly Folder[], justSavedId: string | null): Phrase | undefined {
  const phrases = folders.flatMap(folder => folder.phrases);
  const saved = folders.find(folder => folder.id === SAVED_FOLDER);
  return phrases.find(phrase => phrase.id === justSavedId) ?? saved?.phrases.at(-1) ?? phrases[0];
}

export function PhraseBoard(): ReactNode {
  const { t } = useTranslation();
  const { device, width, height, gap, rowHeight } = useLayout();
  const folders = useFolders();
  const justSavedId = useServiceState(phrasebookOf, state => state.justSavedId);
  const [chosenId, setChosenId] = useState<string>();
  const [showsAll, setShowsAll] = useState(false);

  const opening = openingPhrase(folders ?? [], justSavedId);
  const folder = folders?.find(({ id }) => id === (chosenId ?? opening?.folder)) ?? folders?.[0];
  if (!folders || !folder) return <Loading />;

  function open(id: string): void {
    setChosenId(id);
    setShowsAll(false);
  }

  if (showsAll) {
    return (
      <TilePages
        {...{ width, height }}
        title={t('phrases.allFolders')}
        items={folders}
        minTile={device === 'tablet' ? { width: 170, height: 150 } : { width: 100, height: 96 }}
        onClose={() => setShowsAll(false)}
        renderTile={({ id, name, pictureId }, size) => (
          <PictureTile
            {...size}
            testID="folder"
            label={name}
            pictureId={pictureId}
            colour="grey"
            onSelect={() => open(id)}
          />
        )}
      />
    );
  }

  return (
    <>
      <FolderTabs
        folders={folders}
        openId={folder.id}
        onOpen={open}
        onShowAll={() => setShowsAll(true)}
      />
      <TilePages
        key={`${justSavedId} ${folder.id}`}
        width={width}
        height={height - rowHeight - gap}
        title={folder.name}
        items={folder.phrases}
        startAt={Math.max(
          0,
          folder.phrases.findIndex(phrase => phrase === opening)
        )}
        minTile={device === 'tablet' ? { width: 320, height: 120 } : { width: 230, height: 68 }}
        empty={
          <EmptyState
            icon={BookmarkPlus}
            title={t('phrases.none')}
            advice={t('phrases.noneAdvice')}
          />
        }
        renderTile={(phrase, size) => <PhraseTile {...size} phrase={phrase} />}
      />
    </>
  );
}
