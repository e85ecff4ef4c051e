import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { CachedValue, ValueState } from '../store/cachedValue';
import { onResync } from '../store/connectivityStore';

/** Returns the cached value at once, and refreshes it when the screen gains focus or the connection returns. */
export function useCachedValue<Value>({ useStore, refresh }: CachedValue<Value>): ValueState<Value> {
  useFocusEffect(
    useCallback(() => {
      void refresh();
      return onResync(() => void refresh());
    }, [refresh]),
  );
  return useStore();
}
