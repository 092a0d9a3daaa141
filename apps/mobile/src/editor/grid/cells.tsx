import { BORDER, radius, useTheme } from '@vireo/design';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Pin from 'lucide-react-native/icons/pin';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tile } from '../../catalog';
import { Icon, PictureTile, TileBadge, type Size } from '../../controls';
import { Selectable } from '../../selection';
import type { Cell } from './view';

interface TileProps extends Size {
  tile: Tile;
  pinned: boolean;
  lit: boolean;
  onSelect(): void;
}

export function EditorTile({ tile, pinned, ...control }: TileProps): ReactNode {
  const { t } = useTranslation();
  const { label, altText, hidden, opensCategoryId } = tile;
  const badge = hidden ? EyeOff : pinned ? Pin : opensCategoryId !== null && FolderOpen;
  return (
    <View>
      <View style={hidden && styles.faded}>
        <PictureTile
          {...control}
          testID="editor-tile"
          label={label}
          accessibleName={hidden ? t('editor.hiddenTile', { label: altText }) : altText}
          pictureId={tile.pictureId}
          colour={hidden ? 'grey' : tile.colour}
        />
      </View>
      {badge && <TileBadge icon={badge} tile={control} />}
    </View>
  );
}

interface GapProps extends Size {
  cell: Cell;
  /** What a tap does, if anything. */
  use: 'addAt' | 'moveTo' | null;
  onSelect(): void;
}

export function Gap({ cell: { row, column }, use, width, height, onSelect }: GapProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const side = Math.min(width, height);
  const style = [
    styles.gap,
    { width, height, borderRadius: side > 64 ? radius.lg : radius.sm },
    { borderColor: use ? theme.accentText : theme.divider },
  ];
  if (!use) return <View style={style} />;
  return (
    <Selectable label={t(`editor.${use}`, { row, column })} onSelect={onSelect} style={style}>
      <Icon
        icon={use === 'addAt' ? Plus : Target}
        size={Math.min(32, side / 2)}
        color={theme.accentText}
      />
    </Selectable>
  );
}

const styles = StyleSheet.create({
  faded: { opacity: 0.65 },
  gap: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER,
    borderStyle: 'dashed',
  },
});
