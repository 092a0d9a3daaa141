import { space, Text, useTextStyle } from '@vireo/design';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dialogsOf, Loading, useLayout } from '../../controls';
import { useHost, useServiceState } from '../../host';
import { editorOf, type PageOfCategory } from '../state';
import { applyEditOf, type Place } from '../edits';
import { useBoards } from '../useBoards';
import { EditorGrid } from './EditorGrid';
import { hidingsOf } from './hiding';
import { Toolbar } from './Toolbar';
import { editorView, nextGap, type EditorView } from './view';

interface Props {
  /** What the Board shows. */
  boardAt: PageOfCategory;
  onEditTile(place: Place): void;
  onEditCategory(id: string): void;
  onCategories(): void;
  onRestore(): void;
}

/** The board's own grid, on which a tap edits, moves or hides a tile. */
export function VocabularyEditor({
  boardAt,
  onEditTile,
  onEditCategory,
  onCategories,
  onRestore,
}: Props): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const { device } = useLayout();
  const { lineHeight = 0 } = useTextStyle('caption');
  const boards = useBoards();
  const { categoryId, page, tool, carried } = useServiceState(editorOf, state => state);
  const { takeTool, turnTo, followBoard } = editorOf(host);
  useLayoutEffect(() => followBoard(boardAt), [followBoard, boardAt]);

  // Whoever comes next must not move or hide a word with their first tap.
  useEffect(() => () => takeTool('edit'), [takeTool]);

  function addTile(view: EditorView): void {
    const gap = nextGap(view);
    takeTool('edit');
    turnTo(gap.page);
    onEditTile(gap.place);
  }

  async function offerMore(view: EditorView): Promise<void> {
    const hidings = hidingsOf(view);
    const actions = [...hidings.map(({ id }) => id), 'editCategory', 'restore'] as const;
    const action = await dialogsOf(host).ask({
      title: view.category.name,
      choices: actions.map(id => ({ id, label: t(`editor.${id}`) })),
    });
    if (action === 'editCategory') return onEditCategory(view.category.id);
    if (action === 'restore') return onRestore();

    const hiding = hidings.find(({ id }) => id === action);
    // The next taps show the words to start with.
    if (hiding && (await applyEditOf(host)(hiding.edit)) && hiding.hides) takeTool('hide');
  }

  const view = boards && editorView(boards, categoryId, page);
  if (!view) return <Loading />;
  // Room for the longest advice, so that the grid holds still when a tile is picked up.
  const minHeight = lineHeight * (device === 'phone' ? 2 : 1);
  return (
    <View style={styles.editor}>
      <Toolbar
        view={view}
        onCategories={onCategories}
        onAdd={() => addTile(view)}
        onMore={() => void offerMore(view)}
      />
      <View style={[styles.advice, { minHeight }]}>
        <Text variant="caption" centred aria-live="polite">
          {carried ? t('editor.placeAdvice', { label: carried.label }) : t(`editor.${tool}Advice`)}
        </Text>
      </View>
      <EditorGrid view={view} onEdit={onEditTile} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flexGrow: 1, gap: space.xs, marginBottom: -space.lg },
  advice: { justifyContent: 'center' },
});
