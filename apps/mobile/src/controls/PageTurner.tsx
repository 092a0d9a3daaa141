import { MIN_TARGET } from '@vireo/design';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import type { Layout } from './layout';
import { useLayout } from './LayoutProvider';

const buttonWidths = ({ width }: Layout): [number, number] =>
  width >= 900 ? [76, 92] : [MIN_TARGET + 4, 60];

/** The width of both buttons and the gap between them. */
export function pageTurnerWidth(layout: Layout): number {
  const [previous, next] = buttonWidths(layout);
  return previous + layout.gap + next;
}

interface Props {
  /** From zero. */
  page: number;
  pageCount: number;
  onTurn(page: number): void;
  lit?: 'previous' | 'next';
  /** Where going back from the first page leads, instead of round to the last. */
  exit?: { name: string; onSelect(): void };
}

/** Two buttons that turn pages either way, and go round at the ends. */
export function PageTurner({ page, pageCount, onTurn, lit, exit }: Props): ReactNode {
  const { t } = useTranslation();
  const layout = useLayout();
  const [previousWidth, nextWidth] = buttonWidths(layout);
  const both = {
    height: layout.rowHeight,
    fontSize: 12,
    disabled: pageCount < 2,
    directional: true,
    kind: 'repeat' as const,
  };
  const place = { page: page + 1, pages: pageCount };
  return (
    <>
      <ActionButton
        {...both}
        width={previousWidth}
        icon={ChevronLeft}
        label={t('common.previous')}
        accessibleName={t('common.previousPage')}
        lit={lit === 'previous'}
        onSelect={() => onTurn((page + pageCount - 1) % pageCount)}
        {...(exit &&
          page === 0 && {
            disabled: false,
            kind: undefined,
            tone: 'soft',
            icon: CornerUpLeft,
            accessibleName: exit.name,
            onSelect: exit.onSelect,
          })}
      />
      <ActionButton
        {...both}
        testID="next-page"
        width={nextWidth}
        icon={ChevronRight}
        label={t('common.page', place)}
        accessibleName={t('common.nextPage', place)}
        lit={lit === 'next'}
        onSelect={() => onTurn((page + 1) % pageCount)}
      />
    </>
  );
}
