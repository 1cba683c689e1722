import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from 'redux-persist';

import type { QueuedWrite } from './slice';

const PREFIX = 'lapwing.queue.v1.';
/** Android stores a longer entry, but cannot read it back. */
const MOST_ENTRY_BYTES = 2_000_000;

const saved = new Map<string, QueuedWrite>();
let lastSave: Promise<unknown> = Promise.resolve();

export function isSaved(writeId: string): boolean {
  return saved.has(writeId);
}

/** The edits only show what is pending, so a very large write is kept without them. */
function entryOf(write: QueuedWrite): string {
  const text = JSON.stringify(write);
  if (new TextEncoder().encode(text).length <= MOST_ENTRY_BYTES) return text;
  if (write.edits.length === 0) throw new RangeError('The write is too large to keep');
  return entryOf({ ...write, edits: [] });
}

async function save(writes: QueuedWrite[]): Promise<void> {
  for (const id of [...saved.keys()].filter((savedId) => !writes.some((write) => write.id === savedId))) {
    await AsyncStorage.removeItem(PREFIX + id);
    saved.delete(id);
  }
  for (const write of writes.filter((candidate) => saved.get(candidate.id) !== candidate)) {
    await AsyncStorage.setItem(PREFIX + write.id, entryOf(write));
    saved.set(write.id, write);
  }
}

/** Each write has an entry of its own, so that two browser tabs never overwrite each other's. */
export const queueStorage: Storage = {
  async getItem() {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
    const texts = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
    const writes = texts.flatMap((text) => (text ? [JSON.parse(text) as QueuedWrite] : []));
    for (const write of writes) saved.set(write.id, write);
    return { writes: writes.sort((a, b) => a.order - b.order) };
  },
  setItem(_key: string, { writes }: { writes: QueuedWrite[] }) {
    lastSave = lastSave.catch(() => {}).then(() => save(writes));
    return lastSave;
  },
  removeItem: () => save([]),
};
