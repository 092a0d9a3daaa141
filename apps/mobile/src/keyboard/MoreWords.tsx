import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TilePages, useLayout, type Size } from '../controls';
import { useService } from '../host';
import { useLanguage } from '../settings';
import { Chip } from '../suggestions';
import { spellingsOf, writingOf } from './editing';
import { typingOf } from './typing';
import { useTyped } from './useTyped';

/** Every word that the reading may stand for, after the ways of keeping it as it is. */
export function MoreWords({ onClose, ...size }: Size & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { device, rowHeight } = useLayout();
  const { choose } = useService(typingOf);
  const language = useLanguage();
  const { suggester, before, reading } = useTyped();
  const words = useMemo(() => {
    const spellings = spellingsOf(before, reading, writingOf(language));
    const found = suggester?.candidates(before, reading.length) ?? [];
    return [...spellings, ...found.filter(word => !spellings.some(as => as.label === word.label))];
  }, [suggester, before, reading, language]);

  return (
    <TilePages
      {...size}
      key={before}
      title={reading || t('keyboard.moreWords')}
      items={words}
      minTile={device === 'tablet' ? { width: 150, height: 84 } : { width: 92, height: rowHeight }}
      onClose={onClose}
      renderTile={(word, tile) => (
        <Chip
          {...tile}
          label={word.label}
          pictureId={word.pictureId}
          onSelect={() => {
            choose(word);
            onClose();
          }}
        />
      )}
    />
  );
}
