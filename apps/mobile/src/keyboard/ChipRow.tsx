import { useMemo, type ReactNode } from 'react';
import { Row, share, useLayout, type Size } from '../controls';
import { useService, useServiceState } from '../host';
import { messageOf } from '../message';
import { Chip, suggestionsOf } from '../suggestions';
import { neighbourRows } from './keyboardLayout';
import type { Rows } from './languages';
import { useChipCount } from './settings';
import { typingOf } from './typing';

interface Props extends Size {
  letters: Rows;
  renderEnd?(size: Size): ReactNode;
}

export function ChipRow({ letters, renderEnd, width, height }: Props): ReactNode {
  const { gap, device } = useLayout();
  const { choose } = useService(typingOf);
  const count = useChipCount();
  const suggester = useServiceState(suggestionsOf, state => state.suggester);
  const before = useServiceState(messageOf, ({ draft }) => draft.text.slice(0, draft.caret));
  const keyRows = useMemo(() => neighbourRows(letters), [letters]);
  const chips = useMemo(
    () => suggester?.forTyping(before, { count, keyRows }),
    [suggester, before, count, keyRows]
  );

  const end = { width: device === 'tablet' ? 88 : 52, height };
  const size = { width: share(width - (renderEnd ? end.width + gap : 0), count, gap), height };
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
      {renderEnd?.(end)}
    </Row>
  );
}
