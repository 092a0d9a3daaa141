import { useTheme } from '@vireo/design';
import { lazy, Suspense, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHost, useServiceState, type DrawingProps } from '../host';
import { userPicturesOf } from './userPictures';

const UserPicture = lazy(() => import('./UserPicture'));

/** Starts the id of each photo or imported picture. Other ids name Vireo's own drawings. */
export const USER_PICTURE_PREFIX = 'user-';

/** The id if there is a picture to show for it, or else null. */
export function useShownPicture(id: string | null | undefined): string | null {
  const { drawings } = useHost();
  const isLost = useServiceState(userPicturesOf, uris => uris[id ?? ''] === null);
  if (isLost) return null;
  return id && (drawings.has(id) || id.startsWith(USER_PICTURE_PREFIX)) ? id : null;
}

/** Decorative: the control round it carries the name. */
export function Picture({ id, size }: DrawingProps): ReactNode {
  const { drawings } = useHost();
  const { picturePlate } = useTheme();
  const square = { width: size, height: size };

  if (id.startsWith(USER_PICTURE_PREFIX)) {
    return (
      <View aria-hidden style={square}>
        <Suspense>
          <UserPicture id={id} size={size} />
        </Suspense>
      </View>
    );
  }
  if (!picturePlate) return <drawings.View id={id} size={size} />;
  return (
    <View style={[styles.plate, square, { backgroundColor: picturePlate, borderRadius: size / 7 }]}>
      <drawings.View id={id} size={size * 0.92} />
    </View>
  );
}

const styles = StyleSheet.create({ plate: { alignItems: 'center', justifyContent: 'center' } });
