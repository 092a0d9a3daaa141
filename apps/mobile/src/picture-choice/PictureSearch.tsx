import { space, Text, useAppearance } from '@vireo/design';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, PictureTile, share } from '../controls';
import { SearchBox } from '../forms';
import { useHost } from '../host';
import { pictureSearchOf, pictureSuggesterOf } from './library';

const LEAST_SIDE = 80;
const FIRST_ROWS = 2;
const MORE_ROWS = 4;

interface Props {
  /** Searched for until something is typed. */
  hint: string;
  chosenId: string | null;
  onChoose(id: string): void;
  /** Hears of the picture that best stands for the hint, as that changes. */
  onSuggest?(id: string | null): void;
}

export function PictureSearch({ hint, chosenId, onChoose, onSuggest }: Props): ReactNode {
  const { t } = useTranslation();
  const { textScale } = useAppearance();
  const [typed, setTyped] = useState('');
  const [rows, setRows] = useState(FIRST_ROWS);
  const [width, setWidth] = useState(0);
  const host = useHost();

  // An empty form has nothing to look for, so it opens without indexing the pictures.
  useEffect(() => {
    onSuggest?.(hint ? pictureSuggesterOf(host)(hint) : null);
  }, [onSuggest, host, hint]);

  const query = typed.trim() || hint.trim();
  const found = useMemo(() => (query ? pictureSearchOf(host)(query) : []), [host, query]);
  const least = LEAST_SIDE * Math.min(textScale, 1.5);
  const columns = Math.max(1, Math.floor((width + space.sm) / (least + space.sm)));
  const side = Math.floor(share(width, columns, space.sm));
  const listed = width > 0 ? found.slice(0, rows * columns) : [];

  return (
    <View style={styles.search} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <SearchBox
        label={t('pictures.search')}
        value={typed}
        onChangeText={text => {
          setTyped(text);
          setRows(FIRST_ROWS);
        }}
      />
      {listed.length > 0 && (
        <View role="radiogroup" aria-label={t('pictures.title')} style={styles.found}>
          {listed.map(({ id, label, alt }) => (
            <PictureTile
              key={id}
              role="radio"
              width={side}
              height={side}
              label={label}
              accessibleName={alt}
              pictureId={id}
              colour="grey"
              checked={id === chosenId}
              lit={id === chosenId}
              onSelect={() => onChoose(id)}
            />
          ))}
        </View>
      )}
      {found.length > rows * columns && (
        <Button
          tone="quiet"
          label={t('pictures.more')}
          onSelect={() => setRows(rows + MORE_ROWS)}
        />
      )}
      {query !== '' && found.length === 0 && (
        <Text variant="caption">{t('pictures.notFound')}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.sm },
  found: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
