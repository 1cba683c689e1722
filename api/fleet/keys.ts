import type { Db } from '@/api/platform/database/types';

/** Whether a device that is not archived holds this key. */
export async function isKeyInUse(db: Db, keyHash: string): Promise<boolean> {
  const holder = db.selectFrom('devices').select('id').where('key_hash', '=', keyHash).where('archived', '=', 0);
  return (await holder.executeTakeFirst()) !== undefined;
}
