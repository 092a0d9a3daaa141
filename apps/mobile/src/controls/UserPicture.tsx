import { radius } from '@vireo/design';
import { Image } from 'expo-image';
import { use, type ReactNode } from 'react';
import * as z from 'zod/mini';
import { defineService, useService, type DrawingProps } from '../host';
import { sql, storageOf } from '../storage';

const pathRow = z.object({ localPath: z.string() });

/** Finds a stored picture's address once. Null means that its file is gone. */
const pictureUrisOf = defineService(host => {
  const uris = new Map<string, Promise<string | null>>();
  async function locate(id: string): Promise<string | null> {
    const [row] = await storageOf(host).read(
      pathRow,
      sql`SELECT localPath FROM picture WHERE id = ${id}`
    );
    return row ? host.files.uri(row.localPath) : null;
  }
  return (id: string): Promise<string | null> => {
    const uri = uris.get(id) ?? locate(id).catch(() => null);
    uris.set(id, uri);
    return uri;
  };
});

export default function UserPicture({ id, size }: DrawingProps): ReactNode {
  const uri = use(useService(pictureUrisOf)(id));
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      recyclingKey={id}
      alt=""
      contentFit="contain"
      cachePolicy="memory"
      style={{ width: size, height: size, borderRadius: radius.sm }}
    />
  );
}
