import type { NativeSyntheticEvent } from 'react-native';
import { expect, it } from 'vitest';
import { pointerEventsOf } from '../selection';
import { watchAttendance } from './attendance';
import { launchWithScreen, pass } from './test/screen';

it('closes a keyboard that the caregiver has left, however often the switch is pressed', async () => {
  const { host } = await launchWithScreen();
  const { surface } = pointerEventsOf(host);
  const phone = { keyboard: true, attended: true };
  const keyboard = { isVisible: () => phone.keyboard, dismiss: () => (phone.keyboard = false) };
  watchAttendance(host, keyboard, attended => (phone.attended = attended));

  async function fieldHolds(...texts: string[]) {
    for (const text of texts) {
      await pass(30_000);
      surface.onChangeCapture?.({ nativeEvent: { text } } as NativeSyntheticEvent<{
        text: string;
      }>);
    }
  }

  await fieldHolds('Ate', 'Ate w', 'Ate well');
  expect(phone).toEqual({ keyboard: true, attended: true });
  await fieldHolds('Ate well ', 'Ate well \n');
  surface.onKeyDownCapture?.({ key: 'Enter' });
  expect(phone).toEqual({ keyboard: false, attended: false });
  surface.onKeyDownCapture?.({ key: 'a' });
  expect(phone.attended).toBe(true);
});
