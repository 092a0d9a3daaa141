import { BORDER, FittedText, fitText, radius, space, useAppearance } from '@vireo/design';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Volume from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton, painted, Row, useLayout, type Size } from '../controls';
import { useService } from '../host';
import { Clue } from './Clue';
import { playOf } from './play';
import type { Question } from './questions';
import { wantedIn, type Round } from './round';

export interface QuestionProps {
  round: Round;
  question: Question;
  height: number;
}

const INSET = 2 * (BORDER + space.xs);

/** In a wide card the line stands beside the clue, which can then have the whole height. */
function split({ width, height }: Size): {
  line: Size;
  clue: Size;
  flexDirection: 'row' | 'column';
} {
  return width > 3.5 * height
    ? {
        flexDirection: 'row',
        line: { width: width * 0.32, height },
        clue: { width: width * 0.68, height },
      }
    : {
        flexDirection: 'column',
        line: { width, height: height * 0.3 },
        clue: { width, height: height * 0.7 },
      };
}

/** What is asked and how it is going, beside the one button that repeats it or moves on. */
export function Prompt({ round, question, height }: QuestionProps): ReactNode {
  const { t } = useTranslation();
  const { theme, textScale } = useAppearance();
  const layout = useLayout();
  const { next, sayQuestion } = useService(playOf);

  const isSolved = !wantedIn(round);
  const isTablet = layout.device === 'tablet';
  const buttonWidth = Math.round(Math.min(180, layout.width * 0.23));
  const width = layout.width - buttonWidth - layout.gap;
  const asking = round.tried.length > 0 ? t('games.tryAnother') : t(`games.asks.${question.ask}`);
  const text = isSolved ? t('games.right') : asking;
  const { line, clue, flexDirection } = split({ width: width - INSET, height: height - INSET });
  const fit = fitText(text, { ...line, minSize: 11, maxSize: (isTablet ? 26 : 18) * textScale });
  // As a tile, Next is where scanning starts.
  const action = isSolved
    ? { icon: ArrowRight, label: t('common.next'), kind: 'tile' as const, onSelect: next }
    : { icon: Volume, label: t('games.hearAgain'), onSelect: sayQuestion };

  return (
    <Row>
      <View
        aria-live="polite"
        style={[
          styles.card,
          painted(isSolved ? theme.tones.current : theme.tones.quiet),
          { width, height, flexDirection },
        ]}
      >
        <View style={[styles.line, line]}>
          <FittedText fit={fit} color={isSolved ? theme.accentText : theme.text}>
            {text}
          </FittedText>
        </View>
        <Clue question={question} found={round.found} {...clue} />
      </View>
      <ActionButton
        {...action}
        width={buttonWidth}
        height={height}
        iconSize={Math.min(buttonWidth, height) * 0.45}
        directional
        tone={isSolved ? 'primary' : 'plain'}
        fontSize={isTablet ? 20 : 15}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.lg },
  line: { alignItems: 'center', justifyContent: 'center' },
});
