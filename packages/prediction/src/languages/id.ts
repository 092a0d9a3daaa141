import { anyWord, common, withoutEnding } from './common';
import type { LanguageRules } from './types';

export const id: LanguageRules = {
  ...common,
  abbreviations: ['dr', 'jl', 'no', 'bpk'],
  numberWords: anyWord(
    `nol satu dua tiga empat lima enam tujuh delapan sembilan (?:se)?(?:puluh|belas|ratus|ribu|juta)`
  ),
  slurs: anyWord(
    'idiot imbisil debil mongoloid bud[ei][kg] cebol bencong banci maho lesbong cokin aseng negro',
    'nya|lah'
  ),
  swearing: anyWord(
    `bangsat bajingan brengsek keparat kampret kontol memek pepek (?:ng|di)?entot jancu?o?k anjir anjrit
    asu goblok tolol bego tai lonte perek jembut`,
    'nya|lah|mu'
  ),
  stemFolds: [withoutEnding('(?:kan|an|in|i)?(?:ku|mu|nya)?(?:lah)?', 4)],
  prefixes: 'di|ter|ber|ke|ku|[mp]e(?:m|n|ng)?',
  sensitive: `*perkosa*, *merkosa*, *leceh*, *cabul*, *aniaya*, siksa*, *nyiksa*, kekerasan, pukuli*, dipukul*, pukul aku, pukul saya, *mukul*, tampar*, *nampar*, tendang*, *nendang*,
    cekik*, raba, sentuh*, *nyentuh*, disakiti, *nyakiti*, *ancam*, *rundung*, *bully*, kurung*, bunuh diri, seks, seksual*, telanjang*,
    bugil, porno*, inses, penis*, titit*, vagina*, vulva*, kemaluan*, kelamin*, testis*, zakar*, klitoris, puting*, payudara*, pantat*, bokong*, anus*, dubur*,
    masturbasi, hamil*, rahasia*`,
};
