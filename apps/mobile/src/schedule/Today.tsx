import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { useAppearance } from '@vireo/design';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionButton,
  directed,
  EmptyState,
  SentenceTile,
  TilePages,
  useLayout,
  type Size,
} from '../controls';
import { useService } from '../host';
import { speechOf } from '../speech';
import { formatTime } from './clockTime';
import { stepsOn, type Step } from './day';
import { plannerOf, type Plan } from './planner';
import { useConventions } from './useConventions';

const TONES = { done: 'quiet', current: 'primary', later: 'plain' } as const;

type Progress = keyof typeof TONES;

function StepRow({
  step,
  progress,
  width,
  height,
}: Size & { step: Step; progress: Progress }): ReactNode {
  const { label, pictureId } = step;
  const { t } = useTranslation();
  const { gap } = useLayout();
  const { direction } = useAppearance();
  const { say } = useService(speechOf);
  const { toggleDone } = useService(plannerOf);
  const time = formatTime(step.time, useConventions());
  const [isCurrent, isDone] = [progress === 'current', progress === 'done'];
  const toggleWidth = Math.min(height * 1.25, width / 4.5);

  return (
    <View {...directed(direction, { flexDirection: 'row', gap })}>
      <SentenceTile
        {...{ label, pictureId, height }}
        testID="step"
        width={width - toggleWidth - gap}
        accessibleName={t('schedule.stepAt', { label, time })}
        caption={isCurrent ? t('schedule.now', { time }) : time}
        current={isCurrent}
        tone={TONES[progress]}
        onSelect={() => say(label, 'phrase')}
      />
      <ActionButton
        width={toggleWidth}
        height={height}
        role="checkbox"
        checked={isDone}
        tone={isDone ? 'soft' : 'plain'}
        icon={isDone ? SquareCheckBig : Square}
        iconSize={height / 2.6}
        fontSize={15}
        label={t('schedule.done')}
        accessibleName={t('schedule.doneNamed', { label })}
        onSelect={() => void toggleDone(step.id)}
      />
    </View>
  );
}

/** Today's steps in one column. It opens on the page of the first that is unfinished. */
export function Today({ plan: { schedules, today, doneIds } }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const { device, width, height } = useLayout();
  const { locale } = useConventions();
  const steps = stepsOn(today, schedules);
  const currentIndex = steps.findIndex(step => !doneIds.includes(step.id));
  const date = DateTime.fromISO(today, { locale }).toLocaleString({
    weekday: 'long',
    month: 'long',
    day: 'numeric',
  });

  function progressOf(step: Step): Progress {
    if (doneIds.includes(step.id)) return 'done';
    return step === steps[currentIndex] ? 'current' : 'later';
  }

  return (
    <TilePages
      key={today}
      {...{ width, height }}
      title={steps.length > 0 && currentIndex < 0 ? t('schedule.allDone') : date}
      items={steps}
      startAt={Math.max(0, currentIndex)}
      pointTo={currentIndex < 0 ? undefined : currentIndex}
      minTile={{ width, height: device === 'tablet' ? 110 : 78 }}
      empty={
        <EmptyState
          icon={CalendarDays}
          title={t('schedule.nothingToday')}
          advice={t('schedule.nothingTodayAdvice')}
        />
      }
      renderTile={(step, size) => <StepRow {...size} step={step} progress={progressOf(step)} />}
    />
  );
}
