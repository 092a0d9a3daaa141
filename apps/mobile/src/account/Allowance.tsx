import { MONTHLY_AI_REQUESTS, MONTHLY_CHARACTERS } from '@vireo/contracts/allowance';
import { space } from '@vireo/design';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Section } from '../forms';
import { useLanguage } from '../settings';
import { resetTimes } from './dates';
import { FactRow } from './FactRow';
import { NoOverageRow } from './Offer';
import type { KnownEntitlement } from './record';
import { UsageMeter } from './UsageMeter';

export function Allowance({ active, charsUsed, aiUsed, periodStart }: KnownEntitlement): ReactNode {
  const { t } = useTranslation();
  const { utcDay, local } = resetTimes(periodStart, useLanguage().code);
  const needsPlan = active ? undefined : t('account.meters.needsPlan');
  return (
    <Section title={t('account.meters.title')}>
      <View style={styles.meters}>
        <UsageMeter
          label={t('account.meters.characters')}
          used={charsUsed}
          limit={MONTHLY_CHARACTERS}
          hint={
            needsPlan ??
            t('account.meters.charactersLeft', { count: MONTHLY_CHARACTERS - charsUsed })
          }
        />
        <UsageMeter
          label={t('account.meters.requests')}
          used={aiUsed}
          limit={MONTHLY_AI_REQUESTS}
          hint={
            needsPlan ?? t('account.meters.requestsLeft', { count: MONTHLY_AI_REQUESTS - aiUsed })
          }
        />
      </View>
      <FactRow
        icon={CalendarSync}
        label={t('account.meters.resets', { date: utcDay })}
        hint={t('account.meters.resetsLocally', { time: local })}
      />
      {active && <NoOverageRow />}
    </Section>
  );
}

const styles = StyleSheet.create({
  meters: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xl, padding: space.lg },
});
