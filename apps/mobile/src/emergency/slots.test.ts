import fc from 'fast-check';
import { expect, it } from 'vitest';
import { placed, restored, without } from './slots';

const originals = [...'abc'].map(id => ({ id }));
const drawn = slots => slots.map(each => each?.id ?? '_').join('');

it('leaves a gap, which a new item or the old one fills', () => {
  const gapped = without(without(originals, 'a'), 'b');
  expect(drawn(gapped)).toBe('__c');
  expect(drawn(restored(gapped, originals))).toBe('abc');
  expect(drawn(restored(placed(gapped, { id: 'x' }), originals))).toBe('xbca');
});

it('never moves or repeats an item, whatever is added, deleted or brought back', () => {
  const changes = {
    add: (slots, id) => placed(slots, { id }),
    remove: without,
    restore: slots => restored(slots, originals),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(changes)), fc.constantFrom(...'abcxyz'));
  fc.assert(
    fc.property(fc.array(step), steps => {
      let slots = originals;
      for (const [change, id] of steps) {
        const before = drawn(slots);
        slots = changes[change](slots, id);
        for (const kept of before.replaceAll('_', '').replace(change === 'remove' ? id : '', ''))
          expect([drawn(slots).indexOf(kept), drawn(slots).lastIndexOf(kept)]).toEqual(
            Array(2).fill(before.indexOf(kept))
          );
      }
    }),
    { seed: 12 }
  );
});
