import { radius, useTheme } from '@vireo/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Face, painted, Picture, useShownPicture, type Size } from '../controls';
import { Selectable } from '../selection';

/** Characters that sound alike may differ by one stroke, so they are set larger than letters. */
const HAS_HAN = /[\u3400-\u9fff]/;

interface Props extends Size {
  /** Undefined in a place that has no suggestion just now. */
  label: string | undefined;
  pictureId: string | null | undefined;
  /** A dashed pill, which the Board uses so that a suggestion is not taken for a tile that stays. */
  pill?: boolean;
  onSelect(): void;
}

/** A suggested word, with its picture where it has one. */
export function Chip({ label, pictureId, pill, onSelect, width, height }: Props): ReactNode {
  const { t } = useTranslation();
  const paint = useTheme().tones[pill ? 'plain' : 'current'];
  const picture = useShownPicture(pictureId);
  const inset = pill ? height / 12 : 3;
  const fontSize = Math.max(16, Math.min(height * 0.35, width / 6.5));
  return (
    <Selectable
      kind={label ? 'chip' : 'gap'}
      testID={label && 'chip'}
      label={label ?? t('keyboard.noSuggestion')}
      onSelect={onSelect}
      style={[
        painted(paint),
        { width, height, paddingHorizontal: inset },
        pill ? styles.pill : { borderRadius: height > 56 ? radius.lg : radius.md },
        !label && styles.empty,
      ]}
    >
      <Face
        width={width - 2 * inset}
        height={height}
        label={label ?? ''}
        color={paint.ink}
        fontSize={HAS_HAN.test(label ?? '') ? fontSize * 1.4 : fontSize}
        art={picture ? size => <Picture id={picture} size={size} /> : undefined}
        artSize={Math.min(height * 0.72, width * 0.29)}
        artPlace="beside"
      />
    </Selectable>
  );
}

const styles = StyleSheet.create({
  pill: { borderStyle: 'dashed', borderRadius: radius.pill },
  empty: { opacity: 0.3 },
});
