import type { Clip, MediaStore } from '../stores';
import type { Database } from './database';

export function mediaStore({ query }: Database): MediaStore {
  return {
    async add(userId, { type, bytes }, size, limit) {
      const [clip] = await query<{ id: string }>(
        `WITH owner AS (
           UPDATE users SET media_bytes = media_bytes + $2
           WHERE id = $1 AND media_bytes + $2 <= $3 RETURNING id
         )
         INSERT INTO media (user_id, size, type, bytes) SELECT id, $2, $4, $5 FROM owner
         RETURNING id`,
        [userId, size, limit, type, bytes]
      );
      return clip?.id ?? null;
    },
    async find(userId, id) {
      const [clip] = await query<Clip>(
        'SELECT type, bytes FROM media WHERE user_id = $1 AND id = $2',
        [userId, id]
      );
      return clip ?? null;
    },
    async remove(userId, id) {
      const owners = await query(
        `WITH clip AS (DELETE FROM media WHERE user_id = $1 AND id = $2 RETURNING size)
         UPDATE users SET media_bytes = media_bytes - clip.size FROM clip WHERE id = $1
         RETURNING id`,
        [userId, id]
      );
      return owners.length > 0;
    },
  };
}
