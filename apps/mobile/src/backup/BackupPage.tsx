import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, Page } from '../forms';
import { useService, useServiceState } from '../host';
import { Choices, type ChoicesProps } from './Choices';
import { LIMITS } from './files';
import { ImportReport } from './ImportReport';
import { jobsOf } from './jobs';
import { ProgressBar } from './ProgressBar';
import { RestoreQuestion } from './RestoreQuestion';
import { SavedQuestion } from './SavedQuestion';
import { Success } from './Success';

export function BackupPage({ onBack, ...choices }: ChoicesProps & { onBack(): void }): ReactNode {
  const { t } = useTranslation();
  const { dismiss } = useService(jobsOf);
  const stage = useServiceState(jobsOf, state => state);
  useEffect(() => dismiss, [dismiss]);

  if (stage.is === 'asking') return <RestoreQuestion backup={stage.backup} />;
  if (stage.is === 'unconfirmed') return <SavedQuestion file={stage.file} />;
  if (stage.is === 'imported') return <ImportReport summary={stage.summary} />;
  return (
    // Each stage starts at the top, where its message is.
    <Page key={stage.is} title={t('backup.title')} onBack={onBack}>
      {stage.is === 'refused' && (
        <Callout warning>{t(`backup.refused.${stage.cause}`, LIMITS)}</Callout>
      )}
      {stage.is === 'saved' && (
        <Success>{t(`backup.saved.${stage.file.what}`, { name: stage.file.name })}</Success>
      )}
      {stage.is === 'saved' && stage.file.missingPictures > 0 && (
        <Callout warning>
          {t('backup.missingPictures', { count: stage.file.missingPictures })}
        </Callout>
      )}
      {stage.is === 'working' ? (
        <ProgressBar job={stage.job} done={stage.done} />
      ) : (
        <Choices {...choices} />
      )}
    </Page>
  );
}
