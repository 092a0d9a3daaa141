import { MONTHLY_AI_REQUESTS, MONTHLY_CHARACTERS } from '@vireo/contracts/allowance';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../forms';
import { FactRow } from './FactRow';

export function NoOverageRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <FactRow icon={ShieldCheck} label={t('account.noOverage')} hint={t('account.noOverageHint')} />
  );
}

/** What a subscription adds, for someone who has none. */
export function Offer(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('account.offer.title')}>
      <FactRow
        icon={AudioLines}
        label={t('naturalVoice.title')}
        hint={t('account.offer.voice', { limit: MONTHLY_CHARACTERS })}
      />
      <FactRow
        icon={Sparkles}
        label={t('cloudAi.title')}
        hint={t('account.offer.ai', { limit: MONTHLY_AI_REQUESTS })}
      />
      <FactRow
        icon={MonitorSmartphone}
        label={t('account.offer.everywhere')}
        hint={t('account.offer.everywhereHint')}
      />
      <NoOverageRow />
    </Section>
  );
}
