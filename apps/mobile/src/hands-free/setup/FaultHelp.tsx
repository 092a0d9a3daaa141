import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../controls';
import { Callout } from '../../forms';
import { useHost, useServiceState } from '../../host';
import { useLanguage } from '../../settings';
import { statusOf } from '../status';

/** Why the chosen mode is not running, and the way to start it. */
export function FaultHelp(): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const { voiceTags } = useLanguage();
  const { retry } = statusOf(host);
  const fault = useServiceState(statusOf, status => status.fault);
  const [isDownloading, setDownloading] = useState(false);

  async function download(): Promise<void> {
    setDownloading(true);
    // However it ends, the next try tells whether the language is there.
    await Promise.allSettled([
      host.handsFree.recogniser().then(({ install }) => install(voiceTags)),
    ]);
    setDownloading(false);
    retry();
  }

  if (!fault) return null;
  return (
    <>
      <Callout warning>{t(`handsFree.faults.${fault}`)}</Callout>
      {fault === 'voice.notInstalled' && (
        <Button
          tone="primary"
          icon={Download}
          label={t(isDownloading ? 'handsFree.downloading' : 'handsFree.download')}
          disabled={isDownloading}
          onSelect={() => void download()}
        />
      )}
      {fault !== 'start' && <Button label={t('frame.retry')} onSelect={retry} />}
    </>
  );
}
