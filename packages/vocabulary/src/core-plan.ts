import { core } from './catalogue/core';
import { toCategory } from './catalogue/source';
import type { CoreSpot } from './types';

/** Core as it lies on the full 8×10 board. */
const BOARD = [
  ['i', 'me', 'want', 'is', 'like', 'need', 'more', 'all', 'some', 'no'],
  ['my', 'mine', 'can', 'have', 'eat', 'drink', 'good', 'bad', 'same', 'different'],
  ['your', 'this', 'am', 'are', 'think', 'know', 'big', 'little', 'again', 'please'],
  ['you', 'we', 'do', 'go', 'look', 'play', 'that', 'the', 'a', 'yes'],
  ['it', 'they', 'not', 'make', 'get', 'put', 'in', 'on', 'up', 'finished'],
  ['him', 'her', 'was', 'will', 'come', 'give', 'with', 'for', 'and', 'because'],
  ['he', 'she', 'when', 'how', 'open', 'turn', 'out', 'off', 'down', 'to'],
  ['what', 'who', 'where', 'why', 'help', 'feel', 'toilet', 'hurt', 'here', 'stop'],
];

const ranked = toCategory(core).wordIds;

/** Each Core word's spot, in rank order. */
export const corePlan: readonly CoreSpot[] = BOARD.flatMap((wordIds, row) =>
  wordIds.map((wordId, column) => ({ wordId, row, column }))
).sort((a, b) => ranked.indexOf(a.wordId) - ranked.indexOf(b.wordId));
