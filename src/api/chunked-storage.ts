import AsyncStorage from '@react-native-async-storage/async-storage';

// Android reads at most 2 MB an entry, and a UTF-16 code unit takes up to 3 bytes.
const CHUNK_LENGTH = 500_000;
// Android holds 6 MB in all. The remainder is reserved for the session and preferences.
const MAX_VALUE_LENGTH = 10 * CHUNK_LENGTH;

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

async function getChunkKeys(key: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((storedKey) => storedKey.startsWith(`${key}:`)).sort();
}

/** AsyncStorage for values that exceed Android's entry limit. Chunk `n` is at `<key>:<n>`. */
export const chunkedStorage = {
  async getItem(key: string): Promise<string | null> {
    const entries = await AsyncStorage.multiGet(await getChunkKeys(key));
    return entries.map(([, chunk]) => chunk).join('') || null;
  },

  async setItem(key: string, value: string): Promise<void> {
    if (value.length > MAX_VALUE_LENGTH) {
      throw new RangeError(`Value length ${value.length} exceeds ${MAX_VALUE_LENGTH}`);
    }
    const entries = splitIntoChunks(value).map((chunk, index): [string, string] => [
      `${key}:${String(index).padStart(2, '0')}`,
      chunk,
    ]);
    // Removing first frees the space, so that two copies never have to fit together.
    await chunkedStorage.removeItem(key);
    await AsyncStorage.multiSet(entries);
  },

  async removeItem(key: string): Promise<void> {
    const chunkKeys = await getChunkKeys(key);
    if (chunkKeys.length > 0) await AsyncStorage.multiRemove(chunkKeys);
  },
};
