import type { LoadText, ScreenText } from './types';
import * as ar from './ar';
import * as cs from './cs';
import * as da from './da';
import * as de from './de';
import * as es from './es';
import * as fr from './fr';
import * as he from './he';
import * as hi from './hi';
import * as id from './id';
import * as it from './it';
import * as ja from './ja';
import * as ko from './ko';
import * as nl from './nl';
import * as pl from './pl';
import * as pt from './pt';
import * as ro from './ro';
import * as ru from './ru';
import * as sv from './sv';
import * as tr from './tr';
import * as uk from './uk';
import * as vi from './vi';
import * as zhHans from './zh-Hans';
import * as zhHant from './zh-Hant';
import * as zhHK from './zh-HK';

const folders = new Map<string, { load?: LoadText }>(
  Object.entries({
    ar,
    cs,
    da,
    de,
    es,
    fr,
    he,
    hi,
    id,
    it,
    ja,
    ko,
    nl,
    pl,
    pt,
    ro,
    ru,
    sv,
    tr,
    uk,
    vi,
    'zh-Hans': zhHans,
    'zh-Hant': zhHant,
    'zh-HK': zhHK,
  })
);

/** A language's screen text. Where there is none, screens are in English. */
export const loadScreenText = async (code: string): Promise<ScreenText | undefined> =>
  (await folders.get(code)?.load?.())?.default;
