import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../controls';
import { LongList, PictureCard } from '../forms';
import { weekdaysIn } from './calendar';
import type { Schedule } from './day';
import { useConventions } from './useConventions';

interface Props {
  schedules: readonly Schedule[];
  onEdit(scheduleId: string): void;
}

export function ScheduleList({ schedules, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const conventions = useConventions();
  const { locale } = conventions;
  const weekdays = weekdaysIn(conventions);

  function whenOf({ date, repeatDays }: Schedule): string {
    if (date !== null)
      return DateTime.fromISO(date, { locale }).toLocaleString(DateTime.DATE_MED_WITH_WEEKDAY);
    if (repeatDays.length === 7) return t('schedule.everyDay');
    return weekdays
      .filter(day => repeatDays.includes(day.weekday))
      .map(day => day.toLocaleString({ weekday: 'short' }))
      .join(' ');
  }

  if (schedules.length === 0)
    return (
      <EmptyState
        icon={CalendarPlus}
        title={t('schedule.none')}
        advice={t('schedule.noneAdvice')}
      />
    );

  return (
    <LongList
      data={schedules}
      renderItem={({ item: schedule }) => (
        <PictureCard
          label={schedule.name}
          hint={t('schedule.summary', { when: whenOf(schedule), count: schedule.steps.length })}
          pictureId={schedule.steps.find(step => step.pictureId)?.pictureId ?? 'schedule'}
          onSelect={() => onEdit(schedule.id)}
        />
      )}
    />
  );
}
