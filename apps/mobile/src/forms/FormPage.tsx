import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { FieldErrors, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls';
import { useHost } from '../host';
import { noticesOf } from '../notices';
import { storageOf } from '../storage';
import { useLeaveGuard } from './leaving';
import { Page } from './Page';
import { useConfirmDelete } from './questions';

/** A way to end a form other than saving it. */
export interface FormAction {
  icon: LucideIcon;
  label: string;
  /** Resolves to whether its change was stored, or to null if the user thought better of it. */
  run(): Promise<boolean | null>;
}

/** `onSave` and `onDelete` resolve to whether the change was stored. */
interface Props<Values extends FieldValues, Saved> {
  title: string;
  form: UseFormReturn<Values, unknown, Saved>;
  onSave(values: Saved): Promise<boolean>;
  onInvalid?(errors: FieldErrors<Values>): void;
  deletion?: { question: string; body?: string; onDelete(): Promise<boolean> };
  actions?: (FormAction | undefined)[];
  children: ReactNode;
}

/** A page that edits one thing. It closes once a change is stored, and otherwise keeps the form. */
export function FormPage<Values extends FieldValues, Saved>(
  props: Props<Values, Saved>
): ReactNode {
  const { title, form, onSave, onInvalid, deletion, actions = [], children } = props;
  const { t } = useTranslation();
  const host = useHost();
  const navigation = useNavigation();
  const { isSubmitting } = form.formState;
  const leave = useLeaveGuard(form);
  const confirmDelete = useConfirmDelete();

  function finish(stored: boolean | null): void {
    if (stored === null) return;
    if (stored) return leave();
    const { usable } = storageOf(host).state.getState();
    noticesOf(host).show(usable ? 'storage.writeFailed' : 'storage.unusable');
  }

  const save = form.handleSubmit(async values => finish(await onSave(values)), onInvalid);

  const removal: FormAction | undefined = deletion && {
    icon: Trash,
    label: t('common.delete'),
    run: async () =>
      (await confirmDelete(deletion.question, deletion.body)) ? deletion.onDelete() : null,
  };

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
      {[...actions, removal]
        .filter(action => action !== undefined)
        .map(({ run, ...button }) => (
          <Button key={button.label} {...button} onSelect={() => void run().then(finish)} />
        ))}
    </Page>
  );
}
