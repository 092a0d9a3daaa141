import { MIN_TARGET } from '@vireo/design';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { directed, useLayout, type Size } from '../controls';
import { useService, useServiceState } from '../host';
import { useLanguage } from '../settings';
import { CharacterKey, ShiftKey } from './CharacterKey';
import { Key, keyGap } from './Key';
import { keyboardFor } from './languages';
import { SHIFT, type Letters } from './scripts';
import { keyboardSettingsOf } from './settings';
import { typingOf } from './typing';

function SpaceRow({ page, width, height }: Size & { page: number | null }): ReactNode {
  const { t } = useTranslation();
  const { press, moveCaret, showPage } = useService(typingOf);
  const { update } = useService(keyboardSettingsOf);
  const { code, direction } = useLanguage();
  const { pages, endMarks, rules } = keyboardFor(code);
  const hasReading = useServiceState(typingOf, state => state.reading !== '');
  const readingAction = rules.respell ? 'keyboard.keep' : 'keyboard.convert';
  const nextPage = page === null ? 0 : (page + 1) % pages.length;
  const pageLabel = pages[nextPage]?.label ?? '';
  // As near a full-size target as leaves the space bar twice as wide.
  const key = { width: Math.max(width / 10, Math.min(MIN_TARGET, width / 8)), height };

  const pageKey = (
    <Key
      {...key}
      label={pageLabel}
      accessibleName={t('keyboard.otherKeys', { keys: pageLabel })}
      onSelect={() => showPage(nextPage)}
    />
  );
  return (
    <View style={styles.row}>
      {page === null ? (
        pageKey
      ) : (
        <Key {...key} label={t('keyboard.letters')} onSelect={() => showPage(null)} />
      )}
      {page === null ? (
        <Key
          {...key}
          icon={KeyboardIcon}
          label={t('keyboard.systemKeys')}
          onSelect={() => void update({ usesSystemKeys: true })}
        />
      ) : (
        pageKey
      )}
      <Key
        {...key}
        icon={ChevronLeft}
        label={t('keyboard.left')}
        onSelect={() => moveCaret(direction === 'rtl')}
      />
      <Key
        width={width - 6 * key.width}
        height={height}
        label={t(hasReading ? readingAction : 'keyboard.space')}
        onSelect={() => press(' ')}
      />
      <Key
        {...key}
        icon={ChevronRight}
        label={t('keyboard.right')}
        onSelect={() => moveCaret(direction === 'ltr')}
      />
      {endMarks.map(mark => (
        <CharacterKey key={mark} {...key} character={mark} />
      ))}
    </View>
  );
}

/** A short row has room for wider keys. */
const WIDENED = 1.5;

interface Props extends Size {
  letters: Letters;
}

/** Vireo's own keys. They know nothing of the message, so typing does not draw them again. */
export const Keys = memo(function Keys({ letters, ...size }: Props): ReactNode {
  const gap = keyGap(useLayout());
  const { pages } = keyboardFor(useLanguage().code);
  const page = useServiceState(typingOf, state => state.page);
  const shown: Letters = (page === null ? null : pages[page]) ?? letters;
  const rows = shown.rows.map(row => row.split(' '));
  const width = size.width + gap;
  const height = (size.height + gap) / (rows.length + 1);
  const columns = Math.max(...rows.map(row => row.length));
  const keyIn = ({ length }: readonly string[]): Size => ({
    width: (width / columns) * (length * WIDENED <= columns ? WIDENED : 1),
    height,
  });

  return (
    // Every script's rows are written as they are seen, so they are never mirrored.
    <View {...directed('ltr', { width, margin: -gap / 2 })}>
      {rows.map((row, line) => (
        <View key={line} style={styles.row}>
          {row.map((character, column) =>
            character === SHIFT ? (
              <ShiftKey key={column} {...keyIn(row)} />
            ) : (
              <CharacterKey
                key={column}
                {...keyIn(row)}
                character={character}
                layer={shown.shifted}
              />
            )
          )}
        </View>
      ))}
      <SpaceRow page={page} width={width} height={height} />
    </View>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row', justifyContent: 'center' } });
