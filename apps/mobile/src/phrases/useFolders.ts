import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useService, useServiceState } from '../host';
import { foldersOf, phrasebookOf, type Folder } from '../phrasebook';

/** Null until the phrases have been read. */
export function useFolders(): Folder[] | null {
  const { t } = useTranslation();
  const { load } = useService(phrasebookOf);
  const phrases = useServiceState(phrasebookOf, state => state.phrases);
  useEffect(() => void load(), [load]);
  return useMemo(() => phrases && foldersOf(phrases, t), [phrases, t]);
}
