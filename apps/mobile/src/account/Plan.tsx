import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Cloud from 'lucide-react-native/icons/cloud';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls';
import { Callout, Section } from '../forms';
import { useHost, useServiceState } from '../host';
import { useLanguage } from '../settings';
import { localDay, localMoment } from './dates';
import { entitlementOf } from './entitlement';
import { FactRow } from './FactRow';
import { failureText } from './failureText';
import { useAccount, type KnownEntitlement } from './record';
import { refreshAccount } from './refresh';

/** The plan as the server last gave it, when that was, and the way to ask again. */
export function Plan(): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const { code } = useLanguage();
  const { entitlement } = useAccount();
  const { pending, failure } = useServiceState(entitlementOf, state => state);
  const shownFailure = pending === 0 ? failure : null;

  function describe({ active, expiresAt, fetchedAt }: KnownEntitlement): [string, string] {
    const asOf = t('account.asOf', { time: localMoment(fetchedAt, code) });
    if (expiresAt === null) return [t('account.plan.none'), asOf];
    const state = active ? 'active' : 'ended';
    const term = t(`account.plan.${state}Hint`, { date: localDay(expiresAt, code) });
    return [t(`account.plan.${state}`), `${term}\n${asOf}`];
  }

  const [label, hint] = entitlement
    ? describe(entitlement)
    : [t(shownFailure ? 'account.plan.unknown' : 'account.plan.checking')];

  return (
    <>
      <Section>
        <FactRow
          {...{ label, hint }}
          icon={entitlement?.active ? BadgeCheck : Cloud}
          tone={entitlement?.active ? 'primary' : 'quiet'}
        >
          <Button
            grows
            icon={RefreshCw}
            label={t('account.refresh')}
            disabled={pending > 0}
            onSelect={() => void refreshAccount(host)}
          />
        </FactRow>
      </Section>
      {shownFailure && <Callout warning>{failureText(t, shownFailure)}</Callout>}
    </>
  );
}
