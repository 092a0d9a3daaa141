import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls';
import { FormPage, Section, TextField } from '../forms';
import { useService } from '../host';
import { blankStep, scheduleRules, valuesOf } from './formRules';
import { plannerOf, type Plan } from './planner';
import { StepFields } from './StepFields';
import { useConventions } from './useConventions';
import { WhenFields } from './WhenFields';

/** Edits a schedule with all its steps, or without an id adds one. */
export function ScheduleForm({ plan, scheduleId }: { plan: Plan; scheduleId?: string }): ReactNode {
  const { t } = useTranslation();
  const { put, remove } = useService(plannerOf);
  const conventions = useConventions();
  const stored = plan.schedules.find(schedule => schedule.id === scheduleId);
  const [defaultValues] = useState(() => valuesOf(stored, plan.today, conventions));
  const form = useForm({ resolver: zodResolver(scheduleRules(t, conventions)), defaultValues });
  const { control } = form;
  const steps = useFieldArray({ control, name: 'steps' });
  const [openIndex, setOpenIndex] = useState(stored ? -1 : 0);

  function addStep(): void {
    const index = steps.fields.length;
    setOpenIndex(index);
    steps.append(blankStep(), { focusName: `steps.${index}.label` });
  }

  function deleteStep(index: number): void {
    setOpenIndex(-1);
    steps.remove(index);
  }

  return (
    <FormPage
      title={t(scheduleId ? 'schedule.edit' : 'schedule.add')}
      form={form}
      onSave={put}
      onInvalid={errors =>
        setOpenIndex(steps.fields.findIndex((_, index) => errors.steps?.[index]))
      }
      deletion={
        stored && {
          question: t('schedule.deleteQuestion', { name: stored.name }),
          onDelete: () => remove(stored.id),
        }
      }
    >
      <TextField control={control} name="name" label={t('schedule.name')} />
      <WhenFields control={control} today={plan.today} />
      <Section title={t('schedule.steps')}>
        {steps.fields.map(({ id }, index) => (
          <StepFields
            key={id}
            {...{ control, index }}
            isOpen={index === openIndex}
            onToggle={() => setOpenIndex(index === openIndex ? -1 : index)}
            onDelete={steps.fields.length > 1 ? () => deleteStep(index) : undefined}
          />
        ))}
      </Section>
      <Button icon={Plus} tone="soft" label={t('schedule.addStep')} onSelect={addStep} />
    </FormPage>
  );
}
