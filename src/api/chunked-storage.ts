import AsyncStorage from '@react-native-async-storage/async-storage';

// Android reads at most 2 MB an entry, and a UTF-16 code unit takes up to 3 bytes.
const CHUNK_LENGTH = 500_000;
// At most 45 MB, which fits the Android database size that app.config.ts sets.
const MAX_CHUNK_COUNT = 30;

function splitIntoChunks(value: string): string[] {
  const chunks = [];
  for (let start = 0; start < value.length;) {
    let end = start + CHUNK_LENGTH;
    // A lone surrogate does not survive UTF-8 storage, so a pair stays in one chunk.
    if ((value.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

function getChunkKey(key: string, index: number): string {
  return `${key}:${String(index).padStart(2, '0')}`;
}

function getChunkKeys(key: string): string[] {
  return Array.from({ length: MAX_CHUNK_COUNT }, (_, index) => getChunkKey(key, index));
}

/**
 * AsyncStorage for values that exceed Android's entry limit. A write queues all of its native
 * calls before it awaits any, so a later removal cannot run between them.
 */
export const chunkedStorage = {
  async getItem(key: string): Promise<string | null> {
    const entries = await AsyncStorage.multiGet(getChunkKeys(key));
    return entries.map(([, chunk]) => chunk ?? '').join('') || null;
  },

  async setItem(key: string, value: string): Promise<void> {
    const chunks = splitIntoChunks(value);
    if (chunks.length > MAX_CHUNK_COUNT) {
      throw new RangeError(`value needs ${chunks.length} chunks; the limit is ${MAX_CHUNK_COUNT}`);
    }
    await Promise.all([
      AsyncStorage.multiSet(chunks.map((chunk, index) => [getChunkKey(key, index), chunk])),
      AsyncStorage.multiRemove(getChunkKeys(key).slice(chunks.length)),
    ]);
  },

  removeItem: (key: string) => AsyncStorage.multiRemove(getChunkKeys(key)),
};
