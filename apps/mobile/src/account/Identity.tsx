import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls';
import { Callout, Section, useConfirmDelete } from '../forms';
import { useHost } from '../host';
import { noticesOf } from '../notices';
import { FactRow } from './FactRow';
import { failureText } from './failureText';
import type { Failure } from './reply';
import { sessionOf } from './session';

/** Who is signed in, and the two ways to leave. */
export function Identity({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const confirmDelete = useConfirmDelete();
  const [deleting, setDeleting] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function remove(): Promise<void> {
    if (!(await confirmDelete(t('account.deleteQuestion'), t('account.deleteAdvice')))) return;
    setDeleting(true);
    const outcome = await sessionOf(host).deleteAccount();
    setDeleting(false);
    setFailure(outcome);
    noticesOf(host).show(outcome ? 'account.notDeleted' : 'account.deleted');
  }

  return (
    <>
      <Section title={t('account.signedInAs')}>
        <FactRow icon={UserRound} label={email} hint={t('account.signOutHint')}>
          <Button
            grows
            label={t('account.signOut')}
            onSelect={() => void sessionOf(host).signOut()}
          />
        </FactRow>
      </Section>
      {failure && <Callout warning>{failureText(t, failure)}</Callout>}
      <Button
        tone="quiet"
        icon={Trash}
        label={t('account.delete')}
        disabled={deleting}
        onSelect={() => void remove()}
      />
    </>
  );
}
