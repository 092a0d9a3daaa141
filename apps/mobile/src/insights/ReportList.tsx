import { space, Text } from '@vireo/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LongList } from '../forms';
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

/** Only a few rows show under the first chart. */
const FIRST_ROWS = { initialDrawBatchSize: 5 };

/** The report as one list, so that only the rows and charts in view are drawn. */
export function ReportList({
  report: { days, topTiles },
  formats,
  header,
  footer,
}: Props): ReactNode {
  const { t } = useTranslation();
  const most = Math.max(...topTiles.map(({ uses }) => uses));
  const opening = (
    <View style={styles.group}>
      {header}
      <WordsADay days={days} formats={formats} />
      <Text variant="heading" role="heading" aria-level={2}>
        {t('insights.topTiles')}
      </Text>
      {topTiles.length === 0 && <Text variant="caption">{t('insights.noTiles')}</Text>}
    </View>
  );
  const tiles = topTiles.map(entry => ({
    id: entry.tile.id,
    view: <TileBar {...entry} most={most} figure={formats.number.format(entry.uses)} />,
  }));
  const closing = (
    <View style={styles.group}>
      <GameProgress days={days} formats={formats} />
      {footer}
    </View>
  );

  return (
    <LongList
      data={[{ id: 'opening', view: opening }, ...tiles, { id: 'closing', view: closing }]}
      overrideProps={FIRST_ROWS}
      renderItem={({ item }) => <View style={styles.row}>{item.view}</View>}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: space.lg },
  row: { paddingBottom: space.lg },
});
