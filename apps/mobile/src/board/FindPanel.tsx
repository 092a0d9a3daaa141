import { FittedText, fitText, space, useAppearance } from '@vireo/design';
import Delete from 'lucide-react-native/icons/delete';
import X from 'lucide-react-native/icons/x';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { catalogOf, fromCatalog, visibleWords } from '../catalog';
import {
  ActionButton,
  PictureTile,
  Row,
  TextBox,
  TileGrid,
  useLayout,
  type Size,
} from '../controls';
import { useHost, useService, useServiceState } from '../host';
import { KeyBed } from '../selection';
import { boardOf } from './state';
import { createTileSearch } from './search';

interface LettersProps extends Size {
  letters: readonly string[];
  onType(letter: string): void;
}

const Letters = memo(function Letters({ letters, onType, ...size }: LettersProps): ReactNode {
  const { gap, padding, device } = useLayout();
  const rows = { phone: 4, tablet: 3, sidewaysPhone: 2 }[device];
  return (
    <KeyBed around={padding} above={gap}>
      <TileGrid
        {...size}
        grid={{ rows, cols: Math.max(1, Math.ceil(letters.length / rows)) }}
        spacing={gap}
        items={letters}
        renderTile={(letter, key) => (
          <ActionButton
            {...key}
            kind="key"
            testID="key"
            label={letter}
            fontSize={26}
            rollover
            onSelect={() => onType(letter)}
          />
        )}
      />
    </KeyBed>
  );
});

const tileSearchOf = fromCatalog(catalog => createTileSearch(visibleWords(catalog)));

/** Looks a word up. Choosing a result lights the way to its tile, so that its place is learned. */
export function FindPanel({ width, height }: Size): ReactNode {
  const { t } = useTranslation();
  const { theme, textScale } = useAppearance();
  const { gap, rowHeight, device } = useLayout();
  const { seek, showPanel } = useService(boardOf);
  const host = useHost();
  const search = useServiceState(catalogOf, () => tileSearchOf(host));
  const [query, setQuery] = useState('');
  const type = useCallback((letter: string) => setQuery(typed => typed + letter), []);

  const found = search.find(query);
  const below = height - rowHeight - 2 * gap;
  const results = { width, height: Math.round(below * 0.42) };
  const advice = t(query ? 'board.notFound' : 'board.findAdvice');
  const adviceBox = {
    ...results,
    width: width - 2 * space.lg,
    minSize: 11,
    maxSize: 16 * textScale,
  };
  const grid = { rows: device === 'phone' ? 2 : 1, cols: device === 'phone' ? 4 : 6 };
  const button = {
    width: device === 'phone' ? 60 : 110,
    height: rowHeight,
    fontSize: 15,
    iconPlace: 'beside',
  } as const;

  return (
    <View style={{ width, height, gap }}>
      <Row>
        <TextBox
          value={query}
          onChangeText={setQuery}
          aria-label={t('board.findWord')}
          placeholder={t('board.findWord')}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={40}
          style={[styles.field, { height: rowHeight }]}
        />
        <ActionButton
          {...button}
          kind="repeat"
          icon={Delete}
          directional
          label={t('board.erase')}
          onSelect={() => setQuery(typed => typed.slice(0, -1))}
        />
        <ActionButton
          {...button}
          icon={X}
          label={t('common.close')}
          onSelect={() => showPanel(null)}
        />
      </Row>
      {found.length > 0 ? (
        <TileGrid
          {...results}
          grid={grid}
          spacing={gap}
          items={found}
          renderTile={(tile, size) => (
            <PictureTile
              {...size}
              testID="tile"
              label={tile.label}
              accessibleName={tile.altText}
              pictureId={tile.pictureId}
              colour={tile.colour}
              onSelect={() => seek(tile)}
            />
          )}
        />
      ) : (
        <View role="status" style={[results, styles.advice]}>
          <FittedText weight="regular" color={theme.mutedText} fit={fitText(advice, adviceBox)}>
            {advice}
          </FittedText>
        </View>
      )}
      <Letters
        width={width}
        height={below - results.height}
        letters={search.letters}
        onType={type}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, minWidth: 0, paddingVertical: 0 },
  advice: { justifyContent: 'center', paddingHorizontal: space.lg },
});
