import type { ReactNode } from 'react';
import { Board, StripBar } from '../board';
import { Stage } from '../controls';
import { BoardSuggestions } from '../suggestions';

export default function BoardScreen(): ReactNode {
  return (
    <Stage>
      <StripBar />
      <Board Suggestions={BoardSuggestions} />
    </Stage>
  );
}
