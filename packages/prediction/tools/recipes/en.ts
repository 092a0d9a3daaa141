import { fileURLToPath } from 'node:url';
import { anyWord } from '../../src/languages/common';
import { readTopics } from '../corpus/read';
import type { Recipe } from './types';

export const en: Recipe = {
  packsForms: true,
  maxBytes: 5_000_000,
  maxWords: 32_000,
  minCount: 4,
  targetSource: 'imagine-train',
  supplement: readTopics(fileURLToPath(new URL('../everyday', import.meta.url))),
  network: { rows: [8_000, 5_000, 3_000, 1_000, 5_000], textShare: 0.5, passes: 2 },
  editedSources: [
    'tatoeba',
    'common-voice',
    'pratham-stories',
    'synthetic-persona-chat',
    'mts-dialog',
    'everyday',
  ],
  stockNames: {
    tatoeba: anyWord(
      `Tom Mary John Alice Boston Australia French Sami Layla Fadil Dania Ziri Rima Yanni Skura
      Mennad Baya Dan Linda Ken Algeria Algerians? Algiers Berbers? Kabyles? Kabylie Esperanto
      Tatoeba`,
      "['’](?:s|ll|d)"
    ),
  },
  omitted: anyWord(
    `eskimo gyps(?:y|ie) imbecile moron poof hooker milf doggystyle blowjob cum xxx? wont cant`,
    's'
  ),
  extraWords: `AAC ALS MND aphasia apraxia dysarthria dysphagia dystonia palsy autism autistic
    nonverbal nonspeaking stim stimming meltdown overstimulated sensory seizure spasm spasms
    spasticity cramping catheter commode bedpan urinal hoist sling splint powerchair footrest
    headrest armrest recline reposition suction ventilator trach tracheostomy nebulizer inhaler
    BiPAP CPAP stoma colostomy saliva phlegm mucus drooling constipated laxative nauseous bedsore
    ibuprofen paracetamol Tylenol caregiver carer physio physiotherapist respite hospice iPad wifi
    lol haha okay OK abuser assault assaulted molest molested groped neglect neglected restrained
    rapist genitals nipple nipples clitoris scrotum rectum groin French`.split(/\s+/),
};
