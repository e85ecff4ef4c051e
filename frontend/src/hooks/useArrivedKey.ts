import { useState } from 'react';

/** Returns `newestKey`, the key of a list's newest row, or undefined if that row was the first newest one. */
export function useArrivedKey(newestKey: string | undefined): string | undefined {
  const [initialKey, setInitialKey] = useState(newestKey);
  if (initialKey === undefined && newestKey !== undefined) setInitialKey(newestKey);
  return newestKey === initialKey ? undefined : newestKey;
}
