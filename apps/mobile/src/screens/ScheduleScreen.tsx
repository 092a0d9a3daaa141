import type { ReactNode } from 'react';
import { Stage } from '../controls';
import { Today, WithPlan } from '../schedule';

export default function ScheduleScreen(): ReactNode {
  return (
    <Stage>
      <WithPlan>{plan => <Today plan={plan} />}</WithPlan>
    </Stage>
  );
}
