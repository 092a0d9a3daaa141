import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls';
import { Page, useConfirmDelete } from '../forms';
import { useHost, useServiceState } from '../host';
import { noticesOf } from '../notices';
import { pinOf, pinRecordOf, useNewPin } from '../pin';
import type { ScreenProps } from './routeParams';

export default function PinScreen({ navigation }: ScreenProps<'Pin'>): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const newPin = useNewPin();
  const confirmRemoval = useConfirmDelete('pin.remove');
  const hasPin = useServiceState(pinRecordOf, record => record.pinHash !== null);

  async function next(): Promise<void> {
    const pin = await newPin.submit();
    if (pin === undefined || !(await pinOf(host).set(pin))) return;
    noticesOf(host).show('pin.saved');
    navigation.goBack();
  }

  async function remove(): Promise<void> {
    const confirmed = await confirmRemoval(t('pin.removeQuestion'), t('pin.removeWarning'));
    if (confirmed && (await pinOf(host).set(null))) navigation.goBack();
  }

  const footer = (
    <>
      {hasPin && <Button label={t('pin.remove')} onSelect={() => void remove()} />}
      <Button grows tone="primary" label={t('common.next')} onSelect={() => void next()} />
    </>
  );
  return (
    <Page title={t('pin.title')} onBack={navigation.goBack} footer={footer}>
      {newPin.view}
    </Page>
  );
}
