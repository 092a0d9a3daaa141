import {
  BORDER,
  FittedText,
  fitText,
  fontWeight,
  LINE_HEIGHT,
  radius,
  space,
  Text,
  useAppearance,
} from '@vireo/design';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PageTurner, pageTurnerWidth, painted, Row, useLayout, type Size } from '../controls';
import { textPages } from './textPages';

/** Large text grows only until a page holds this few lines. */
const FEWEST_LINES = 4;

/** What a helper needs to know, in pages if it is long. */
export function InfoCard({ text, width, height }: Size & { text: string }): ReactNode {
  const { t } = useTranslation();
  const { theme, textScale } = useAppearance();
  const layout = useLayout();
  const { device, gap, rowHeight } = layout;
  const [wanted, setPage] = useState(0);

  const margin = Math.max(2 * gap, space.sm);
  const inner = width - 2 * (margin + BORDER);
  const textHeight = height - 2 * (gap + BORDER) - rowHeight - gap;
  const fontSize = Math.floor(
    Math.min((device === 'tablet' ? 22 : 16) * textScale, textHeight / (FEWEST_LINES * LINE_HEIGHT))
  );
  const pages = useMemo(
    () => textPages(text, { width: inner, height: textHeight }, fontSize),
    [text, inner, textHeight, fontSize]
  );
  const page = Math.min(wanted, pages.length - 1);

  const title = t('emergency.card');
  const titleBox = {
    width: inner - (pages.length > 1 ? pageTurnerWidth(layout) + gap : 0),
    height: rowHeight,
  };
  const titleFit = fitText(title, { ...titleBox, minSize: 11, maxSize: fontSize + 3 });

  return (
    <View
      role="group"
      aria-label={title}
      style={[
        styles.card,
        painted(theme.tones.plain),
        { width, height, gap, paddingVertical: gap, paddingHorizontal: margin },
      ]}
    >
      <Row>
        <View style={[styles.title, titleBox]}>
          <FittedText fit={titleFit} color={theme.errorText}>
            {title}
          </FittedText>
        </View>
        {pages.length > 1 && <PageTurner page={page} pageCount={pages.length} onTurn={setPage} />}
      </Row>
      <Text
        testID="info-card"
        aria-live="polite"
        style={[styles.text, { fontSize, lineHeight: fontSize * LINE_HEIGHT }]}
      >
        {pages[page]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg },
  title: { justifyContent: 'center', alignItems: 'flex-start' },
  text: { fontWeight: fontWeight.medium },
});
