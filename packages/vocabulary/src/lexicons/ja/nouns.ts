/** Each kind of noun, with the particle that answers each call. */
const PARTICLES = {
  thing: 'GA:が WO.SUFFER:を NI.TO.GO:に AT.EAT:で ASK:は',
  food: 'GA:が WO.EAT:を ASK:は',
  vehicle: 'GA.TO:が WO:を NI:に GO.AT.EAT:で ASK:は',
  // People and animals act as often as they are acted on, so を is left to the speaker.
  being: 'GA:が NI.GIVE.SUFFER:に ASK:は',
  // Before a passive in Safety, anyone but the speaker is the one who did it.
  pronoun: 'WA.ASK:は OBJ:を GIVE.SUFFER:に',
  speaker: 'WA.ASK:は OBJ:を GIVE:に',
  pointer: 'GA:が WO.EAT:を NI:に AT.GO:で WA.ASK:は',
};

/** The label and its synonyms. Each has its own tag, so that taking a particle keeps the choice. */
const NAMES = ['*', '$1', '$2', '$3'];

function declined(particles: string, count: number): string {
  const forms = NAMES.slice(0, count).flatMap((name, place) => [
    `name${place}:${name}`,
    ...particles.split(' ').map(pair => {
      const [tags = '', particle = ''] = pair.split(':');
      return `name${place}.${tags}:(${name}${particle})`;
    }),
  ]);
  return `${forms.join(' | ')} ; @word`;
}

/** `@being` is a noun with one name, and `@being3(お母さん,母)` one with three. */
export const nounPatterns: Record<string, string> = { word: '* ; >noun <attr.WA' };
for (const [kind, particles] of Object.entries(PARTICLES))
  for (let count = 1; count <= NAMES.length; count += 1)
    nounPatterns[count > 1 ? `${kind}${count}` : kind] = declined(particles, count);
