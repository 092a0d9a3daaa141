import { catalogOf } from '../catalog';
import { defineService, takeTurns } from '../host';
import { settingsOf } from '../settings';
import { defineStoredState, storageOf } from '../storage';
import { localDay } from './days';
import { eraseUsage, pruneUsage } from './prune';
import { recordStatements } from './rows';
import { sensitiveTestOf } from './sensitive';
import { outcomeOf, tallyShape, withheld, type Outcome, type Said, type Tally } from './tally';
import { wordsInMessage, type Wording } from './wordCount';

interface MessageState {
  draft: Wording;
  cleared: Wording | null;
}

export interface Usage {
  count(said: Said, message: Wording): void;
  /** Follows an edit of the message, which may remove counted words, end it or bring it back. */
  follow(now: MessageState, before: MessageState): void;
  /** Brings the record up to date, with the taps of the unfinished message. */
  settle(): Promise<void>;
  /** Erases every count and game score. Resolves to whether they are gone. */
  erase(): Promise<boolean>;
  prune(): Promise<void>;
}

// Stored like the message itself, so that a restart neither loses its words nor counts them twice.
const storedTallyOf = defineStoredState('usage', tallyShape);

/** Counts words and tiles. Of a message that holds a Safety or private word, it keeps nothing. */
export const usageOf = defineService<Usage>(host => {
  const storage = storageOf(host);
  const tally = storedTallyOf(host);
  const inTurn = takeTurns();
  let latest: Wording = { text: '', marks: [] };
  let countedBeforeClear = 0;

  async function isPrivate({ text, marks }: Wording): Promise<boolean> {
    await catalogOf(host).loadAll();
    const words = marks.flatMap(mark => [mark, ...(mark.chosen ?? [])]);
    const texts = new Set([text, ...words.flatMap(word => [word.label, word.spokenText])]);
    return [...texts].some(sensitiveTestOf(host));
  }

  function store({ uses = [], ...change }: Outcome): Promise<boolean> {
    tally.state.setState(change);
    return storage.write([...uses.flatMap(recordStatements), ...tally.statements(change)]);
  }

  function record(wording: Wording, decide: (tally: Tally) => Outcome): Promise<void> {
    const { remember } = settingsOf(host).state.getState();
    return inTurn(async () => {
      const mayKeep = remember && !(await isPrivate(wording));
      const outcome = decide(tally.state.getState());
      await store(mayKeep ? outcome : withheld(outcome));
    });
  }

  const recount = (count: (counted: number) => number): void =>
    void inTurn(async () => {
      const before = tally.state.getState().counted;
      const counted = count(before);
      if (counted !== before) await store({ counted });
    });

  return {
    count(said, message) {
      const day = localDay(host.clock.now());
      // What was said is tested too, since the message may have been edited in the meantime.
      const wording: Wording =
        said.type === 'tile'
          ? { ...message, marks: [...message.marks, { ...said.tile, start: 0 }] }
          : { text: said.text, marks: said.type === 'message' ? message.marks : [] };
      void record(wording, now => outcomeOf(said, message, now, day));
    },
    follow({ draft }, before) {
      latest = draft;
      if (draft === before.cleared) return recount(() => countedBeforeClear);
      if (draft.text.length >= before.draft.text.length) return;
      if (draft.text) return recount(counted => Math.min(counted, wordsInMessage(draft)));
      void record(before.draft, ({ held, counted }) => {
        countedBeforeClear = counted;
        return { uses: held, held: [], counted: 0 };
      });
    },
    settle: () =>
      record(latest, ({ held, counted }) =>
        held.length > 0 ? { uses: held, held: [], counted } : {}
      ),
    erase: () =>
      inTurn(() => {
        tally.state.setState({ held: [] });
        return eraseUsage(host, tally.statements({ held: [] }));
      }),
    prune: () => pruneUsage(host),
  };
});
