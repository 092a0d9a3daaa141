import { expect, it } from 'vitest';
import { newDevice } from '../../test/device';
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
  const barred = ['food/apple', 'nature/dog', 'food/wine', 'body/penis', 'safety/hit', ...'bcd'];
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
