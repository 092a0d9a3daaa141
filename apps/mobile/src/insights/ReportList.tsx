import { space, Text } from '@vireo/design';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../controls';
import type { Formats } from './formats';
import { GameProgress } from './GameProgress';
import type { Report } from './report';
import { TileBar } from './TileBar';
import { WordsADay } from './WordsADay';

interface Props {
  report: Report;
  formats: Formats;
  header: ReactNode;
  footer: ReactNode;
}

/** The least that the title and the first chart take, and that each tile does. */
const ABOVE_TILES = 540;
const ROW_HEIGHT = 60;

/** The report. What lies below the screen is drawn once someone scrolls. */
export function ReportList({
  report: { days, topTiles },
  formats,
  header,
  footer,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [hasScrolled, setScrolled] = useState(false);
  const rowsInView = Math.max(1, Math.ceil((useLayout().height - ABOVE_TILES) / ROW_HEIGHT));
  const drawn = hasScrolled ? topTiles : topTiles.slice(0, rowsInView);
  const most = Math.max(...topTiles.map(({ uses }) => uses));

  return (
    <ScrollView contentContainerStyle={styles.column} onScroll={() => setScrolled(true)}>
      {header}
      <WordsADay days={days} formats={formats} />
      <Text variant="heading" role="heading" aria-level={2}>
        {t('insights.topTiles')}
      </Text>
      {topTiles.length === 0 && <Text variant="caption">{t('insights.noTiles')}</Text>}
      {drawn.map(entry => (
        <TileBar
          key={entry.tile.id}
          {...entry}
          most={most}
          figure={formats.number.format(entry.uses)}
        />
      ))}
      {drawn.length < topTiles.length ? (
        <View style={styles.undrawn} />
      ) : (
        <>
          <GameProgress days={days} formats={formats} />
          {footer}
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.lg, paddingBottom: space.xl },
  undrawn: { height: 1000 },
});
