import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls';
import { Page, Section } from '../forms';
import { useService } from '../host';
import { CountRow } from './CountRow';
import { LIMITS } from './files';
import { jobsOf } from './jobs';
import type { ImportSummary } from './open-boards';
import { Success } from './Success';

const COUNTED = ['boards', 'buttons', 'pictured', 'links'] as const;

export function ImportReport({ summary }: { summary: ImportSummary }): ReactNode {
  const { t } = useTranslation();
  const { dismiss } = useService(jobsOf);
  return (
    <Page
      title={t('backup.imported')}
      onBack={dismiss}
      footer={<Button grows tone="primary" label={t('common.close')} onSelect={dismiss} />}
    >
      <Success>{t('backup.whereImported', { name: summary.name })}</Success>
      <Section title={t('backup.cameIn')}>
        {COUNTED.map(name => (
          <CountRow key={name} label={t(`backup.counts.${name}`)} count={summary[name]} />
        ))}
      </Section>
      {summary.omissions.length > 0 && (
        <Section title={t('backup.leftOut')}>
          {summary.omissions.map(({ reason, count, examples }) => (
            <CountRow
              key={reason}
              label={t(`backup.omitted.${reason}`, LIMITS)}
              hint={examples.join(' · ') || undefined}
              count={count}
            />
          ))}
        </Section>
      )}
    </Page>
  );
}
