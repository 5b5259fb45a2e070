import { useEffect, useState } from 'react';
import type { WxtStorageItem } from 'wxt/utils/storage';

/** Returns the item's current value, or undefined until the first read completes. */
export function useStorageItem<Value>(
  item: Pick<WxtStorageItem<Value, Record<string, unknown>>, 'getValue' | 'watch'>,
): Value | undefined {
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    void item.getValue().then(setValue);
    return item.watch(setValue);
  }, [item]);
  return value;
}
