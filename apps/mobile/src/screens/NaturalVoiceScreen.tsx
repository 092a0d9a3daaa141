import { CORE_ID } from '@vireo/vocabulary';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubscribed } from '../account';
import { catalogOf, isWord, shown } from '../catalog';
import { Button } from '../controls';
import { useEmergencyMessages } from '../emergency';
import { Callout, Page, Section, SwitchRow } from '../forms';
import { useHost, useServiceState } from '../host';
import { settingsOf, useSetting } from '../settings';
import { NaturalVoicePicker, SavedSpeech, WhatIsSent } from '../speech';
import type { ScreenProps } from './routeParams';

export default function NaturalVoiceScreen({ navigation }: ScreenProps<'NaturalVoice'>): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const subscribed = useSubscribed();
  const isOn = useSetting('naturalVoice');
  const wasUsed = Object.keys(useSetting('naturalVoiceIds')).length > 0;
  const messages = useEmergencyMessages();
  const coreTiles = useServiceState(catalogOf, catalog => catalog.tiles[CORE_ID]);
  const texts = useMemo(
    () => ({
      emergency: messages.map(message => message.text),
      core: shown(coreTiles)
        .filter(isWord)
        .map(tile => tile.spokenText),
    }),
    [messages, coreTiles]
  );

  return (
    <Page title={t('naturalVoice.title')} onBack={navigation.goBack}>
      {!subscribed && (
        <>
          <Callout>{t(wasUsed ? 'naturalVoice.lapsed' : 'naturalVoice.needsPlan')}</Callout>
          <Button
            label={t('naturalVoice.openAccount')}
            onSelect={() => navigation.navigate('Account', undefined, { pop: true })}
          />
        </>
      )}
      <WhatIsSent />
      {(subscribed || wasUsed || isOn) && (
        <Section>
          <SwitchRow
            label={t('naturalVoice.use')}
            hint={t('naturalVoice.useHint')}
            value={isOn}
            onChange={naturalVoice => void settingsOf(host).update({ naturalVoice })}
          />
        </Section>
      )}
      {isOn && <NaturalVoicePicker />}
      <SavedSpeech texts={texts} />
    </Page>
  );
}
