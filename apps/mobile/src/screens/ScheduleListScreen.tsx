import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls';
import { Page } from '../forms';
import { ScheduleList, WithPlan } from '../schedule';
import type { ScreenProps } from './routeParams';

export default function ScheduleListScreen({ navigation }: ScreenProps<'ScheduleList'>): ReactNode {
  const { t } = useTranslation();
  const edit = (scheduleId?: string): void => navigation.navigate('ScheduleEdit', { scheduleId });
  return (
    <Page
      title={t('schedule.editorTitle')}
      onBack={navigation.goBack}
      scrolls={false}
      footer={
        <Button
          grows
          tone="primary"
          icon={Plus}
          label={t('schedule.add')}
          onSelect={() => edit()}
        />
      }
    >
      <WithPlan>{plan => <ScheduleList schedules={plan.schedules} onEdit={edit} />}</WithPlan>
    </Page>
  );
}
