import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHost, useServiceState } from '../host';
import { noticesOf } from '../notices';
import { DigitsPage } from './DigitsPage';
import { pinOf, pinRecordOf, RECOVERY_CODE_LENGTH } from './pin';

const DIGITS = ['two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'] as const;
const FIRST_DIGIT = 2;
const TASK_LENGTH = 4;

const exactly = (length: number): { min: number; max: number } => ({ min: length, max: length });

export function Recovery({ onCancel }: { onCancel(): void }): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const pin = pinOf(host);
  const hasOwnerCheck = useServiceState(pinRecordOf, record => record.ownerEnrolment !== null);
  const newTask = (): (typeof DIGITS)[number][] =>
    Array.from(host.randomBytes(TASK_LENGTH), byte => DIGITS[byte % DIGITS.length] ?? 'two');
  const [task, setTask] = useState(newTask);
  const [error, setError] = useState('');

  const page = {
    title: t('pin.forgot'),
    otherWay: { label: t('common.cancel'), onSelect: onCancel },
  };
  const announce = (): void => noticesOf(host).show('pin.recovered');

  if (!hasOwnerCheck) {
    return (
      <DigitsPage
        {...page}
        prompt={t('pin.enterCode')}
        length={exactly(RECOVERY_CODE_LENGTH)}
        onSubmit={code => pin.recoverByCode(code) && announce()}
      />
    );
  }

  // A child's own face may unlock the device, so a task that needs reading comes first.
  async function submit(digits: string): Promise<void> {
    setTask(newTask());
    const answer = task.map(name => DIGITS.indexOf(name) + FIRST_DIGIT).reverse();
    if (digits !== answer.join('')) return setError(t('pin.taskWrong'));
    if (await pin.recoverAsOwner(t('pin.ownerReason'), t('common.cancel'))) announce();
    else setError(t('pin.notOwner'));
  }

  const numbers = task.map(digit => t(`pin.digits.${digit}`)).join(' · ');
  return (
    <DigitsPage
      {...page}
      prompt={t('pin.task', { numbers })}
      length={exactly(TASK_LENGTH)}
      error={error}
      onSubmit={digits => void submit(digits)}
    />
  );
}
