import { FittedText, fitText, space, textWidth, useAppearance } from '@vireo/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../controls';
import type { Formats } from './formats';
import type { DayReport } from './report';

export interface DaysProps {
  days: readonly DayReport[];
  formats: Formats;
}

interface Props extends DaysProps {
  /** The chart in words. */
  description: string;
  height: number;
  /** A day's bar as a share of the height, or null for no bar. */
  shareOf(day: DayReport): number | null;
  /** The labels of evenly spaced lines, from the top down to the base. */
  scale: string[];
}

const WEEK = 7;
/** What the page and the card take from the screen's width. */
const MARGINS = 4 * space.lg;

/** A bar for each day, over the weekdays' names or a few dates. */
export function DayChart({ days, formats, description, height, shareOf, scale }: Props): ReactNode {
  const { theme, textScale } = useAppearance();
  const maxSize = 12 * Math.min(textScale, 1.4);
  const scaleWidth = Math.ceil(Math.max(...scale.map(textWidth)) * maxSize) + space.sm;

  const isWeek = days.length <= WEEK;
  const labels = isWeek
    ? days.map(day => formats.weekday.format(day.startsAt))
    : days
        .filter((_, index) => [0, days.length >> 1, days.length - 1].includes(index))
        .map(day => formats.shortDate.format(day.startsAt));
  const width = (useLayout().width - MARGINS - scaleWidth) / labels.length;
  const box = { width, height: maxSize * 1.3, minSize: 8, maxSize };
  const fontSize = Math.min(...labels.map(label => fitText(label, box).fontSize));
  const small = (text: string): ReactNode => (
    <FittedText fit={{ fontSize, lines: 1 }} weight="medium" color={theme.mutedText}>
      {text}
    </FittedText>
  );

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={{ height }}>
        <View style={[StyleSheet.absoluteFill, styles.scale]}>
          {scale.map(label => (
            <View key={label} style={styles.level}>
              <View style={[styles.figure, { width: scaleWidth }]}>{small(label)}</View>
              <View style={[styles.line, { backgroundColor: theme.divider }]} />
            </View>
          ))}
        </View>
        <View style={[styles.bars, { marginStart: scaleWidth }]}>
          {days.map(day => {
            const share = shareOf(day);
            return (
              <View
                key={day.date}
                style={[
                  styles.bar,
                  { width: `${64 / days.length}%` },
                  share !== null && {
                    height: Math.max(2, share * height),
                    backgroundColor: theme.tones.primary.fill,
                  },
                ]}
              />
            );
          })}
        </View>
      </View>
      <View style={[styles.labels, { marginStart: scaleWidth }]}>
        {labels.map(label => (
          <View key={label} style={isWeek && styles.weekday}>
            {small(label)}
          </View>
        ))}
      </View>
    </View>
  );
}

const LEVEL_HEIGHT = 22;

const styles = StyleSheet.create({
  chart: { gap: space.sm, paddingTop: space.sm },
  scale: { justifyContent: 'space-between', marginVertical: -LEVEL_HEIGHT / 2 },
  level: { height: LEVEL_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  figure: { alignItems: 'flex-end', paddingEnd: space.xs },
  line: { flex: 1, height: 1 },
  bars: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-around' },
  bar: { borderTopStartRadius: 4, borderTopEndRadius: 4 },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  weekday: { flex: 1 },
});
