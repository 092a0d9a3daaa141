import { useTranslation } from 'react-i18next';
import { dialogsOf } from '../controls';
import { useService } from '../host';
import type { StringKey } from '../i18n';

/** Returns a function that asks whether to delete something, and resolves to the answer. */
export function useConfirmDelete(
  verb: StringKey = 'common.delete'
): (title: string, body?: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { ask } = useService(dialogsOf);
  const choices = [{ id: 'delete', label: t(verb), tone: 'danger' }] as const;
  return async (title, body) => (await ask({ title, body, choices })) !== null;
}
