import { useTheme } from '@vireo/design';
import { lazy, Suspense, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useHost, useService, useServiceState, type DrawingProps } from '../host';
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

/** If the code that draws it cannot be fetched, the picture is lost and not the screen. */
function StoredPicture({ id, size }: DrawingProps): ReactNode {
  const { giveUp } = useService(userPicturesOf);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <ErrorBoundary fallback={null} onError={() => giveUp(id)} resetKeys={[id]}>
        <Suspense>
          <UserPicture id={id} size={size} />
        </Suspense>
      </ErrorBoundary>
    </View>
  );
}

/** Decorative: the control round it carries the name. */
export function Picture({ id, size }: DrawingProps): ReactNode {
  const { drawings } = useHost();
  const { picturePlate } = useTheme();

  if (id.startsWith(USER_PICTURE_PREFIX)) return <StoredPicture id={id} size={size} />;
  if (!picturePlate) return <drawings.View id={id} size={size} />;
  const square = { width: size, height: size };
  return (
    <View style={[styles.plate, square, { backgroundColor: picturePlate, borderRadius: size / 7 }]}>
      <drawings.View id={id} size={size * 0.92} />
    </View>
  );
}

const styles = StyleSheet.create({ plate: { alignItems: 'center', justifyContent: 'center' } });
