import { countCharacters } from '@vireo/contracts/allowance';
import { entitlementOf, failed, type Reply } from '../../account';
import { defineService } from '../../host';
import { noticesOf } from '../../notices';
import { chosenVoice, keyOf, type Line } from './lines';
import { createRestraint } from './restraint';
import { durationMs, type Clip } from '../wav';

/** Half of what the server runs for one account, which leaves room for its other devices. */
const MOST_IN_FLIGHT = 4;
/** A request this old shows that the next would be late too. */
const STALLED_MS = 2500;

interface Generator {
  /** Whether someone who is about to speak should wait for this line. */
  isWorthAsking(line: Line): boolean;
  /** Asks once. Callers that want the same line at the same time share the request. */
  generate(line: Line): Promise<Reply<Clip>>;
}

/** Gets new clips from the server. It is the only place where speech leaves the device. */
export const generatorOf = defineService<Generator>(host => {
  const entitlement = entitlementOf(host);
  const restraint = createRestraint(host);
  const inFlight = new Map<string, { since: number; reply: Promise<Reply<Clip>> }>();

  async function request(line: Line): Promise<Reply<Clip>> {
    const learnFrom = restraint.watch(countCharacters(line.text));
    const answer = await entitlement.spend(api => api.speech.generate(line));
    const reply =
      answer.value && durationMs(answer.value) === null ? failed('engine-failed') : answer;
    learnFrom(reply);
    if (reply.failure === 'allowance-used') noticesOf(host).show('speech.allowanceUsed');
    return reply;
  }

  return {
    isWorthAsking: line =>
      entitlement.canSpend() &&
      // The voice can be turned off in the middle of a long message.
      chosenVoice(host)?.voice === line.voice &&
      restraint.allows(countCharacters(line.text)) &&
      [...inFlight.values()].every(({ since }) => host.clock.elapsed() - since < STALLED_MS) &&
      (inFlight.size < MOST_IN_FLIGHT || inFlight.has(keyOf(line))),
    generate(line) {
      const key = keyOf(line);
      const flight = inFlight.get(key) ?? {
        since: host.clock.elapsed(),
        reply: request(line).finally(() => inFlight.delete(key)),
      };
      inFlight.set(key, flight);
      return flight.reply;
    },
  };
});
