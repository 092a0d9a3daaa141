import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls';
import { Callout, Page, Section } from '../forms';
import { useService } from '../host';
import { CountRow } from './CountRow';
import { jobsOf } from './jobs';
import { useLongDate } from './lastBackup';
import { countsOf, type Backup } from './snapshot';

/** A page and not a dialog, so that the PIN gate covers it if the caregiver walks away. */
export function RestoreQuestion({ backup }: { backup: Backup }): ReactNode {
  const { t } = useTranslation();
  const { restore, dismiss } = useService(jobsOf);
  const longDate = useLongDate();
  const footer = (
    <>
      <Button grows label={t('common.cancel')} onSelect={dismiss} />
      <Button grows tone="danger" label={t('backup.restore')} onSelect={() => restore(backup)} />
    </>
  );
  return (
    <Page title={t('backup.restoreQuestion')} onBack={dismiss} footer={footer}>
      <Callout warning>{t('backup.restoreWarning')}</Callout>
      <Section title={t('backup.madeOn', { date: longDate(backup.madeAt) })}>
        {countsOf(backup).map(([name, count]) => (
          <CountRow key={name} label={t(`backup.counts.${name}`)} count={count} />
        ))}
      </Section>
      <Callout>{t('backup.restoreKeeps')}</Callout>
    </Page>
  );
}
