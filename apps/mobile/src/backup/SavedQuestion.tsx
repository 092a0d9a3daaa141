import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls';
import { Callout, Page } from '../forms';
import { useService } from '../host';
import { jobsOf, type SavedFile } from './jobs';

/** Where the device cannot tell, a file counts as saved only once the caregiver has seen it. */
export function SavedQuestion({ file }: { file: SavedFile }): ReactNode {
  const { t } = useTranslation();
  const { confirmSaved, dismiss } = useService(jobsOf);
  return (
    <Page title={t('backup.savedQuestion')} onBack={dismiss}>
      <Callout>{t('backup.lookForFile', { name: file.name })}</Callout>
      <Button
        tone="primary"
        label={t('backup.fileFound')}
        onSelect={() => void confirmSaved(file)}
      />
      <Button label={t('backup.fileMissing')} onSelect={dismiss} />
    </Page>
  );
}
