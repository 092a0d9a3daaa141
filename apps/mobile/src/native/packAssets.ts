import ar from '@vireo/prediction/packs/ar.pack';
import cs from '@vireo/prediction/packs/cs.pack';
import da from '@vireo/prediction/packs/da.pack';
import de from '@vireo/prediction/packs/de.pack';
import en from '@vireo/prediction/packs/en.pack';
import es from '@vireo/prediction/packs/es.pack';
import fr from '@vireo/prediction/packs/fr.pack';
import he from '@vireo/prediction/packs/he.pack';
import hi from '@vireo/prediction/packs/hi.pack';
import id from '@vireo/prediction/packs/id.pack';
import it from '@vireo/prediction/packs/it.pack';
import ja from '@vireo/prediction/packs/ja.pack';
import ko from '@vireo/prediction/packs/ko.pack';
import nl from '@vireo/prediction/packs/nl.pack';
import pl from '@vireo/prediction/packs/pl.pack';
import pt from '@vireo/prediction/packs/pt.pack';
import ro from '@vireo/prediction/packs/ro.pack';
import ru from '@vireo/prediction/packs/ru.pack';
import sv from '@vireo/prediction/packs/sv.pack';
import tr from '@vireo/prediction/packs/tr.pack';
import uk from '@vireo/prediction/packs/uk.pack';
import vi from '@vireo/prediction/packs/vi.pack';
import zhHans from '@vireo/prediction/packs/zh-Hans.pack';
import zhHant from '@vireo/prediction/packs/zh-Hant.pack';
import zhHK from '@vireo/prediction/packs/zh-HK.pack';

/** Every pack, by language. Metro bundles only the files that are named in an import. */
export const packAssets: Readonly<Record<string, number>> = {
  ar,
  cs,
  da,
  de,
  en,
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
};
