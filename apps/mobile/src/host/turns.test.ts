import { expect, it } from 'vitest';
import { takeTurns } from './turns';

it('starts a job only when the last has ended, even in failure', async () => {
  const inTurn = takeTurns();
  const ended: string[] = [];
  const first = inTurn(async () => {
    await new Promise(setImmediate);
    ended.push('first');
    throw new Error('full');
  });
  const second = inTurn(async () => [...ended]);
  await expect(first).rejects.toThrow('full');
  expect(await second).toEqual(['first']);
});
