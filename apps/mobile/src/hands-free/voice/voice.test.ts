import { describe, expect, it } from 'vitest';
import type { RecognitionFault } from '../../host';
import { speechOf } from '../../speech';
import { startCursor } from '../order/cursor';
import { launchWithScreen, pass } from '../test/screen';
import { startVoiceControl } from './voiceControl';

const SCREEN = [
  'Back Save',
  '*water *to',
  "#I #water #back #don't",
  '#next #two #sí #si ? c',
  '!Emergency',
];

async function listening(fault?: RecognitionFault) {
  const app = await launchWithScreen(SCREEN);
  app.inputs.faults.voice = fault;
  const { stop } = startVoiceControl(app.host, startCursor(app.host), () => true);
  await pass(200);
  async function say(...utterances: string[]) {
    for (const utterance of utterances) {
      app.inputs.hear(utterance);
      await pass(200);
    }
  }
  return { ...app, say, stop };
}

describe('voice commands', () => {
  it('selects a label however the recogniser writes it', async () => {
    const { say, selected } = await listening();
    await say(' Water.', 'don’t', 'eye', 'see', 'to', 'two', 'sí', '?', 'select next');
    expect(selected).toEqual(['water', "don't", 'I', 'c', 'to', 'two', 'sí', '?', 'next']);
  });

  it('ignores talk that only contains a label', async () => {
    const { say, selected } = await listening();
    await say('do you want some water', '', 'saved');
    expect(selected).toEqual([]);
  });

  it('moves with "next" and chooses with "select"', async () => {
    const { say, selected } = await listening();
    await say('next', 'next', 'previous', 'next row', 'Select');
    expect(selected).toEqual(['two']);
  });

  it('asks which is meant when two controls share a name', async () => {
    const { say, selected, lit, notice } = await listening();
    await say('back');
    expect([lit(), selected, notice()]).toEqual(['Back', [], 'handsFree.severalMatch']);
    await say('back', 'select');
    expect(selected).toEqual(['back']);
  });

  it('acts once, after a pause, when the final result is late', async () => {
    const { inputs, selected } = await listening();
    inputs.hear('I', false);
    await pass(400);
    inputs.hear('water', false);
    await pass(910);
    inputs.hear('water');
    expect(selected).toEqual(['water']);
  });

  it('is deaf while Vireo speaks and just after', async () => {
    const { host, inputs, voices, say, selected } = await listening();
    inputs.hear('water', false);
    speechOf(host).say('water', 'word');
    while (voices.heard().length === 0) await say('water');
    await say('water', 'water', 'water');
    expect(selected).toEqual([]);
    await pass(200);
    await say('water');
    expect(selected).toEqual(['water']);
  });

  it('listens again after a silence, until it is stopped', async () => {
    const { inputs, stop } = await listening();
    inputs.endListening(null);
    expect(await pass(200).then(inputs.isListening)).toBe(true);
    stop();
    expect(await pass(2000).then(inputs.isListening)).toBe(false);
  });

  it.each(['unsupported', 'notInstalled', 'denied'] as const)(
    'says why, and never listens, when recognition is %s',
    async fault => {
      const { inputs, notice } = await listening(fault);
      expect([notice(), inputs.isListening()]).toEqual([`handsFree.faults.voice.${fault}`, false]);
    }
  );

  it('asks for another try after losing the microphone', async () => {
    const { inputs, status } = await listening();
    inputs.endListening('failed');
    await pass(5000);
    expect(status()).toMatchObject({ fault: 'voice.failed', attempt: 1 });
  });
});
