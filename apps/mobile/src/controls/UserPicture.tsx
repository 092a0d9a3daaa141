import { radius, useTheme } from '@vireo/design';
import { Image } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useService, useServiceState, type DrawingProps } from '../host';
import { userPicturesOf } from './userPictures';

export default function UserPicture({ id, size }: DrawingProps): ReactNode {
  const { locate, giveUp } = useService(userPicturesOf);
  // Imported symbols are often black lines on nothing, which a dark tile would swallow.
  const backgroundColor = useTheme().picturePlate ?? undefined;
  const uri = useServiceState(userPicturesOf, uris => uris[id]);
  // Not Suspense, which holds back what it reveals for up to 300 ms.
  useEffect(() => void locate(id), [locate, id]);
  if (!uri) return null;
  return (
    <View style={styles.untouchable}>
      <Image
        source={{ uri }}
        recyclingKey={id}
        alt=""
        contentFit="contain"
        cachePolicy="memory"
        onError={() => giveUp(id)}
        style={{ width: size, height: size, borderRadius: radius.sm, backgroundColor }}
      />
    </View>
  );
}

// A browser would drag the image, or offer to save it, under a hand that is holding to select.
const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
