import { defineService, LATE, within } from '../../host';
import { settingsOf } from '../../settings';
import { clipsOf, type Keeper } from './clips';
import { generatorOf } from './generator';
import type { SpeechKind } from '../kinds';
import { keyOf, linesOf, type Line } from './lines';
import { durationMs, type Clip } from '../wav';

type NaturalKind = Exclude<SpeechKind, 'sample'>;

/** The longest silence before the device voice takes over. An emergency waits only for the disk. */
const PATIENCE_MS: Record<NaturalKind, number> = {
  word: 700,
  message: 2500,
  phrase: 2500,
  emergency: 700,
};
const PLAYBACK_SLACK_MS = 2500;

/** Says as much as it can in time, and resolves to the text that is left for the device voice. */
export type Recital = (isWanted: () => boolean) => Promise<string>;

/**
 * Starts looking for a text's first clip, so that a word which waits its turn is ready by then.
 * Null means that there is nothing to wait for.
 */
type NaturalVoice = (text: string, kind: SpeechKind) => Recital | null;

export const naturalVoiceOf = defineService<NaturalVoice>(host => {
  const generator = generatorOf(host);

  function find(line: Line, kind: NaturalKind, keeper: Keeper): Promise<Clip | null> | null {
    const clips = clipsOf(host);
    const key = keyOf(line);

    function generate(): Promise<Clip | null> | null {
      if (kind === 'emergency' || !generator.isWorthAsking(line)) return null;
      return generator.generate(line).then(({ value: clip }) => {
        if (clip) keeper.keep(line, clip);
        return clip ?? null;
      });
    }

    if (!clips.mayHave(key)) return generate();
    return clips.read(key).then(clip => {
      if (clip) keeper.markUsed(key);
      return clip ?? generate();
    });
  }

  /** A clip that will not play is kept: it has been checked, so the fault is the player's. */
  async function plays(clip: Clip): Promise<boolean> {
    const rate = settingsOf(host).state.getState().speechRate;
    const longestMs = (durationMs(clip) ?? 0) / rate + PLAYBACK_SLACK_MS;
    return within(longestMs, host.audio.play(clip, rate)).then(
      outcome => outcome !== LATE,
      () => false
    );
  }

  return (text, kind) => {
    if (kind === 'sample') return null;
    const lines = linesOf(host, text);
    if (!lines[0]) return null;
    const keeper = clipsOf(host).keeper(text);
    let coming = find(lines[0], kind, keeper);
    if (!coming) return null;
    let silentSince = host.clock.elapsed();

    return async isWanted => {
      while (coming) {
        const patienceLeft = silentSince + PATIENCE_MS[kind] - host.clock.elapsed();
        const clip = await within(Math.max(0, patienceLeft), coming);
        if (clip === LATE || !clip || !isWanted()) break;
        // Only one sentence ahead, so that Stop spares the rest of the allowance.
        coming = lines[1] ? find(lines[1], kind, keeper) : null;
        const played = await plays(clip);
        if (!isWanted()) break;
        if (!played) {
          host.audio.stop();
          break;
        }
        lines.shift();
        silentSince = host.clock.elapsed();
      }
      return lines.map(line => line.text).join(' ');
    };
  };
});
