import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import Save from 'lucide-react-native/icons/save';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { catalogOf } from '../catalog';
import { IconButton } from '../controls';
import { Callout, LinkRow, rowStyle, RowText, Section, useConfirmDelete } from '../forms';
import { useService, useServiceState } from '../host';
import { jobsOf } from './jobs';
import { useLastBackup } from './lastBackup';
import { importsIn, type ImportedSet } from './open-boards';

export interface ChoicesProps {
  /** Deletes every board of an import, and resolves to whether that was stored. */
  deleteImport(importId: string): Promise<boolean>;
}

export function Choices({ deleteImport }: ChoicesProps): ReactNode {
  const { t } = useTranslation();
  const jobs = useService(jobsOf);
  const confirmDelete = useConfirmDelete();
  const lastBackup = useLastBackup();
  const imports = importsIn(useServiceState(catalogOf, state => state.categories));

  async function remove({ importId, name, boards }: ImportedSet): Promise<void> {
    const question = t('backup.removeQuestion', { name });
    if (await confirmDelete(question, t('backup.removeBody', { count: boards })))
      await jobs.remove(() => deleteImport(importId));
  }

  return (
    <>
      <Section title={t('backup.backupSection')}>
        <LinkRow icon={Save} label={t('backup.backUp')} hint={lastBackup} onSelect={jobs.backUp} />
        <LinkRow
          icon={ArchiveRestore}
          label={t('backup.chooseBackup')}
          hint={t('backup.chooseBackupHint')}
          onSelect={jobs.chooseBackup}
        />
      </Section>
      <Callout>{t('backup.whatGoesIn')}</Callout>
      <Section title={t('backup.boardsSection')}>
        <LinkRow
          icon={FileInput}
          label={t('backup.import')}
          hint={t('backup.importHint')}
          onSelect={jobs.importBoards}
        />
        <LinkRow
          icon={FileOutput}
          label={t('backup.export')}
          hint={t('backup.exportHint')}
          onSelect={jobs.exportBoards}
        />
      </Section>
      {imports.length > 0 && (
        <Section title={t('backup.importsSection')}>
          {imports.map(set => (
            <View key={set.importId} style={rowStyle}>
              <RowText label={set.name} hint={t('backup.boardCount', { count: set.boards })} />
              <IconButton
                icon={Trash}
                label={t('backup.remove', { name: set.name })}
                onSelect={() => void remove(set)}
              />
            </View>
          ))}
        </Section>
      )}
    </>
  );
}
