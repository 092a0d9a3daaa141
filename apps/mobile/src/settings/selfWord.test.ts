import { expect, it } from 'vitest';
import type { Host } from '../host';
import { speakerOf } from '../i18n/test/speaker';
import { sensitiveTestOf } from '../usage';
import { localeOf, selfWordOf } from '.';

const callForHelp = (host: Host) => localeOf(host).translator.t('emergency.messages.help');

it("speaks Vietnamese tiles with the user's word for I, and keeps the others in Forms", async () => {
  const { host, say } = await speakerOf('vi');
  await selfWordOf(host).update({ selfWord: 'con' });
  expect(['i want two dog', 'dont-touch-me', 'mom my', 'i [tôi] not know'].map(say)).toEqual([
    'con muốn hai con chó',
    'đừng chạm vào con',
    'mẹ của con',
    'tôi không biết',
  ]);
  await selfWordOf(host).update({ selfWord: 'em' });
  expect(say('show-me')).toBe('cho em xem');
});

it('rewords ready-made messages, after a restart too, until it is changed back', async () => {
  const { device, host } = await speakerOf('vi');
  await selfWordOf(host).update({ selfWord: 'cháu' });
  expect(callForHelp(host)).toBe('Cháu cần giúp đỡ');

  const restarted = await device.launch();
  expect(callForHelp(restarted)).toBe('Cháu cần giúp đỡ');
  await selfWordOf(restarted).update({ selfWord: 'tôi' });
  expect(callForHelp(restarted)).toBe('Tôi cần giúp đỡ');
});

it('keeps a Safety sentence private in the usual word too', async () => {
  const { host } = await speakerOf('vi');
  await selfWordOf(host).update({ selfWord: 'mình' });
  const sentences = ['mình', 'tôi', 'con'].map(word => `có người làm ${word} đau`);
  expect(sentences.filter(sensitiveTestOf(host))).toEqual(sentences);
});

it('leaves other languages alone', async () => {
  const { host, say } = await speakerOf('es');
  await selfWordOf(host).update({ selfWord: 'con' });
  expect(say('i go with mom')).toBe('yo voy con mamá');
});
