import {
  BORDER,
  FittedText,
  fitText,
  LINE_HEIGHT,
  radius,
  space,
  Text,
  useAppearance,
} from '@vireo/design';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { painted, Picture, useShownPicture, type Size } from '../controls';
import { useServiceState } from '../host';
import { messageOf } from './message';
import { piecesOf } from './pieces';

/** More than the widest screen shows. Older words have slid out of view and are not drawn. */
const MOST_DRAWN = 60;

interface WordProps {
  text: string;
  pictureId: string | null | undefined;
  height: number;
}

const StripWord = memo(function StripWord({ text, pictureId, height }: WordProps): ReactNode {
  const { theme, textScale } = useAppearance();
  const picture = useShownPicture(pictureId);
  const usual = picture ? Math.max(12, height / 4.8) : Math.max(18, height / 3.4);
  const fontSize = Math.round(Math.min(usual * textScale, height * (picture ? 0.36 : 0.6)));
  return (
    <View testID="message-word" style={styles.word}>
      {picture !== null && (
        <Picture id={picture} size={Math.floor(height - fontSize * LINE_HEIGHT)} />
      )}
      <FittedText fit={{ fontSize, lines: 1 }} color={theme.text}>
        {text}
      </FittedText>
    </View>
  );
});

function Hint({ width, height }: Size): ReactNode {
  const { t } = useTranslation();
  const { theme, textScale } = useAppearance();
  const text = t('message.hint');
  const { fontSize, lines } = fitText(text, {
    width: width - 2 * BORDER - space.lg - space.sm,
    height: height - 2 * BORDER,
    minSize: 11,
    maxSize: 16 * textScale,
  });
  return (
    <Text
      aria-hidden
      numberOfLines={lines}
      color={theme.mutedText}
      style={[styles.hint, { fontSize, lineHeight: fontSize * LINE_HEIGHT }]}
    >
      {text}
    </Text>
  );
}

/** The message as words with their pictures. The newest stays in view. */
export function Strip({ width, height }: Size): ReactNode {
  const { t } = useTranslation();
  const { theme } = useAppearance();
  const draft = useServiceState(messageOf, state => state.draft);
  const text = draft.text.trim();
  return (
    <View style={[styles.box, painted(theme.tones.plain), { width, height }]}>
      {!text && <Hint {...{ width, height }} />}
      <View
        testID="message"
        accessible
        role="group"
        aria-label={t('message.name', { text })}
        style={styles.window}
      >
        <View style={styles.words}>
          {piecesOf(draft)
            .slice(-MOST_DRAWN)
            .map(piece => (
              <StripWord
                key={piece.start}
                text={piece.text}
                pictureId={piece.mark?.pictureId}
                height={height - 2 * BORDER - height / 12}
              />
            ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radius.lg, justifyContent: 'center', overflow: 'hidden' },
  hint: { position: 'absolute', start: space.lg, end: space.sm, paddingVertical: space.xs },
  // Packed at the end, so that a row too long for the window overflows at its start.
  window: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  words: { flexGrow: 1, flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md },
  word: { alignItems: 'center', justifyContent: 'center' },
});
