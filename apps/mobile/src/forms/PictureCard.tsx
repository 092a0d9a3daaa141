import { space, useTheme } from '@vireo/design';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard } from './ListCard';
import { PictureRow, type PictureRowProps } from './PictureRow';

interface Props extends PictureRowProps {
  /** Further buttons, which take the place of the row's icon. */
  children?: ReactNode;
}

/** A `PictureRow` as one card of a long list. */
export function PictureCard({ children, ...row }: Props): ReactNode {
  const { fill, edge } = useTheme().tones.current;
  return (
    <ListCard style={row.current && { backgroundColor: fill, borderColor: edge }}>
      <PictureRow {...row} icon={children ? null : row.icon} style={styles.row} />
      {children}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, gap: space.sm, paddingVertical: space.sm, paddingHorizontal: space.sm },
});
