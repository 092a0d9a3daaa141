import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { directed, useLayout, type Size } from '../controls';
import { useServiceState } from '../host';
import { KeyBed } from '../selection';
import { useLanguage } from '../settings';
import { CharacterKey, ShiftKey } from './CharacterKey';
import { keyGap } from './Key';
import { keyboardFor } from './languages';
import { SHIFT, type Letters } from './scripts';
import { SpaceRow } from './SpaceRow';
import { typingOf } from './typing';

/** A short row has room for wider keys. */
const WIDENED = 1.5;

interface Props extends Size {
  letters: Letters;
}

/** Vireo's own keys. They know nothing of the message, so typing does not draw them again. */
export const Keys = memo(function Keys({ letters, ...size }: Props): ReactNode {
  const layout = useLayout();
  const gap = keyGap(layout);
  const { pages } = keyboardFor(useLanguage().code);
  const page = useServiceState(typingOf, state => state.page);
  const shown: Letters = (page === null ? null : pages[page]) ?? letters;
  const rows = shown.rows.map(row => row.split(' '));
  const width = size.width + gap;
  const height = (size.height + gap) / (rows.length + 1);
  const columns = Math.max(...rows.map(row => row.length));
  const keyIn = ({ length }: readonly string[]): Size => ({
    width: (width / columns) * (length * WIDENED <= columns ? WIDENED : 1),
    height,
  });

  return (
    <KeyBed around={layout.padding} above={layout.gap}>
      {/* Every script's rows are written as they are seen, so they are never mirrored. */}
      <View {...directed('ltr', { width, margin: -gap / 2 })}>
        {rows.map((row, line) => (
          <View key={line} style={styles.row}>
            {row.map((character, column) =>
              character === SHIFT ? (
                <ShiftKey key={column} {...keyIn(row)} />
              ) : (
                <CharacterKey
                  key={column}
                  {...keyIn(row)}
                  character={character}
                  layer={shown.shifted}
                />
              )
            )}
          </View>
        ))}
        <View style={styles.row}>
          <SpaceRow page={page} width={width} height={height} />
        </View>
      </View>
    </KeyBed>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row', justifyContent: 'center' } });
