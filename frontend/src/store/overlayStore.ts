import { Keyboard } from 'react-native';
import { create } from 'zustand';

import type { Unsubscribe } from '../utils/createEmitter';

interface Overlay {
  close(): void;
}

/** The open sheets, dialogs and native modals. All of them are drawn above every screen of the navigator. */
const useOverlayStore = create<{ overlays: Overlay[] }>()(() => ({ overlays: [] }));

export function registerOverlay(overlay: Overlay): Unsubscribe {
  useOverlayStore.setState(({ overlays }) => ({ overlays: [...overlays, overlay] }));
  return () => useOverlayStore.setState(({ overlays }) => ({ overlays: overlays.filter((item) => item !== overlay) }));
}

export function useIsOverlayOpen(): boolean {
  return useOverlayStore(({ overlays }) => overlays.length > 0);
}

/** Closes the overlays and the keyboard, which would cover a screen that opens without the member leaving them. */
export function closeOverlays(): void {
  Keyboard.dismiss();
  useOverlayStore.getState().overlays.forEach((overlay) => overlay.close());
}
