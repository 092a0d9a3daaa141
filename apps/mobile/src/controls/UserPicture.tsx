import { radius, useTheme } from '@vireo/design';
import { Image } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod/mini';
import { createStore } from 'zustand';
import { defineService, useService, useServiceState, type DrawingProps } from '../host';
import { sql, storageOf } from '../storage';

const pathRow = z.object({ localPath: z.string() });

/** The address of each stored picture. One that was not found is sought again when next shown. */
const pictureUrisOf = defineService(host => {
  const state = createStore<Record<string, string>>(() => ({}));
  const sought = new Set<string>();

  async function uriOf(id: string): Promise<string | null> {
    const [row] = await storageOf(host).read(
      pathRow,
      sql`SELECT localPath FROM picture WHERE id = ${id}`
    );
    return row ? host.files.uri(row.localPath) : null;
  }

  async function locate(id: string): Promise<void> {
    if (sought.has(id)) return;
    sought.add(id);
    const uri = await uriOf(id).catch(() => null);
    if (uri) state.setState({ [id]: uri });
    else sought.delete(id);
  }

  return { state, locate };
});

export default function UserPicture({ id, size }: DrawingProps): ReactNode {
  const { locate } = useService(pictureUrisOf);
  // Imported symbols are often black lines on nothing, which a dark tile would swallow.
  const backgroundColor = useTheme().picturePlate ?? undefined;
  const uri = useServiceState(pictureUrisOf, uris => uris[id]);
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
        style={{ width: size, height: size, borderRadius: radius.sm, backgroundColor }}
      />
    </View>
  );
}

// A browser would drag the image, or offer to save it, under a hand that is holding to select.
const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
