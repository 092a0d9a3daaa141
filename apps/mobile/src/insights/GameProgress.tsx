import { Text } from '@vireo/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '../forms';
import { gameNames, type GameName, type Score } from '../usage';
import { DayChart, type DaysProps } from './DayChart';
import { Panel } from './Panel';
import { shareRight, type DayReport } from './report';

function OneGame({ game, days, formats }: DaysProps & { game: GameName }): ReactNode {
  const { t } = useTranslation();
  const scoresOn = (day: DayReport): Score[] => day.scores.filter(score => score.game === game);
  const percent = (scores: Score[]): string => formats.percent.format(shareRight(scores));
  const played = days.filter(day => scoresOn(day).length > 0);
  const all = played.flatMap(scoresOn);
  const lines = played.map(day =>
    t('insights.dayScore', {
      date: formats.date.format(day.startsAt),
      share: percent(scoresOn(day)),
    })
  );

  return (
    <Panel>
      <View accessible>
        <Text variant="label">{t(`games.names.${game}`)}</Text>
        <Text variant="caption">
          {all.length > 0
            ? t('insights.gameSummary', { count: all.length, share: percent(all) })
            : t('insights.notPlayed')}
        </Text>
      </View>
      {all.length > 0 && (
        <DayChart
          {...{ days, formats }}
          description={lines.join('\n')}
          height={64}
          scale={[1, 0.5, 0].map(share => formats.percent.format(share))}
          shareOf={day => (played.includes(day) ? shareRight(scoresOn(day)) : null)}
        />
      )}
    </Panel>
  );
}

export function GameProgress(props: DaysProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('insights.games')}>
      {gameNames.map(game => (
        <OneGame key={game} {...props} game={game} />
      ))}
    </Section>
  );
}
