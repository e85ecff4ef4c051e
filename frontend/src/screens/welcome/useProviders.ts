import { useEffect, useState } from 'react';

import type { Provider } from '../../api/generated/schema';
import { getErrorText } from '../../api/errorText';
import { fetchProviders } from '../../api/signIn';
import { useIsOnline } from '../../store/connectivityStore';

interface ProvidersState {
  providers: Provider[] | null;
  errorText: string | null;
}

/** Returns the ways to sign in that the server offers. It asks again when the phone comes back online. */
export function useProviders(): ProvidersState & { reload(): void } {
  const isOnline = useIsOnline();
  const [reloadCount, setReloadCount] = useState(0);
  const [state, setState] = useState<ProvidersState>({ providers: null, errorText: null });

  useEffect(() => {
    if (!isOnline) return undefined;
    let isCurrent = true;
    fetchProviders().then(
      (providers) => isCurrent && setState({ providers, errorText: null }),
      (error: unknown) => isCurrent && setState({ providers: null, errorText: getErrorText(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [isOnline, reloadCount]);

  function reload(): void {
    setState({ providers: null, errorText: null });
    setReloadCount((count) => count + 1);
  }

  return { ...state, reload };
}
