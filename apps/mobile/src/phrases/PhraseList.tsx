import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../controls';
import { LongList, PictureCard, SearchBox } from '../forms';
import { searchKey } from '../i18n';
import type { Phrase } from '../phrasebook';

const SEARCH_FROM = 12;

interface Props {
  phrases: readonly Phrase[];
  onEdit(phraseId: string): void;
}

export function PhraseList({ phrases, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const found = useMemo(() => {
    const key = searchKey(query);
    return key ? phrases.filter(phrase => searchKey(phrase.text).includes(key)) : phrases;
  }, [phrases, query]);

  if (phrases.length === 0)
    return (
      <EmptyState
        icon={BookmarkPlus}
        title={t('phrases.emptyFolder')}
        advice={t('phrases.emptyFolderAdvice')}
      />
    );

  return (
    <>
      {(phrases.length >= SEARCH_FROM || query !== '') && (
        <SearchBox label={t('phrases.search')} value={query} onChangeText={setQuery} />
      )}
      <LongList
        data={found}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('phrases.noMatch')}
            advice={t('phrases.noMatchAdvice')}
          />
        }
        renderItem={({ item: { id, text, pictureId } }) => (
          <PictureCard
            testID="phrase-row"
            label={text}
            pictureId={pictureId}
            onSelect={() => onEdit(id)}
          />
        )}
      />
    </>
  );
}
