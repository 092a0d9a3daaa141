import { expect, it } from 'vitest';
import { newDevice } from '../../test/device';
import type { Host } from '../host';
import { localeOf } from '../settings';
import { emergencyMessagesOf } from './messages';

const listed = (host: Host) => emergencyMessagesOf(host).state.getState().messages;
const texts = (host: Host) => listed(host).map(message => message.text);

it('has the built-in messages when the database will not open', async () => {
  const host = await newDevice().launch({ openDatabase: () => Promise.reject(new Error('bad')) });
  expect(texts(host).slice(0, 3)).toEqual(['I need help', 'I am in pain', 'Call my caregiver']);
});

it('keeps edits and gaps over a restart, and brings back only what was deleted', async () => {
  const device = newDevice();
  const before = emergencyMessagesOf(await device.launch());
  await before.put({ id: 'caregiver', text: 'Call Mom', pictureId: 'mom' });
  await before.put({ id: 'own', text: 'I need my inhaler', pictureId: 'inhaler' });
  await before.remove('pain');

  const host = await device.launch();
  const slots = () =>
    emergencyMessagesOf(host)
      .state.getState()
      .slots.map(each => each?.text ?? null);
  expect(slots().slice(0, 3)).toEqual(['I need help', null, 'Call Mom']);
  await emergencyMessagesOf(host).restore();
  expect(slots().slice(0, 3)).toEqual(['I need help', 'I am in pain', 'Call Mom']);
  expect(slots().slice(6)).toEqual(['I need my inhaler']);
});

it('relabels a built-in message in a new language, unless it was reworded', async () => {
  const host = await newDevice().launch();
  await emergencyMessagesOf(host).put({ id: 'help', text: 'I need help', pictureId: 'nurse' });
  await emergencyMessagesOf(host).put({ id: 'pain', text: 'It hurts', pictureId: 'hurt' });
  const { translator } = localeOf(host);
  translator.addResourceBundle('de', 'translation', {
    emergency: { messages: { help: 'Ich brauche Hilfe', pain: 'Ich habe Schmerzen' } },
  });
  await translator.changeLanguage('de');
  expect(listed(host).slice(0, 2)).toMatchObject([
    { text: 'Ich brauche Hilfe', pictureId: 'nurse' },
    { text: 'It hurts' },
  ]);
});

it('shows no change that could not be stored', async () => {
  const device = newDevice();
  const host = await device.launch();
  device.sqlite.exec('PRAGMA query_only = ON');
  expect(await emergencyMessagesOf(host).remove('help')).toBe(false);
  expect(texts(host)).toContain('I need help');
});
