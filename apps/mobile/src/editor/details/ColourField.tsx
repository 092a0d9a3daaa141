import { MIN_TARGET, radius, space, Text, tileColours, tilePaint, useTheme } from '@vireo/design';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, painted } from '../../controls';
import { Selectable } from '../../selection';

interface Props {
  value: string;
  onChange(colour: string): void;
}

export function ColourField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  // An imported colour stays on offer after another has been tried.
  const [colours] = useState(() => [...new Set([...tileColours, value])]);
  const nameOf = (colour: string): string =>
    t(`colours.${tileColours.find(name => name === colour) ?? 'imported'}`);

  return (
    <View style={styles.field}>
      <Text variant="label">{t('colours.title')}</Text>
      <View role="radiogroup" aria-label={t('colours.title')} style={styles.swatches}>
        {colours.map(colour => {
          const paint = tilePaint(theme, colour);
          return (
            <Selectable
              key={colour}
              role="radio"
              label={nameOf(colour)}
              checked={colour === value}
              onSelect={() => onChange(colour)}
              style={[styles.swatch, painted(paint)]}
            >
              {colour === value && <Icon icon={Check} size={24} color={paint.ink} />}
            </Selectable>
          );
        })}
      </View>
      <Text variant="caption">{nameOf(value)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  swatch: {
    flexBasis: 66,
    flexGrow: 1,
    maxWidth: 96,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
