import type { StoreApi, UseBoundStore } from 'zustand';

import { createMemberStore } from './memberStore';
import { getToken } from './sessionStore';

export interface ValueState<Value> {
  /** Null until the first response, in this run of the app or an earlier one. */
  value: Value | null;
  /** Why the latest refresh failed. */
  error: unknown;
}

export interface CachedValue<Value> {
  useStore: UseBoundStore<StoreApi<ValueState<Value>>>;
  /** Records a failure in the state and never rejects. */
  refresh: () => Promise<void>;
  /** Stores the response of a write, and discards the response of any refresh in flight. */
  setValue: (value: Value) => void;
}

/** Creates the cache of one server value. It survives a restart and is cleared with the session. */
export function createCachedValue<Value>(name: string, fetchValue: () => Promise<Value>): CachedValue<Value> {
  const useStore = createMemberStore<ValueState<Value>>(
    { value: null, error: null },
    { name, partialize: ({ value }) => ({ value }) },
  );
  let latestRequestId = 0;

  function setValue(value: Value): void {
    latestRequestId += 1;
    useStore.setState({ value, error: null });
  }

  async function refresh(): Promise<void> {
    const requestId = ++latestRequestId;
    const token = getToken();
    const isCurrent = () => requestId === latestRequestId && token === getToken();
    useStore.setState({ error: null });
    try {
      const value = await fetchValue();
      if (isCurrent()) setValue(value);
    } catch (error) {
      if (isCurrent()) useStore.setState({ error });
    }
  }

  return { useStore, refresh, setValue };
}
