import { Text, useTheme } from '@vireo/design';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Picture, useShownPicture } from '../controls';
import { Selectable, useHint, type SelectableProps } from '../selection';
import { rowStyle } from './RowText';

const PICTURE_SIZE = 44;

export interface PictureRowProps extends Omit<SelectableProps, 'children'> {
  pictureId: string | null;
  hint?: string;
  icon?: LucideIcon | null;
}

/** Opens something that the user made. A long label is cut short, since the row only stands for it. */
export function PictureRow({
  pictureId,
  hint,
  icon = ChevronRight,
  style,
  ...control
}: PictureRowProps): ReactNode {
  const theme = useTheme();
  const picture = useShownPicture(pictureId);
  const described = useHint(hint);
  return (
    <Selectable {...control} {...described} style={[rowStyle, style]}>
      <View style={styles.picture}>
        {picture !== null && <Picture id={picture} size={PICTURE_SIZE} />}
      </View>
      <View style={styles.text}>
        <Text variant="label" numberOfLines={2}>
          {control.label}
        </Text>
        {hint !== undefined && (
          <Text id={described.hintId} variant="caption">
            {hint}
          </Text>
        )}
      </View>
      {icon && <Icon icon={icon} directional size={22} color={theme.mutedText} />}
    </Selectable>
  );
}

const styles = StyleSheet.create({ picture: { width: PICTURE_SIZE }, text: { flex: 1 } });
