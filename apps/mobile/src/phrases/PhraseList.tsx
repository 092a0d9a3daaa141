import { FlashList } from '@shopify/flash-list';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, TextBox } from '../controls';
import { PictureRow } from '../forms';
import { searchKey } from '../i18n';
import type { Phrase } from '../phrasebook';
import { ListCard } from './ListCard';

const SEARCH_FROM = 12;
const STILL = { disabled: true };
/** By default the list fills the screen a few rows at a time, and measures after each. */
const AT_ONCE = { initialDrawBatchSize: 12 };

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
        <TextBox
          aria-label={t('phrases.search')}
          placeholder={t('phrases.search')}
          inputMode="search"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <FlashList
        data={found}
        keyExtractor={phrase => phrase.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={STILL}
        overrideProps={AT_ONCE}
        drawDistance={150}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('phrases.noMatch')}
            advice={t('phrases.noMatchAdvice')}
          />
        }
        renderItem={({ item: { id, text, pictureId } }) => (
          <ListCard testID="phrase-row">
            <PictureRow
              label={text}
              pictureId={pictureId}
              style={styles.fill}
              onSelect={() => onEdit(id)}
            />
          </ListCard>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
