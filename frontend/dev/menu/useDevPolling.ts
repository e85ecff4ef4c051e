import { useEffect, useState } from 'react';

import { requestDev } from './devApi';

const POLL_INTERVAL_MS = 2_000;

/** Returns the latest result of a dev route, or null while the server is starting or unreachable. */
export function useDevPolling<Result>(path: string): Result | null {
  const [result, setResult] = useState<Result | null>(null);

  useEffect(() => {
    const poll = () => requestDev<Result>('get', path).then(setResult, () => setResult(null));
    void poll();
    const interval = setInterval(poll, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [path]);

  return result;
}
