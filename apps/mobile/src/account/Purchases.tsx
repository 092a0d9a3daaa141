import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls';
import { Callout } from '../forms';
import { useHost } from '../host';
import { noticesOf } from '../notices';
import { useLanguage } from '../settings';
import { billingOf, type Purchase, type PurchaseOutcome } from './billing';
import { ButtonRow } from './ButtonRow';
import { useNaturalVoices } from './naturalVoices';

/** Buy and Restore, under anything that a buyer should know first. */
export function Purchases({ active }: { active: boolean }): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const language = useLanguage().name;
  const voices = useNaturalVoices();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Exclude<PurchaseOutcome, 'active'> | null>(null);

  async function purchase(kind: Purchase): Promise<void> {
    setBusy(true);
    setProblem(null);
    const outcome = await billingOf(host).purchase(kind);
    setBusy(false);
    const wasCancelled = kind === 'buy' && outcome === 'none';
    if (outcome === 'active') noticesOf(host).show('account.purchase.active');
    else if (!wasCancelled) setProblem(outcome);
  }

  if (!host.billing) return !active && <Callout>{t('account.noStore')}</Callout>;
  const isResolved = active && problem === 'unconfirmed';

  return (
    <>
      {!active && voices === 'unknown' && (
        <Callout warning>{t('account.voicesUnknown', { language })}</Callout>
      )}
      {!active && Array.isArray(voices) && voices.length === 0 && (
        <Callout warning>{t('account.noVoices', { language })}</Callout>
      )}
      {problem && !isResolved && <Callout warning>{t(`account.purchase.${problem}`)}</Callout>}
      <ButtonRow>
        {!active && (
          <Button
            grows
            tone="primary"
            label={t('account.buy')}
            disabled={busy || voices === 'loading'}
            onSelect={() => void purchase('buy')}
          />
        )}
        <Button
          grows
          label={t('account.restore')}
          disabled={busy}
          onSelect={() => void purchase('restore')}
        />
      </ButtonRow>
    </>
  );
}
