import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../forms';
import { useChosenVoice } from './useChosenVoice';

/** Opens the natural voice's page, and says whether one is in use. */
export function NaturalVoiceLink(link: { icon?: LucideIcon; onSelect(): void }): ReactNode {
  const { t } = useTranslation();
  const hint = t(useChosenVoice() === undefined ? 'common.off' : 'naturalVoice.on');
  return <LinkRow {...link} label={t('naturalVoice.title')} hint={hint} />;
}
