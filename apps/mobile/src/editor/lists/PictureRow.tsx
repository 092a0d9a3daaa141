import { radius, space, useTheme } from '@vireo/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture, useShownPicture } from '../../controls';
import { RowText } from '../../forms';
import { Selectable, type SelectableProps } from '../../selection';

const PICTURE_SIZE = 40;

interface Props extends Pick<SelectableProps, 'label' | 'accessibleName' | 'current' | 'onSelect'> {
  hint?: string;
  pictureId: string | null;
  /** Shows what selecting the row does. */
  mark?: ReactNode;
  /** Further buttons, at the row's end. */
  children?: ReactNode;
}

export function PictureRow({ hint, pictureId, mark, children, ...control }: Props): ReactNode {
  const theme = useTheme();
  const picture = useShownPicture(pictureId);
  const paint = control.current
    ? { backgroundColor: theme.tones.soft.fill, borderColor: theme.accentText }
    : { backgroundColor: theme.surface, borderColor: theme.divider };
  return (
    <View style={[styles.card, paint]}>
      <Selectable {...control} style={styles.main}>
        <View style={styles.picture}>
          {picture !== null && <Picture id={picture} size={PICTURE_SIZE} />}
        </View>
        <RowText label={control.label} hint={hint} />
        {mark}
      </Selectable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingEnd: space.sm,
    marginBottom: space.sm,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
  main: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
  },
  picture: { width: PICTURE_SIZE },
});
