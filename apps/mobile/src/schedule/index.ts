export { ScheduleForm } from './ScheduleForm';
export { ScheduleList } from './ScheduleList';
export { Today } from './Today';
export { WithPlan } from './WithPlan';
