import type { ReactNode } from 'react';
import { Board, StripBar } from '../board';
import { Stage } from '../controls';

export default function BoardScreen(): ReactNode {
  return (
    <Stage>
      <StripBar />
      <Board />
    </Stage>
  );
}
