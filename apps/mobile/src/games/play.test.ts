import { expect, it, onTestFinished, vi } from 'vitest';
import { newDevice } from '../../test/device';
import { fakeVoices, voice } from '../../test/fakeVoices';
import { settingsOf } from '../settings';
import { gameWords } from './gameWords';
import { playOf } from './play';

it('leaves out hidden, sensitive and mature words, whoever made the tile', async () => {
  const device = newDevice();
  await settingsOf(await device.launch()).update({ showMatureWords: true });
  device.sqlite.exec(`UPDATE tile SET hidden = 1 WHERE wordId = 'apple';
    UPDATE category SET hidden = 1 WHERE id = 'nature';
    INSERT INTO tile (id, categoryId, position, label, spokenText, pictureId) VALUES
      ('a', 'food', 90, 'dosa', NULL, 'pancake'), ('b', 'food', 91, 'Cold BEER', NULL, 'cup'),
      ('c', 'home', 90, 'there', 'my vagina', 'down'), ('d', 'safety', 90, 'shed', NULL, 'house')`);
  const ids = gameWords(await device.launch()).map(tile => tile.id);
  const barred = [
    'food/apple',
    'nature/dog',
    'food/wine',
    'body/penis',
    'safety/hit',
    'clothes/bra',
    ...'bcd',
  ];
  expect(ids).toContain('a');
  expect(ids.filter(id => barred.includes(id))).toEqual([]);
});

it('records one score, as soon as the last question is solved', async () => {
  const device = newDevice();
  const play = playOf(await device.launch());
  const scores = () => device.sqlite.selectArrays('SELECT game, correct, total FROM gameSession');
  await play.start('sequence');
  const questions = play.state.getState().session?.round.questions ?? [];
  play.choose(questions[0].answers[1]);
  for (const { answers } of questions) {
    play.next();
    expect(scores()).toEqual([]);
    [...answers, ...answers].forEach(play.choose);
  }
  expect(scores()).toEqual([['sequence', 4, 5]]);
});

it('ends a round when the grid changes', async () => {
  const host = await newDevice().launch();
  await playOf(host).start('match');
  await settingsOf(host).update({ gridRows: 2, gridCols: 2 });
  expect(playOf(host).state.getState().session).toBeNull();
});

it('can be followed by ear: the task, each word, praise for the right one, and the end', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const voices = fakeVoices([voice('ada', 'en-US')]);
  const play = playOf(await newDevice({ voices }).launch());
  async function heardAfter(act) {
    const before = voices.log.length;
    await act();
    await vi.advanceTimersByTimeAsync(10_000);
    return voices.log.slice(before).map(({ text }) => text);
  }

  const word = expect.any(String);
  expect(await heardAfter(() => play.start('match'))).toEqual(['Find the same picture', word]);
  const questions = play.state.getState().session?.round.questions ?? [];
  for (const [index, { answers, choices }] of questions.entries()) {
    const wrong = choices.find(tile => tile !== answers[0]);
    expect(await heardAfter(() => play.choose(wrong))).toEqual([word]);
    expect(await heardAfter(() => play.choose(answers[0]))).toEqual([word, 'That’s it!']);
    expect(await heardAfter(play.next)).toEqual([index < 4 ? word : 'Well done!']);
  }
});
