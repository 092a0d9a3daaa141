import { radius, space, useTheme } from '@vireo/design';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton, painted, Row, useLayout } from '../controls';
import { useService } from '../host';
import { playOf } from './play';
import { wantedIn, type Round } from './round';

export function RoundBar({ round }: { round: Round }): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { questions, index } = round;
  const solved = index + (wantedIn(round) ? 0 : 1);
  return (
    <Row>
      <ActionButton
        width={132}
        height={useLayout().rowHeight}
        icon={ArrowLeft}
        directional
        iconPlace="beside"
        fontSize={15}
        label={t('games.allGames')}
        onSelect={useService(playOf).leave}
      />
      <View
        accessible
        role="img"
        aria-label={t('games.progress', { number: index + 1, total: questions.length })}
        style={styles.steps}
      >
        {questions.map((_, place) => (
          <View
            key={place}
            style={[styles.step, painted(place < solved ? tones.primary : tones.plain)]}
          />
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  steps: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
  },
  step: { flex: 1, height: 14, borderRadius: radius.pill },
});
