import { space, Text, useTheme } from '@vireo/design';
import type { LearnedWord } from '@vireo/prediction';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../controls';
import { LongList, rowStyle, RowText, SearchBox } from '../forms';
import { searchKey } from '../i18n';

interface Props {
  words: readonly LearnedWord[];
  onForget(word: string): void;
}

/** The learned words, most recent first, under a search box. */
export function LearnedWords({ words, onForget }: Props): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const [query, setQuery] = useState('');
  const matching = useMemo(() => {
    const sought = searchKey(query);
    const found = sought ? words.filter(({ word }) => searchKey(word).includes(sought)) : words;
    return found.map(learned => ({ ...learned, id: learned.word }));
  }, [words, query]);

  return (
    <>
      <SearchBox label={t('learnedWords.search')} value={query} onChangeText={setQuery} />
      <LongList
        data={matching}
        ListEmptyComponent={
          <Text centred color={theme.mutedText} style={styles.none}>
            {t('learnedWords.noMatch')}
          </Text>
        }
        renderItem={({ item: { word, count } }) => (
          <View style={[rowStyle, styles.row, { borderColor: theme.divider }]}>
            <RowText label={word} hint={t('learnedWords.said', { count: Math.round(count) })} />
            <Button
              label={t('learnedWords.forget')}
              accessibleName={t('learnedWords.forgetWord', { word })}
              style={styles.forget}
              onSelect={() => onForget(word)}
            />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.xs, paddingVertical: space.sm, borderBottomWidth: 1 },
  forget: { flexShrink: 0 },
  none: { padding: space.xl },
});
