import { radius, space, Text, tilePaint, useTheme } from '@vireo/design';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, painted, Picture, useShownPicture } from '../controls';
import type { TileUses } from './topTiles';

export function TileBar({
  tile,
  uses,
  most,
  figure,
}: TileUses & { most: number; figure: string }): ReactNode {
  const { t } = useTranslation();
  const paint = tilePaint(useTheme(), tile.colour);
  const picture = useShownPicture(tile.pictureId);
  return (
    <View
      accessible
      role="img"
      aria-label={t('insights.tileUses', { label: tile.label, count: uses })}
      style={styles.row}
    >
      <View style={[styles.tile, painted(paint)]}>
        {picture ? (
          <Picture id={picture} size={34} />
        ) : (
          <Icon icon={Type} size={20} color={paint.ink} />
        )}
      </View>
      <View style={styles.fill}>
        <View style={styles.caption}>
          <Text variant="label" style={styles.label}>
            {tile.label}
          </Text>
          <Text>{figure}</Text>
        </View>
        <View
          style={[styles.bar, { width: `${(100 * uses) / most}%`, backgroundColor: paint.edge }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  caption: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  label: { flexGrow: 1, flexShrink: 1 },
  fill: { flex: 1 },
  tile: {
    width: 44,
    height: 44,
    borderRadius: radius.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bar: { height: 8, minWidth: 8, marginTop: space.xs, borderRadius: radius.pill },
});
