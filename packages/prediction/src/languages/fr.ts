import { anyWord, common, withoutEnding } from './common';
import type { LanguageRules } from './types';

export const fr: LanguageRules = {
  ...common,
  keyFolds: [...common.keyFolds, [/œ/g, 'oe'], [/æ/g, 'ae']],
  abbreviations: ['m', 'mme', 'mlle', 'dr'],
  numberWords: anyWord(`z[eé]ro deux trois quatre cinq six sept huit neuf dix onze douze treize
    quatorze quinze seize vingts? trente quarante cinquante soixante septante nonante cents? mille millions?`),
  slurs: anyWord(
    `mongolien(?:ne)? gogole? triso attardée? débile estropiée? nabot n[eè]gre n[eé]gresse n[eé]gro
    bamboula bougnoule? bicot youpin(?:e)? chinetoque niakou[eé] boche rital romanichel pédé tarlouze
    tafiole tantouze gouine travelo`,
    's'
  ),
  swearing: anyWord(
    `merd(?:e|eux|ique|ier) emmerd.* putain pute con conne connard connasse connerie salope salaud
    salopard encul.* enfoirée? bordel foutre foutue? chier chiante? nique niquer bite couille
    couillon bâtard pétasse branleur`,
    's'
  ),
  stemFolds: [withoutEnding('s e es ee ees er ez ent ait ais aient ant ons', 4)],
  sensitive: `abus*, viol, viols, viole, violee*, violer, violeur*, violen*, maltrait*, harcel*, agress*,
    attouch*, tripot*, menac*, frapp*, gifl*, battu*, me bat, me tape, m'a tapé, étrangl*, me touch*,
    m'a touch*, m'ont touch*, m'a fait mal, fait du mal, faire du mal, enferm*, suicid*, me tuer, sexe, sexuel*,
    nu, nue, nues, porno*, incest*, pénis, zizi, vagin*, vulve*, génita*, testicul*, clitoris, téton*,
    sein, seins, fesse*, anus, masturb*, enceinte, grossesse, secret`,
  harmless: 'sur secrétaires?',
};
