import en from '@vireo/prediction/packs/en.pack';
import ja from '@vireo/prediction/packs/ja.pack';
import ko from '@vireo/prediction/packs/ko.pack';
import zhHans from '@vireo/prediction/packs/zh-Hans.pack';
import zhHant from '@vireo/prediction/packs/zh-Hant.pack';
import zhHK from '@vireo/prediction/packs/zh-HK.pack';

/** Every pack, by language. Metro bundles only the files that are named in an import. */
export const packAssets: Readonly<Record<string, number>> = {
  en,
  ja,
  ko,
  'zh-Hans': zhHans,
  'zh-Hant': zhHant,
  'zh-HK': zhHK,
};
