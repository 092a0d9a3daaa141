import { BORDER, fontWeight, radius, space, useAppearance } from '@vireo/design';
import { useLayoutEffect, useRef, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, type TextStyle } from 'react-native';
import { TextBox, useLayout, type Size } from '../controls';
import { useHost, useServiceState } from '../host';
import { MAX_MESSAGE_LENGTH, messageOf, talkOf } from '../message';
import { changeOf, enterOf, isLateEcho } from './fieldEvents';
import { typingOf, type Span } from './typing';

/** The field cuts a huge paste to this before laying it out. That is still too long, and is refused. */
const LONGEST_PASTE = MAX_MESSAGE_LENGTH * 5;
const LINE = 1.25;
const LETTER_WIDTH = 0.55;

/** Large type while the message fits, and then smaller, to show more of it. */
function typeFor(length: number, { width, height }: Size, wanted: number): TextStyle {
  const inner = height - 2 * BORDER;
  const linesAt = (size: number): number => Math.max(1, Math.floor((inner - 4) / (size * LINE)));
  const oneLine = (inner - 4) / LINE;
  const large = Math.min(wanted, oneLine);
  const fits = length * LETTER_WIDTH * large <= (width - 2 * space.md) * linesAt(large);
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
    <TextBox
      ref={field}
      testID="message"
      aria-label={t('keyboard.message')}
      placeholder={t('keyboard.hint')}
      multiline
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
      onSubmitEditing={speakOrStop}
      onKeyPress={event => {
        const enter = enterOf(event.nativeEvent);
        if (enter) event.preventDefault();
        if (enter === 'pressed') speakOrStop();
      }}
      style={[
        styles.field,
        size,
        typeFor(text.length, size, fontSize),
        { caretColor: theme.accentText },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    borderRadius: radius.lg,
    fontWeight: fontWeight.medium,
    textAlignVertical: 'top',
    // The field nearly always has the focus, and its caret shows that.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
