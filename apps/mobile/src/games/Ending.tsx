import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Puzzle from 'lucide-react-native/icons/puzzle';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, EmptyState, Picture, Row, share, useLayout } from '../controls';
import { useService } from '../host';
import { playOf, type Session } from './play';

/** A round with no question left: it is over, or there were too few words to make one. */
export function Ending({ game, round }: Session): ReactNode {
  const { t } = useTranslation();
  const { width, height, gap } = useLayout();
  const { start, leave } = useService(playOf);
  const total = round.questions.length;
  const wasPlayed = total > 0;
  const buttonHeight = Math.min(160, Math.round(height / 4));
  const button = {
    width: share(width, wasPlayed ? 2 : 1, gap),
    height: buttonHeight,
    iconSize: buttonHeight * 0.4,
    fontSize: 20,
  };
  return (
    <>
      {wasPlayed ? (
        <EmptyState
          icon={PartyPopper}
          title={t('games.finished')}
          advice={t('games.score', { correct: round.correct, total })}
        >
          {/* A star for each question, since every one was solved in the end. */}
          <Row>
            {round.questions.map((_, place) => (
              <Picture key={place} id="star" size={Math.min(width, height) / 7} />
            ))}
          </Row>
        </EmptyState>
      ) : (
        <EmptyState
          icon={LayoutGrid}
          title={t('games.tooFew')}
          advice={t(game === 'sequence' ? 'games.needsSequences' : 'games.needsPictures')}
        />
      )}
      <Row>
        <ActionButton {...button} icon={Puzzle} label={t('games.allGames')} onSelect={leave} />
        {wasPlayed && (
          <ActionButton
            {...button}
            icon={RotateCcw}
            tone="primary"
            label={t('games.playAgain')}
            onSelect={() => void start(game)}
          />
        )}
      </Row>
    </>
  );
}
