import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { useServiceState } from '../host';
import { useLanguage } from '../settings';
import { defineStoredState } from '../storage';

export const lastBackupOf = defineStoredState(
  'backup',
  z.object({ madeAt: z.catch(z.nullable(z.number()), null) })
);

export function useLongDate(): (time: number) => string {
  const { code } = useLanguage();
  return time =>
    new Date(time).toLocaleDateString(code, { day: 'numeric', month: 'long', year: 'numeric' });
}

/** A line that says when this device last made a backup. */
export function useLastBackup(): string {
  const { t } = useTranslation();
  const longDate = useLongDate();
  const madeAt = useServiceState(lastBackupOf, record => record.madeAt);
  return madeAt === null ? t('backup.never') : t('backup.last', { date: longDate(madeAt) });
}
