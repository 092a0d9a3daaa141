import { MIN_TARGET, radius, space, Text, useTheme, type Tone } from '@vireo/design';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Face, IconButton, painted, useLayout } from '../controls';
import { Selectable } from '../selection';
import { weekdaysIn, weeksOfMonth } from './calendar';
import { isoDate } from './day';
import { useConventions } from './useConventions';

interface Props {
  value: string;
  today: string;
  onChange(date: string): void;
}

/** A month's calendar, so that nobody has to know a date's format. */
export function DatePicker({ value, today, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const conventions = useConventions();
  const { locale } = conventions;
  // The grid is Gregorian, so its labels must be too, also where the locale's own calendar is not.
  const chosen = DateTime.fromISO(value, { locale, outputCalendar: 'gregory' });
  const [month, setMonth] = useState(chosen);
  const cell = { width: useLayout().device === 'tablet' ? 64 : MIN_TARGET, height: MIN_TARGET };

  function toneOf(date: string): Tone {
    if (date === value) return 'primary';
    return date === today ? 'current' : 'bare';
  }

  function dayCell(day: DateTime): ReactNode {
    const date = isoDate(day);
    if (day.month !== month.month) return <View key={date} style={cell} />;
    const paint = theme.tones[toneOf(date)];
    return (
      <Selectable
        key={date}
        role="radio"
        checked={date === value}
        label={day.toLocaleString(DateTime.DATE_HUGE)}
        style={[styles.day, cell, painted(paint)]}
        onSelect={() => onChange(date)}
      >
        <Face
          {...cell}
          label={day.day.toLocaleString(locale)}
          color={paint.ink}
          fontSize={16}
          artSize={0}
          artPlace="above"
        />
      </Selectable>
    );
  }

  return (
    <View style={[styles.calendar, { width: 7 * cell.width }]}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          directional
          tone="bare"
          label={t('schedule.previousMonth')}
          onSelect={() => setMonth(month.minus({ months: 1 }))}
        />
        <Text variant="label" centred aria-live="polite" style={styles.month}>
          {month.toLocaleString({ month: 'long', year: 'numeric' })}
        </Text>
        <IconButton
          icon={ChevronRight}
          directional
          tone="bare"
          label={t('schedule.nextMonth')}
          onSelect={() => setMonth(month.plus({ months: 1 }))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weekdaysIn(conventions).map(day => (
          <Text key={day.weekday} variant="caption" centred style={{ width: cell.width }}>
            {day.toLocaleString({ weekday: 'narrow' })}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={t('schedule.dated')}>
        {weeksOfMonth(month, conventions).map((week, index) => (
          <View key={index} style={styles.row}>
            {week.map(dayCell)}
          </View>
        ))}
      </View>
      <Text centred>{chosen.toLocaleString(DateTime.DATE_HUGE)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center', gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  day: { borderRadius: radius.md },
});
