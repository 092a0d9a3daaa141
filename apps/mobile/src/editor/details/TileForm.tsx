import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colourOfWord, isWord } from '../../catalog';
import { tileMeasures, type Size } from '../../controls';
import { Callout, TextField, useConfirmDelete } from '../../forms';
import { useHost } from '../../host';
import { useSetting } from '../../settings';
import {
  applyEditOf,
  currentBoards,
  deleteTile,
  findCategory,
  isEditedWord,
  newTileId,
  resetTile,
  saveTile,
  tileAt,
  uneditedTile,
  type Place,
} from '../edits';
import { DetailsPage } from './DetailsPage';

interface Props {
  place: Place;
  /** The size of the Board's grid, from which the preview takes its own. */
  boardArea: Size;
}

/** Edits the tile at a place, or makes one there. */
export function TileForm({ place, boardArea }: Props): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const spacing = useSetting('tileSpacing');
  const confirmDelete = useConfirmDelete();
  const [boards] = useState(() => currentBoards(host));
  const tile = tileAt(boards, place);
  const [id] = useState(() => tile?.id ?? newTileId(place));
  const category = findCategory(boards, place.categoryId);
  const opened = tile && findCategory(boards, tile.opensCategoryId);

  const size = tileMeasures(boardArea, category?.ownGrid ?? boards.grid, spacing).tile;
  const apply = applyEditOf(host);

  async function remove(name: string): Promise<boolean | null> {
    const question = t('editor.deleteQuestion', { name });
    return (await confirmDelete(question, t('editor.deleteTileAdvice')))
      ? apply(deleteTile(id))
      : null;
  }

  return (
    <DetailsPage
      title={t(tile ? 'editor.editTile' : 'editor.newTile')}
      defaultValues={{
        label: tile?.label ?? '',
        spokenText: tile?.row.spokenText ?? '',
        pictureId: tile?.pictureId ?? null,
        colour: tile?.colour ?? category?.colour ?? colourOfWord(null),
        hidden: tile?.hidden ?? false,
      }}
      sizeOnBoard={size}
      reset={
        tile && isEditedWord(tile.row)
          ? { builtInName: uneditedTile(tile.row, boards).label, edit: resetTile(id) }
          : undefined
      }
      removal={
        tile && { icon: Trash, label: t('editor.deleteTile'), run: () => remove(tile.label) }
      }
      onSave={values => apply(saveTile(id, place, values))}
    >
      {control => (
        <>
          <TextField
            control={control}
            name="label"
            label={t('editor.label')}
            autoFocus={!tile}
            autoCapitalize="none"
          />
          {opened && <Callout>{t('editor.opens', { name: opened.name })}</Callout>}
          {tile?.row.actions && <Callout>{t('editor.isKey')}</Callout>}
          {(!tile || isWord(tile)) && (
            <TextField
              control={control}
              name="spokenText"
              label={t('editor.spokenText')}
              hint={t('editor.spokenTextHint')}
              autoCapitalize="none"
            />
          )}
        </>
      )}
    </DetailsPage>
  );
}
