import { radius, useTheme } from '@vireo/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { directed } from '../controls';
import { useServiceState } from '../host';
import { placeAt } from './placeAt';
import { statusOf } from './status';

const POINTER = 28;
/** How far a ring reaches past its control, so that it hides little of the label. */
const OUTSET = 4;

/** A row's ring is dashed and a control's is solid. Each lies on a plain band, for any background. */
function Highlight(): ReactNode {
  const theme = useTheme();
  const highlight = useServiceState(statusOf, state => state.highlight);
  return highlight?.rects.map((rect, index) => (
    <View
      key={index}
      testID={`lit-${highlight.around}`}
      style={[styles.band, placeAt(rect, OUTSET), { borderColor: theme.surface }]}
    >
      <View
        style={[
          styles.ring,
          highlight.around === 'row' && styles.dashed,
          { borderColor: theme.highlight },
        ]}
      />
    </View>
  ));
}

function Pointer(): ReactNode {
  const { highlight, surface } = useTheme();
  const pointer = useServiceState(statusOf, state => state.pointer);
  const isPaused = useServiceState(statusOf, state => state.dwellPaused);
  if (!pointer) return null;
  const paint = isPaused
    ? { borderColor: highlight }
    : { borderColor: surface, backgroundColor: highlight };
  const transform = [{ translateX: pointer.x }, { translateY: pointer.y }];
  return <View testID="pointer" style={[styles.pointer, paint, { transform }]} />;
}

/** Draws for every mode, so that no control renders again as the highlight or the pointer moves. */
export default function Overlay(): ReactNode {
  return (
    <View aria-hidden {...directed('ltr', [StyleSheet.absoluteFill, styles.untouchable])}>
      <Highlight />
      <Pointer />
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  band: { borderWidth: 8, borderRadius: radius.lg + OUTSET },
  ring: { flex: 1, margin: -7, borderWidth: 6, borderRadius: radius.lg + OUTSET - 1 },
  dashed: { borderStyle: 'dashed' },
  pointer: {
    width: POINTER,
    height: POINTER,
    margin: -POINTER / 2,
    borderWidth: 4,
    borderRadius: radius.pill,
  },
});
