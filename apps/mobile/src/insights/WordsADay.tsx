import { space, Text } from '@vireo/design';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Section, SwitchRow } from '../forms';
import { DayChart, type DaysProps } from './DayChart';
import { Panel } from './Panel';
import { sum } from './report';
import { scaleTop } from './scaleTop';

export function WordsADay({ days, formats }: DaysProps): ReactNode {
  const { t } = useTranslation();
  const [isListed, setListed] = useState(false);
  const counts = days.map(day => day.words);
  const total = sum(counts);
  if (total === 0) {
    return (
      <Section title={t('insights.wordsADay')}>
        <Panel>
          <Text variant="caption">{t('insights.noWords')}</Text>
        </Panel>
      </Section>
    );
  }

  const average = total / days.length;
  const most = Math.max(...counts);
  const top = scaleTop(most);
  const figures = [
    ['total', total],
    ['average', average < 10 ? average : Math.round(average)],
    ['most', most],
  ] as const;
  const lines = days.map(({ startsAt, words }) =>
    t('insights.dayWords', { date: formats.date.format(startsAt), count: words })
  );

  return (
    <Section title={t('insights.wordsADay')}>
      <Panel>
        <View style={styles.figures}>
          {figures.map(([name, value]) => (
            <View key={name} accessible style={styles.figure}>
              <Text variant="caption">{t(`insights.${name}`)}</Text>
              <Text variant="title">{formats.number.format(value)}</Text>
            </View>
          ))}
        </View>
        <DayChart
          {...{ days, formats }}
          description={lines.join('\n')}
          height={150}
          scale={[top, top / 2, 0].map(value => formats.number.format(value))}
          shareOf={({ words }) => (words > 0 ? words / top : null)}
        />
      </Panel>
      <SwitchRow label={t('insights.showDays')} value={isListed} onChange={setListed} />
      {isListed && <Panel>{lines.map(line => <Text key={line}>{line}</Text>).reverse()}</Panel>}
    </Section>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
