import { Text } from '@vireo/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { rowStyle, RowText, Section } from '../forms';
import { designWorks, predictionWorks, type Work } from './works';

const row = ([title, by, licence]: Work): ReactNode => (
  <View key={title} lang="en" style={rowStyle}>
    <RowText label={title} hint={`${by} · ${licence}`} />
  </View>
);

export function Credits(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text>{t('credits.own')}</Text>
      <Section title={t('credits.design')}>{designWorks.map(row)}</Section>
      <Section title={t('credits.prediction')}>{predictionWorks.map(row)}</Section>
    </>
  );
}
