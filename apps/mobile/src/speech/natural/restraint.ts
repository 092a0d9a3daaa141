import { entitlementOf, type Reply } from '../../account';
import type { Host } from '../../host';

const REFUSAL_HOLDS_MS = 10 * 60_000;
const BUSY_REST_MS = 2000;
const FIRST_REST_MS = 20_000;
const LONGEST_REST_MS = 5 * 60_000;

interface Restraint {
  allows(characters: number): boolean;
  /** Call as a request leaves, and give its reply to the function that this returns. */
  watch(characters: number): (reply: Reply<unknown>) => void;
}

/** Text of at least `characters` is not sent before `until`, unless a refresh comes first. */
interface Hold {
  characters: number;
  until: number;
  refreshes: number;
}

/** Remembers what the server has refused or failed at, so that nobody waits to hear it again. */
export function createRestraint(host: Host): Restraint {
  const refreshCount = (): number => entitlementOf(host).state.getState().refreshes;
  let holds: Hold[] = [];
  let restMs = FIRST_REST_MS;

  function allows(characters: number): boolean {
    holds = holds.filter(
      ({ until, refreshes }) => host.clock.elapsed() < until && refreshes === refreshCount()
    );
    return holds.every(hold => characters < hold.characters);
  }

  function rest(ms: number): void {
    holds.push({ characters: 0, until: host.clock.elapsed() + ms, refreshes: refreshCount() });
  }

  return {
    allows,
    watch(characters) {
      // Both are taken now, so that a refusal which arrives after a reset or a refresh holds nothing.
      const askedAt = host.clock.elapsed();
      const refreshes = refreshCount();
      return ({ failure, meter }) => {
        switch (failure) {
          case null:
            restMs = FIRST_REST_MS;
            break;
          case 'allowance-used': {
            const untilReset = (meter?.secondsUntilReset ?? Infinity) * 1000;
            const until = askedAt + Math.min(REFUSAL_HOLDS_MS, untilReset);
            holds.push({ characters, until, refreshes });
            break;
          }
          case 'too-many-requests':
            rest(BUSY_REST_MS);
            break;
          case 'unspeakable':
          case 'signed-out':
            break;
          default:
            // Requests that fail together count once.
            if (!allows(0)) break;
            rest(restMs);
            restMs = Math.min(restMs * 2, LONGEST_REST_MS);
        }
      };
    },
  };
}
