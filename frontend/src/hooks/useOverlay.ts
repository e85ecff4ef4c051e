import { useEffect, useEffectEvent } from 'react';

import { registerOverlay } from '../store/overlayStore';

/** While `isOpen`, hides the screens from screen readers and lets `closeOverlays` call `onClose`. */
export function useOverlay(isOpen: boolean, onClose: () => void): void {
  const handleClose = useEffectEvent(onClose);
  useEffect(() => (isOpen ? registerOverlay({ close: () => handleClose() }) : undefined), [isOpen]);
}
