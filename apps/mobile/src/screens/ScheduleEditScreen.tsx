import type { ReactNode } from 'react';
import { ScheduleForm, WithPlan } from '../schedule';
import type { ScreenProps } from './routeParams';

export default function ScheduleEditScreen({ route }: ScreenProps<'ScheduleEdit'>): ReactNode {
  return <WithPlan>{plan => <ScheduleForm plan={plan} {...route.params} />}</WithPlan>;
}
