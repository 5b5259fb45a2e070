import AsyncStorage from '@react-native-async-storage/async-storage';

import { chunkedStorage } from './chunked-storage';

async function getStoredValues() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value);
}

describe('chunkedStorage', () => {
  it('reads back a value of several chunks', async () => {
    const value = Array.from({ length: 500_000 }, (_, index) => index).join();

    await chunkedStorage.setItem('cache', value);

    expect(await chunkedStorage.getItem('cache')).toBe(value);
  });

  it("keeps each entry under Android's 2 MB limit for three-byte characters", async () => {
    await chunkedStorage.setItem('cache', '家'.repeat(1_200_000));

    const byteCounts = (await getStoredValues()).map((value) => Buffer.byteLength(value));
    expect(byteCounts).toEqual([1_500_000, 1_500_000, 600_000]);
  });

  it('does not split a surrogate pair', async () => {
    await chunkedStorage.setItem('cache', `${'a'.repeat(499_999)}🏠`);

    expect((await getStoredValues())[1]).toBe('🏠');
  });

  it('leaves no chunk of a longer previous value', async () => {
    await chunkedStorage.setItem('cache', 'a'.repeat(1_200_000));

    await chunkedStorage.setItem('cache', 'short');

    expect(await getStoredValues()).toEqual(['short']);
  });

  it('keeps the previous value when the write fails', async () => {
    await chunkedStorage.setItem('cache', 'previous');
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));

    await expect(chunkedStorage.setItem('cache', 'next')).rejects.toThrow('full');
    expect(await chunkedStorage.getItem('cache')).toBe('previous');
  });

  it('removes a value whose write is still in progress', async () => {
    await Promise.all([
      chunkedStorage.setItem('cache', 'value'),
      chunkedStorage.removeItem('cache'),
    ]);

    expect(await getStoredValues()).toEqual([]);
  });

  it('keeps the previous value when the next one exceeds the length limit', async () => {
    await chunkedStorage.setItem('cache', 'previous');

    await expect(chunkedStorage.setItem('cache', 'a'.repeat(15_000_001))).rejects.toThrow(
      RangeError,
    );
    expect(await chunkedStorage.getItem('cache')).toBe('previous');
  });

  it('removes only the chunks of the given key', async () => {
    await AsyncStorage.setItem('session', 'tokens');
    await chunkedStorage.setItem('cache', 'value');

    await chunkedStorage.removeItem('cache');

    expect(await getStoredValues()).toEqual(['tokens']);
  });
});
