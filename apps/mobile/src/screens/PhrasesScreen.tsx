import type { ReactNode } from 'react';
import { Stage } from '../controls';
import { PhraseTiles } from '../phrases';

export default function PhrasesScreen(): ReactNode {
  return (
    <Stage>
      <PhraseTiles />
    </Stage>
  );
}
