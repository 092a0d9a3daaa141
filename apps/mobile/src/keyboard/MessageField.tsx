import { BORDER, fontWeight, radius, space, useAppearance, useTextStyle } from '@vireo/design';
import { useLayoutEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput, type TextStyle } from 'react-native';
import { painted, TextBox, useLayout, type Size } from '../controls';
import { useHost, useServiceState } from '../host';
import { MAX_MESSAGE_LENGTH, messageOf, talkOf } from '../message';
import { useLanguage } from '../settings';
import { changeOf, enterOf, isLateEcho, isUndo, scrollOf } from './fieldEvents';
import { ReadingMark } from './ReadingMark';
import { typedOverOf } from './typedOver';
import { typingOf, type Span } from './typing';

/** The field cuts a huge paste to this before laying it out. That is still too long, and is refused. */
const LONGEST_PASTE = MAX_MESSAGE_LENGTH * 5;
const LINE = 1.25;
/** In ems. Chinese, Japanese and Korean characters take a whole one. */
const LETTER_WIDTH = 0.55;

/** Large type while the message fits, and then smaller, to show more of it. */
function typeFor(text: string, { width, height }: Size, wanted: number): TextStyle {
  const inner = height - 2 * BORDER;
  const linesAt = (size: number): number => Math.max(1, Math.floor((inner - 4) / (size * LINE)));
  const oneLine = (inner - 4) / LINE;
  const large = Math.min(wanted, oneLine);
  const letterWidth = large * (/[\u2e80-\ud7a3]/.test(text) ? 1 : LETTER_WIDTH);
  const perLine = (width - 2 * space.md) / letterWidth;
  const lines = text.split('\n').map(line => Math.max(1, Math.ceil(line.length / perLine)));
  const fits = lines.reduce((sum, count) => sum + count) <= linesAt(large);
  const fontSize = fits ? large : Math.max(17, Math.floor(Math.min(large * 0.72, oneLine / 2)));
  const spare = inner - linesAt(fontSize) * fontSize * LINE;
  const paddingVertical = linesAt(fontSize) > 2 ? space.sm : spare / 2;
  return { fontSize, lineHeight: fontSize * LINE, paddingVertical };
}

interface Props extends Size {
  field: RefObject<TextInput | null>;
  usesSystemKeys: boolean;
}

/** The message as text with a caret. It takes a hardware keyboard and pastes whichever keys show. */
export function MessageField({ field, usesSystemKeys, ...size }: Props): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const { theme, textScale } = useAppearance();
  const { takeChange, takeSelection } = typingOf(host);
  const { speakOrStop } = talkOf(host);
  const text = useServiceState(messageOf, state => state.draft.text);
  const placement = useServiceState(typingOf, state => state.placement);
  const fontSize = (useLayout().device === 'tablet' ? 34 : 24) * textScale;
  const type = [useTextStyle('body'), styles.type, typeFor(text, size, fontSize)];
  const reading = useServiceState(typingOf, state => state.reading);
  const { direction } = useLanguage();
  const [scrolled, setScrolled] = useState(0);
  const placedAt = useRef(-Infinity);

  useLayoutEffect(() => {
    if (placement) placedAt.current = host.clock.elapsed();
    host.revealCaret?.(field.current);
  }, [host, field, placement, text, size.width, size.height]);

  function followSelection(event: { selection: Span }): void {
    const sincePlaced = placement ? host.clock.elapsed() - placedAt.current : Infinity;
    if (!isLateEcho(event, sincePlaced)) takeSelection(event.selection);
  }

  return (
    <View style={size}>
      <View style={[StyleSheet.absoluteFill, painted(theme.tones.plain), styles.ground]}>
        {reading !== '' && <ReadingMark {...{ reading, type, scrolled }} />}
      </View>
      <TextBox
        ref={field}
        testID="message"
        aria-label={t('keyboard.message')}
        placeholder={t('keyboard.hint')}
        multiline
        dir={direction}
        value={text}
        selection={placement}
        maxLength={LONGEST_PASTE}
        inputMode={usesSystemKeys ? 'text' : 'none'}
        autoCorrect={false}
        autoCapitalize="sentences"
        disableFullscreenUI
        submitBehavior="submit"
        cursorColor={theme.accentText}
        onChange={event => takeChange(changeOf(event.nativeEvent, usesSystemKeys))}
        onSelectionChange={event => followSelection(event.nativeEvent)}
        onScroll={event => setScrolled(scrollOf(event.nativeEvent))}
        onSubmitEditing={speakOrStop}
        onKeyPress={event => {
          const enter = enterOf(event.nativeEvent);
          if (enter) event.preventDefault();
          if (enter === 'pressed') speakOrStop();
          if (isUndo(event.nativeEvent) && typedOverOf(host).undo()) event.preventDefault();
        }}
        style={[
          styles.field,
          size,
          type,
          { caretColor: theme.accentText, writingDirection: direction },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { borderRadius: radius.lg, overflow: 'hidden' },
  type: { fontWeight: fontWeight.medium },
  field: {
    position: 'relative',
    borderRadius: radius.lg,
    borderColor: 'transparent',
    backgroundColor: 'transparent',
    textAlignVertical: 'top',
    // The field nearly always has the focus, and its caret shows that.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
