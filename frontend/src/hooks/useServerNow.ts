import { useEffect, useState } from 'react';

import { useServerClockStore } from '../store/serverClock';

/** Returns the server's time, and renders again every `intervalMs`. */
export function useServerNow(intervalMs: number): Date {
  const offsetMs = useServerClockStore((state) => state.offsetMs);
  const [deviceNowMs, setDeviceNowMs] = useState(Date.now);

  useEffect(() => {
    const interval = setInterval(() => setDeviceNowMs(Date.now()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);

  return new Date(deviceNowMs + offsetMs);
}
