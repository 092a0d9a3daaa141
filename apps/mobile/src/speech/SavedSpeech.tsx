import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FactRow, failureText, useSubscribed } from '../account';
import { Button } from '../controls';
import { Callout, Section, useConfirmDelete } from '../forms';
import { useHost, useService, useServiceState } from '../host';
import { CACHE_BYTES, speechCacheOf } from './cache';
import { clipsOf } from './natural/clips';
import { preparationOf, type Essentials } from './natural/preparation';
import { useChosenVoice } from './useChosenVoice';
import { usePreparation } from './usePreparation';

/** Rounded up to a tenth, so that a little never reads as nothing. */
const megabytes = (bytes: number): number => Math.ceil(bytes / 100_000) / 10;

function PrepareRow({ texts }: { texts: Essentials }): ReactNode {
  const { t } = useTranslation();
  const subscribed = useSubscribed();
  const { stop } = useService(preparationOf);
  const { cost, progress, run } = usePreparation(texts);
  const label = t('naturalVoice.essentials');

  if (progress) {
    return (
      <FactRow icon={Download} label={label} hint={t('naturalVoice.preparing', progress)}>
        <Button grows label={t('message.stop')} onSelect={stop} />
      </FactRow>
    );
  }
  if (cost === 0) {
    return (
      <FactRow icon={CircleCheck} tone="primary" label={label} hint={t('naturalVoice.prepared')} />
    );
  }
  return (
    <FactRow icon={Download} label={label} hint={t('naturalVoice.prepareHint')}>
      {cost !== null && (
        <Button
          grows
          tone="primary"
          label={t('naturalVoice.prepare', { count: cost })}
          disabled={!subscribed}
          onSelect={() => void run()}
        />
      )}
    </FactRow>
  );
}

/** The cache as a caregiver sees it: what to prepare, how much is kept, and how to delete it. */
export function SavedSpeech({ texts }: { texts: Essentials }): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const confirmDelete = useConfirmDelete();
  const voice = useChosenVoice();
  const { clips, bytes } = useServiceState(speechCacheOf, cache => cache);
  const setback = useServiceState(preparationOf, state => state.setback);
  useEffect(() => () => preparationOf(host).state.setState({ setback: null }), [host]);
  if (voice === undefined && clips === 0) return null;

  async function clear(): Promise<void> {
    if (await confirmDelete(t('naturalVoice.deleteQuestion'), t('naturalVoice.deleteAdvice')))
      await clipsOf(host).clear();
  }

  return (
    <>
      {setback && <Callout warning>{failureText(t, setback)}</Callout>}
      <Section title={t('naturalVoice.saved')}>
        {voice !== undefined && <PrepareRow key={voice} texts={texts} />}
        <FactRow
          icon={HardDrive}
          label={t('naturalVoice.size', { used: megabytes(bytes), limit: megabytes(CACHE_BYTES) })}
          hint={t('naturalVoice.sizeHint')}
        >
          <Button
            grows
            label={t('naturalVoice.delete')}
            disabled={clips === 0}
            onSelect={() => void clear()}
          />
        </FactRow>
      </Section>
    </>
  );
}
