import { BORDER, fontWeight, radius, useAppearance, useTextStyle } from '@vireo/design';
import { useLayoutEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { painted, TextBox, useLayout, type Size } from '../controls';
import { useHost, useServiceState } from '../host';
import { MAX_MESSAGE_LENGTH, messageOf, talkOf } from '../message';
import { useLanguage } from '../settings';
import { changeOf, enterOf, isLateEcho, isUndo, scrollOf } from './fieldEvents';
import { fieldType } from './fieldType';
import { ReadingMark } from './ReadingMark';
import { typedOverOf } from './typedOver';
import { typingOf, type Span } from './typing';

/** The field cuts a huge paste to this before laying it out. That is still too long, and is refused. */
const LONGEST_PASTE = MAX_MESSAGE_LENGTH * 5;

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
  const { above, ...fitted } = fieldType(text, size, fontSize);
  const type = [useTextStyle('body'), styles.type, fitted];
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
        {reading !== '' && <ReadingMark {...{ reading, type }} scrolled={scrolled - above} />}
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
          // Text scrolls through padding, but not through a border, so no half line shows.
          { borderTopWidth: BORDER + above },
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
