import { space, Text } from '@vireo/design';
import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../controls';
import { Callout, ChoiceRow, Section } from '../forms';
import { weekdaysIn } from './calendar';
import { DatePicker } from './DatePicker';
import type { ScheduleControl } from './formRules';
import { useConventions } from './useConventions';

function Weekdays({ control }: { control: ScheduleControl }): ReactNode {
  const { t } = useTranslation();
  const conventions = useConventions();
  const { value, onChange } = useController({ control, name: 'repeatDays' }).field;
  return (
    <>
      <View style={styles.days}>
        {weekdaysIn(conventions).map(day => {
          const checked = value.includes(day.weekday);
          const others = value.filter(weekday => weekday !== day.weekday);
          return (
            <Button
              key={day.weekday}
              role="checkbox"
              checked={checked}
              tone={checked ? 'current' : 'plain'}
              icon={checked ? SquareCheckBig : Square}
              label={day.toLocaleString({ weekday: 'short' })}
              accessibleName={day.toLocaleString({ weekday: 'long' })}
              style={styles.day}
              onSelect={() => onChange(checked ? others : [...others, day.weekday].sort())}
            />
          );
        })}
      </View>
      {value.length === 0 && <Callout warning>{t('schedule.noDays')}</Callout>}
    </>
  );
}

export function WhenFields({
  control,
  today,
}: {
  control: ScheduleControl;
  today: string;
}): ReactNode {
  const { t } = useTranslation();
  const isDated = useController({ control, name: 'isDated' }).field;
  const date = useController({ control, name: 'date' }).field;
  return (
    <>
      <Section title={t('schedule.when')} choiceOf={t('schedule.when')}>
        <ChoiceRow
          label={t('schedule.weekly')}
          chosen={!isDated.value}
          onSelect={() => isDated.onChange(false)}
        />
        <ChoiceRow
          label={t('schedule.dated')}
          chosen={isDated.value}
          onSelect={() => isDated.onChange(true)}
        />
      </Section>
      {isDated.value ? (
        <DatePicker value={date.value} today={today} onChange={date.onChange} />
      ) : (
        <Weekdays control={control} />
      )}
      <Text variant="caption">{t('schedule.together')}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  day: { minWidth: 83, paddingHorizontal: space.xs },
});
