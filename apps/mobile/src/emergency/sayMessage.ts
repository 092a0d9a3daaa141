import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';
import { dialogsOf } from '../controls';
import type { Host } from '../host';
import { noticesOf } from '../notices';
import { localeOf } from '../settings';
import { speechOf } from '../speech';
import type { EmergencyMessage } from './messages';
import { dialString, shownPhone } from './phone';
import { CALL_CAREGIVER, emergencyRecordOf } from './record';

async function offerToDial(host: Host): Promise<void> {
  const record = emergencyRecordOf(host).state.getState();
  const number = dialString(record.phone);
  if (number === null) return;
  const { t } = localeOf(host).translator;
  const phone = shownPhone(record.phone);
  const choice = await dialogsOf(host).ask({
    title: t('emergency.dialQuestion', { contact: record.contactLabel || phone }),
    body: t('emergency.dialBody', { phone }),
    choices: [{ id: 'dial', label: t('emergency.dial'), tone: 'primary', icon: Phone }],
  });
  if (choice === null) return;
  await Linking.openURL(`tel:${number}`).catch(() =>
    noticesOf(host).show('emergency.dialFailed', { phone })
  );
}

export function sayMessage(host: Host, { id, text }: EmergencyMessage): void {
  speechOf(host).say(text, 'emergency');
  if (id === CALL_CAREGIVER) void offerToDial(host);
}
