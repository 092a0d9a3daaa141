import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Row, share, useLayout, type Size } from '../controls';
import { useService } from '../host';
import { Chip } from '../suggestions';
import { neighbourRows } from './neighbourRows';
import type { Rows } from './scripts';
import { useChipCount } from './settings';
import { typingOf } from './typing';
import { useTyped } from './useTyped';

interface Props extends Size {
  letters: Rows;
  /** Given where chips convert a reading, which may stand for more words than the row holds. */
  onMore?(): void;
  renderEnd?(size: Size): ReactNode;
}

export function ChipRow({ letters, onMore, renderEnd, width, height }: Props): ReactNode {
  const { t } = useTranslation();
  const { gap, device } = useLayout();
  const { choose } = useService(typingOf);
  const count = useChipCount();
  const { suggester, before, reading } = useTyped();
  const keyRows = useMemo(() => neighbourRows(letters), [letters]);
  const chips = useMemo(
    () => suggester?.forTyping(before, { count, keyRows, composing: reading.length }),
    [suggester, before, reading, count, keyRows]
  );

  const end = { width: device === 'tablet' ? 88 : 62, height };
  const buttons = [onMore, renderEnd].filter(Boolean).length;
  const size = { width: share(width - buttons * (end.width + gap), count, gap), height };
  return (
    <Row>
      {Array.from({ length: count }, (_, position) => {
        const chip = chips?.[position];
        // An empty place stays a control: a press outlives its chip, and a scan keeps its rhythm.
        return (
          <Chip
            key={position}
            {...size}
            label={chip?.label}
            pictureId={chip?.pictureId}
            onSelect={() => chip && choose(chip)}
          />
        );
      })}
      {onMore && (
        <ActionButton
          {...end}
          testID="more-words"
          icon={ChevronDown}
          label={t('keyboard.more')}
          onSelect={onMore}
        />
      )}
      {renderEnd?.(end)}
    </Row>
  );
}
