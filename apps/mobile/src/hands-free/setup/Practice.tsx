import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colourOfWord } from '../../catalog';
import { PictureTile, TilePages, useLayout } from '../../controls';
import { useService, useServiceState } from '../../host';
import { localeOf } from '../../settings';
import { speechOf } from '../../speech';

const WORD_IDS = ['yes', 'no', 'more', 'dog', 'apple', 'music'];
/** Never twice in one row or one column, so that each goal takes some getting to. */
const GOALS = [4, 0, 5, 1, 3, 2];
const MIN_TILE = { width: 96, height: 96 };

/** A few tiles to aim for in turn. Nothing chosen here joins the message or is remembered. */
export function Practice({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useLayout();
  const { say } = useService(speechOf);
  const { words } = useServiceState(localeOf, locale => locale.lexicon);
  const [hits, setHits] = useState(0);
  const labelOf = (id: string): string => words[id]?.label ?? id;
  const goal = WORD_IDS[GOALS[hits % GOALS.length] ?? 0] ?? '';

  function choose(id: string): void {
    say(labelOf(id), 'word');
    if (id === goal) setHits(hits + 1);
  }

  return (
    <TilePages
      {...{ width, height, onClose }}
      title={t(hits > 0 ? 'handsFree.practiceHit' : 'handsFree.practiceGoal', {
        label: labelOf(goal),
      })}
      items={WORD_IDS}
      minTile={MIN_TILE}
      sizedFor={WORD_IDS.length}
      renderTile={(id, size) => (
        <PictureTile
          {...size}
          testID="tile"
          label={labelOf(id)}
          pictureId={id}
          colour={colourOfWord(id)}
          onSelect={() => choose(id)}
        />
      )}
    />
  );
}
