import { fitText, fontFamily, fontWeight, LINE_HEIGHT, space, Text, useTheme } from '@vireo/design';
import FlipVertical from 'lucide-react-native/icons/flip-vertical-2';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  Cover,
  PageTurner,
  pageTurnerWidth,
  Row,
  share,
  Stage,
  useLayout,
} from '../controls';
import { useService, useServiceState } from '../host';
import { passagesOf } from './passages';
import { speechOf } from './speech';

const MIN_SIZE = 20;

function ShownText({ text, unheard }: { text: string; unheard: boolean }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const speech = useService(speechOf);
  const layout = useLayout();
  const [flipped, setFlipped] = useState(false);
  const [wantedPage, setPage] = useState(0);
  const [height, setHeight] = useState(layout.height / 2);

  const width = layout.width - 2 * space.md;
  const pages = passagesOf(
    text.replace(/\s+/g, ' '),
    Math.max(20, Math.floor((width * height) / (MIN_SIZE * MIN_SIZE * 1.5)))
  );
  const page = Math.min(wantedPage, pages.length - 1);
  const { fontSize } = fitText(pages[page] ?? '', {
    width,
    height,
    minSize: MIN_SIZE,
    maxSize: 160,
  });
  const buttonsWidth = layout.width - (pages.length > 1 ? pageTurnerWidth(layout) + layout.gap : 0);
  const button = {
    width: share(buttonsWidth, 2, layout.gap),
    height: layout.rowHeight,
    fontSize: 17,
    iconPlace: 'beside',
  } as const;

  return (
    <View
      role="dialog"
      aria-label={t('speech.shown')}
      style={[styles.fill, { backgroundColor: theme.surface }]}
    >
      <Stage>
        <View
          style={[styles.sign, flipped && styles.flipped]}
          onLayout={event => setHeight(event.nativeEvent.layout.height)}
        >
          <Text
            role="alert"
            centred
            style={[styles.text, { fontSize, lineHeight: fontSize * LINE_HEIGHT }]}
          >
            {pages[page]}
          </Text>
        </View>
        {unheard && (
          <Text variant="caption" centred>
            {t('speech.unheard')}
          </Text>
        )}
        <Row>
          <ActionButton
            {...button}
            icon={FlipVertical}
            label={t('speech.flip')}
            onSelect={() => setFlipped(!flipped)}
          />
          {pages.length > 1 && <PageTurner page={page} pageCount={pages.length} onTurn={setPage} />}
          <ActionButton
            {...button}
            icon={X}
            tone="primary"
            label={t('common.close')}
            onSelect={() => speech.show(null)}
          />
        </Row>
      </Stage>
    </View>
  );
}

/** Fills the screen with a message that the user shows, or that could not be spoken. */
export function ShownTextLayer({ children }: { children: ReactNode }): ReactNode {
  const { show } = useService(speechOf);
  const shown = useServiceState(speechOf, state => state.shown);
  return (
    <Cover by={shown && <ShownText key={shown.text} {...shown} />} onBack={() => show(null)}>
      {children}
    </Cover>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sign: { flex: 1, justifyContent: 'center', overflow: 'hidden', paddingHorizontal: space.md },
  flipped: { transform: [{ rotate: '180deg' }] },
  text: { fontFamily, fontWeight: fontWeight.bold },
});
