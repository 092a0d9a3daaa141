import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { FieldErrors, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls';
import { useHost } from '../host';
import { noticesOf } from '../notices';
import { storageOf } from '../storage';
import { Page } from './Page';
import { useConfirmDelete, useLeaveGuard } from './questions';

/** `onSave` and `onDelete` resolve to whether the change was stored. */
interface Props<Values extends FieldValues, Saved> {
  title: string;
  form: UseFormReturn<Values, unknown, Saved>;
  onSave(values: Saved): Promise<boolean>;
  onInvalid?(errors: FieldErrors<Values>): void;
  deletion?: { question: string; body?: string; onDelete(): Promise<boolean> };
  children: ReactNode;
}

/** A page that edits one thing. It closes once a change is stored, and otherwise keeps the form. */
export function FormPage<Values extends FieldValues, Saved>(
  props: Props<Values, Saved>
): ReactNode {
  const { title, form, onSave, onInvalid, deletion, children } = props;
  const { t } = useTranslation();
  const host = useHost();
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = form.formState;
  const leave = useLeaveGuard(isDirty);
  const confirmDelete = useConfirmDelete();

  function finish(stored: boolean): void {
    if (stored) return leave();
    const { usable } = storageOf(host).state.getState();
    noticesOf(host).show(usable ? 'storage.writeFailed' : 'storage.unusable');
  }

  const save = form.handleSubmit(async values => finish(await onSave(values)), onInvalid);

  async function remove(): Promise<void> {
    if (deletion && (await confirmDelete(deletion.question, deletion.body)))
      finish(await deletion.onDelete());
  }

  return (
    <Page
      title={title}
      onBack={() => navigation.goBack()}
      footer={
        <Button
          grows
          tone="primary"
          icon={Check}
          label={t('common.save')}
          disabled={isSubmitting}
          onSelect={() => void save()}
        />
      }
    >
      {children}
      {deletion && (
        <Button icon={Trash} label={t('common.delete')} onSelect={() => void remove()} />
      )}
    </Page>
  );
}
