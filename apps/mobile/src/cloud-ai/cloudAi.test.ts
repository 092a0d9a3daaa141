import { expect, it } from 'vitest';
import { startCloud } from '../account/test/cloud';
import { messageOf, splice, spliceWord } from '../message';
import { spokenTextOf } from '../message/draft';
import { phrasebookOf } from '../phrasebook';
import { cloudAiOf } from './cloudAi';

async function start(text: string, email = 'subscribed@example.com') {
  const cloud = await startCloud();
  const app = await cloud.device(email);
  const message = messageOf(app.host);
  const ai = cloudAiOf(app.host);
  const type = (more: string) =>
    message.edit(draft => splice(draft, draft.caret, draft.caret, more));
  const answer = () => ai.state.getState().answer;
  type(text);
  return {
    ...{ cloud, app, message, ai, type, answer },
    draft: () => message.state.getState().draft,
    offered: () => answer()?.rewordings.map(each => each.sentence),
  };
}

it('costs one request for a message, however often it is pressed, and rewrites only if told to', async () => {
  const { cloud, app, ai, answer, offered, draft } = await start('water');
  expect(await cloud.count('POST /ai')).toBe(0);
  await Promise.all([ai.ask(), ai.ask()]);
  expect(offered()).toContain('Can I have water?');
  expect(draft().text).toBe('water');

  ai.choose(answer().rewordings[1]);
  expect([draft().text, app.heard]).toEqual(['Can I have water? ', []]);
  await ai.ask();
  expect(answer().topic.text).toBe('water');
  expect([app.meter()?.aiUsed, await cloud.count('POST /ai')]).toEqual([1, 1]);
});

it('sends nothing for an empty message', async () => {
  const { cloud, app, ai } = await start('  ');
  await ai.ask();
  expect([app.notice(), await cloud.count('POST /ai')]).toEqual(['message.empty', 0]);
});

it('drops an answer to a message that has since changed', async () => {
  const { ai, type } = await start('water');
  const asking = ai.ask();
  type('melon');
  await asking;
  expect(ai.state.getState()).toEqual({ open: false, answer: null });
});

it("keeps a name's pronunciation", async () => {
  const { ai, message, answer, draft } = await start('');
  const name = { label: 'Ca', spokenText: 'Kah', pictureId: null, wordId: null };
  message.edit(empty => spliceWord(splice(empty, 0, 0, 'tea with '), 9, 9, name, ' '));
  await ai.ask();
  ai.choose(answer().rewordings[1]);
  expect(spokenTextOf(draft())).toBe('Can I have tea with Kah?');
});

it('rewords only the last sentence of a message too long to send', async () => {
  const story = 'It was a long day. '.repeat(40);
  const { ai, answer, draft } = await start(`${story}water`);
  await ai.ask();
  ai.choose(answer().rewordings[1]);
  expect(draft().text).toBe(`${story}Can I have water? `);
});

it.each([401, 402, 403, 429, 500])('gives on-device results and no error on a %i', async status => {
  const { cloud, app, ai, answer, offered } = await start('dosa');
  const text = 'One more dosa, please';
  await phrasebookOf(app.host).save({ text, spokenText: text, pictureId: null });
  await cloud.dev('next', { status });
  await ai.ask();
  expect([answer().source, offered()[0], app.notice()]).toEqual(['device', text, undefined]);
  expect(await cloud.count('POST /ai')).toBe(1);
});
