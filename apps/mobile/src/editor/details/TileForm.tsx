import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { colourOfWord, isWord } from '../../catalog';
import { tileMeasures, type Size } from '../../controls';
import { Callout, Section, SwitchRow, TextField, textRule, useConfirmDelete } from '../../forms';
import { useHost } from '../../host';
import { useSetting } from '../../settings';
import {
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
  type TileValues,
} from '../edits';
import { DetailsPage, MAX_LABEL_LENGTH } from './DetailsPage';
import { AS_CHANGE, useFinish } from './useFinish';

const MAX_SPOKEN_LENGTH = 200;

interface Props {
  place: Place;
  /** The size of the Board's grid, from which the preview takes its own. */
  boardArea: Size;
  onBack(): void;
}

/** Edits the tile at a place, or makes one there. */
export function TileForm({ place, boardArea, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const spacing = useSetting('tileSpacing');
  const confirmDelete = useConfirmDelete();
  const [boards] = useState(() => currentBoards(host));
  const tile = tileAt(boards, place);
  const [id] = useState(() => tile?.id ?? newTileId(place));
  const category = findCategory(boards, place.categoryId);
  const opened = tile && findCategory(boards, tile.opensCategoryId);

  const { control, formState, handleSubmit, setValue } = useForm<TileValues>({
    resolver: zodResolver(
      z.object({
        label: textRule(t, { max: MAX_LABEL_LENGTH }),
        spokenText: textRule(t, { max: MAX_SPOKEN_LENGTH, optional: true }),
        pictureId: z.nullable(z.string()),
        colour: z.string(),
        hidden: z.boolean(),
      })
    ),
    defaultValues: {
      label: tile?.label ?? '',
      spokenText: tile?.row.spokenText ?? '',
      pictureId: tile?.pictureId ?? null,
      colour: tile?.colour ?? category?.colour ?? colourOfWord(null),
      hidden: tile?.hidden ?? false,
    },
  });
  const [label, spokenText, pictureId, colour, hidden] = useWatch({
    control,
    name: ['label', 'spokenText', 'pictureId', 'colour', 'hidden'],
  });
  const finish = useFinish(formState.isDirty);
  const size = tileMeasures(boardArea, category?.ownGrid ?? boards.grid, spacing).tile;

  async function remove(name: string): Promise<void> {
    if (await confirmDelete(t('editor.deleteQuestion', { name }), t('editor.deleteTileAdvice')))
      await finish(deleteTile(id));
  }

  return (
    <DetailsPage
      title={t(tile ? 'editor.editTile' : 'editor.newTile')}
      look={{ label, spokenText, pictureId, colour, size }}
      textFields={
        <>
          <TextField
            control={control}
            name="label"
            label={t('editor.label')}
            autoCapitalize="none"
          />
          {opened && <Callout>{t('editor.opens', { name: opened.name })}</Callout>}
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
      }
      onPicture={value => setValue('pictureId', value, AS_CHANGE)}
      onColour={value => setValue('colour', value, AS_CHANGE)}
      reset={
        tile && isEditedWord(tile.row)
          ? {
              builtInName: uneditedTile(tile.row, boards).label,
              run: () => void finish(resetTile(id)),
            }
          : undefined
      }
      remove={tile && { label: t('editor.deleteTile'), run: () => void remove(tile.label) }}
      onSave={() => void handleSubmit(values => finish(saveTile(id, place, values)))()}
      onBack={onBack}
    >
      <Section>
        <SwitchRow
          label={t('editor.shown')}
          value={!hidden}
          onChange={shown => setValue('hidden', !shown, AS_CHANGE)}
        />
      </Section>
    </DetailsPage>
  );
}
