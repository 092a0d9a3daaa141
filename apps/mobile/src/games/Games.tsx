import type { ReactNode } from 'react';
import { useLayout } from '../controls';
import { useServiceState } from '../host';
import { Choices } from './Choices';
import { Ending } from './Ending';
import { GameMenu } from './GameMenu';
import { playOf } from './play';
import { Prompt } from './Prompt';
import { RoundBar } from './RoundBar';

export function Games(): ReactNode {
  const { height, rowHeight, gap } = useLayout();
  const session = useServiceState(playOf, state => state.session);
  if (!session) return <GameMenu />;
  const { round } = session;
  const question = round.questions[round.index];
  if (!question) return <Ending {...session} />;

  const room = height - rowHeight - 2 * gap;
  const promptHeight = Math.round(Math.min(220, Math.max(100, room * 0.3)));
  return (
    <>
      <RoundBar round={round} />
      <Prompt {...{ round, question }} height={promptHeight} />
      <Choices {...{ round, question }} height={room - promptHeight} />
    </>
  );
}
