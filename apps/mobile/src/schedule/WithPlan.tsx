import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { EmptyState, Loading } from '../controls';
import { useService, useServiceState } from '../host';
import { storageOf } from '../storage';
import { plannerOf, type Plan } from './planner';

/** Gives its children the plan once it is read, and a new one at midnight or on return to the app. */
export function WithPlan({ children }: { children(plan: Plan): ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { catchUp, followTheDay } = useService(plannerOf);
  const plan = useServiceState(plannerOf, state => state.plan);
  const usable = useServiceState(storageOf, state => state.usable);

  useEffect(() => followTheDay(), [followTheDay]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void catchUp());
    return () => subscription.remove();
  }, [catchUp]);

  if (!plan) return <Loading />;
  if (usable || plan.schedules.length > 0) return children(plan);
  return (
    <EmptyState
      icon={CalendarX}
      title={t('schedule.unreadable')}
      advice={t('schedule.unreadableAdvice')}
    />
  );
}
