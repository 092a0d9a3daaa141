import type { ReactNode } from 'react';
import { Stage } from '../controls';
import { Games } from '../games';

export default function GamesScreen(): ReactNode {
  return (
    <Stage>
      <Games />
    </Stage>
  );
}
