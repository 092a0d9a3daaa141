const [SUBJECT, OBJECT, TOPIC] = ['이/가', '을/를', '은/는'];

/** The particle that answers each call: after a consonant, then after a vowel if it differs. */
const PARTICLES = {
  thing: { 'SUBJ.COME': SUBJECT, 'OBJ.WHOM': OBJECT, 'TO.GO': '에', ASK: TOPIC },
  private: { SUBJ: SUBJECT, OBJ: OBJECT, TO: '에', ASK: TOPIC },
  food: { SUBJ: SUBJECT, 'OBJ.WHOM.EAT': OBJECT, ASK: TOPIC },
  place: { SUBJ: SUBJECT, 'OBJ.WHOM': OBJECT, 'TO.GO.COME': '에', 'AT.EAT': '에서', ASK: TOPIC },
  vehicle: {
    'SUBJ.COME': SUBJECT,
    'OBJ.WHOM': OBJECT,
    TO: '에',
    GO: '을 타고/를 타고',
    ASK: TOPIC,
  },
  // People and animals act as often as they are acted on, so few verbs make objects of them.
  being: { 'SUBJ.COME': SUBJECT, WHOM: OBJECT, ASK: TOPIC },
  pronoun: { 'TOPIC.ASK': TOPIC, HELP: OBJECT, GIVE: '한테' },
};

const NAMES = ['*', '$1', '$2'];

/** Each synonym has its own tag, so that taking a particle keeps the choice. */
function declined(particles: Record<string, string>, finals: string, isShown: boolean): string {
  const forms = NAMES.slice(0, finals.length).flatMap((name, place) => [
    `name${place}:${name}`,
    ...Object.entries(particles).map(([tags, pair]) => {
      const [afterConsonant = '', afterVowel = afterConsonant] = pair.split('/');
      const text = name + (finals[place] === 'V' ? afterVowel : afterConsonant);
      return `name${place}.${tags}:${isShown ? text : `(${text})`}`;
    }),
  ]);
  return `${forms.join(' | ')} ; <attr.TOPIC`;
}

/**
 * A pattern's name ends with a letter for each of the noun's names: V if it ends in a vowel, else C.
 * Private words list their particles in Forms, because listed forms are kept out of the records.
 */
export const nounPatterns: Record<string, string> = {};
for (const [kind, particles] of Object.entries(PARTICLES))
  for (const finals of 'C V CC CV VC VV CCC CCV CVC CVV VCC VCV VVC VVV'.split(' '))
    nounPatterns[kind + finals] = declined(particles, finals, kind === 'private');
