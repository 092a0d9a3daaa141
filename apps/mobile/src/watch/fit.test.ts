import { MAX_WATCH_BYTES, readWatchList } from '@vireo/contracts/watch';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTranslator, languageByCode } from '../i18n';
import { emergencyList } from './emergencyList';
import { fitted } from './fit';

const { t } = createTranslator();

/** Characters that take from one to six bytes in JSON. */
const text = (max: number) =>
  fc
    .tuple(
      fc.constantFrom('a', '"', 'é', '水', '🧃', '\u0001', '\ud83e'),
      fc.integer({ min: 1, max })
    )
    .map(([character, count]) => character.repeat(count));
const picture = fc.oneof(
  fc.constant('water'),
  fc.nat(60).map(n => `user-${n}`)
);
const leaf = (max: number) =>
  fc.record({ text: text(max), says: text(max), fill: fc.constant('#232f2d'), picture });
const group = fc
  .tuple(leaf(40), fc.array(leaf(40), { maxLength: 16 }))
  .map(([card, cards]) => ({ ...card, cards }));

it('keeps within the limit: every emergency message, then as many cards as fit, in order', async () => {
  let cutShort = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.record({ text: text(100), pictureId: picture }), { minLength: 1, maxLength: 12 }),
      fc.array(fc.oneof(leaf(500), group), { maxLength: 120, size: 'max' }),
      fc.nat(9000),
      async (messages, cards, photoSize) => {
        const start = emergencyList(messages, languageByCode('en'), t);
        const sent = JSON.stringify(await fitted(start, cards, async () => 'A'.repeat(photoSize)));
        expect(Buffer.byteLength(sent)).toBeLessThanOrEqual(MAX_WATCH_BYTES);

        const list = readWatchList(sent);
        expect(list.emergency.says).toBe(messages[0].text);
        expect(list.emergency.cards.map(card => card.says)).toEqual(messages.map(m => m.text));
        expect(list.cards).toEqual(cards.slice(0, list.cards.length));
        if (list.cards.length === cards.length) return;
        cutShort++;
        const oneMore = { ...start, cards: cards.slice(0, list.cards.length + 1) };
        expect(Buffer.byteLength(JSON.stringify(oneMore))).toBeGreaterThanOrEqual(MAX_WATCH_BYTES);
      }
    ),
    { seed: 11, numRuns: 80 }
  );
  expect(cutShort).toBeGreaterThan(10);
});

it("gives the room for photos to emergency messages and phrases before a category's words", async () => {
  const card = (picture: string) => ({ text: 'x', fill: '#232f2d', picture });
  const start = emergencyList([{ text: 'Help', pictureId: 'user-help' }], languageByCode('en'), t);
  const cards = [{ ...card('food'), cards: [card('user-word')] }, card('user-phrase')];
  const { photos } = await fitted(start, cards, async () => 'A'.repeat(40_000));
  expect(Object.keys(photos)).toEqual(['user-help', 'user-phrase']);
});
