import type { ReactNode } from 'react';
import { Stage } from '../controls';
import { PhraseBoard } from '../phrases';

export default function PhrasesScreen(): ReactNode {
  return (
    <Stage>
      <PhraseBoard />
    </Stage>
  );
}
