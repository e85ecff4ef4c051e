import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { onSocketStatusChange, setSocketNetworkAvailable, verifySocket } from '../api/socket';
import { createEmitter, type Unsubscribe } from '../utils/createEmitter';

interface ConnectivityState {
  isOnline: boolean;
  isSocketConnected: boolean;
  isAppActive: boolean;
}

export const useConnectivityStore = create<ConnectivityState>()(() => ({
  isOnline: true,
  isSocketConnected: false,
  isAppActive: true,
}));

const resyncEmitter = createEmitter();

/** Whether the device has a network. The server may still be unreachable. */
export function useIsOnline(): boolean {
  return useConnectivityStore((state) => state.isOnline);
}

/** Calls `listener` whenever events may have been missed: after the socket connects, and on return to the foreground. */
export function onResync(listener: () => void): Unsubscribe {
  return resyncEmitter.subscribe(listener);
}

export function setIsOnline(isOnline: boolean): void {
  if (isOnline === useConnectivityStore.getState().isOnline) return;
  useConnectivityStore.setState({ isOnline });
  setSocketNetworkAvailable(isOnline);
}

export function setIsAppActive(isAppActive: boolean): void {
  useConnectivityStore.setState({ isAppActive });
  if (!isAppActive) return;
  verifySocket();
  if (useConnectivityStore.getState().isSocketConnected) resyncEmitter.emit();
}

export function subscribeToConnectivity(): void {
  // NetInfo's reachability probe would contact a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => setIsOnline(isConnected !== false));
  AppState.addEventListener('change', (status) => setIsAppActive(status === 'active'));
  onSocketStatusChange((isSocketConnected) => {
    useConnectivityStore.setState({ isSocketConnected });
    if (isSocketConnected) resyncEmitter.emit();
  });
}
