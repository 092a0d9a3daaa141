import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { dialogsOf } from '../controls';
import { useService } from '../host';

/** Asks before a page with unsaved changes is left. Returns the way to leave once they are saved. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const { ask } = useService(dialogsOf);
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await ask({
        title: t('common.discardQuestion'),
        choices: [{ id: 'discard', label: t('common.discard'), tone: 'danger' }],
        cancelLabel: t('common.keepEditing'),
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    if (isSaved.current) return;
    isSaved.current = true;
    navigation.goBack();
  };
}

/** Returns a function that asks whether to delete something, and resolves to the answer. */
export function useConfirmDelete(): (title: string, body?: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { ask } = useService(dialogsOf);
  const choices = [{ id: 'delete', label: t('common.delete'), tone: 'danger' }] as const;
  return async (title, body) => (await ask({ title, body, choices })) !== null;
}
