import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { Keyboard } from 'react-native';

type Phase = 'closed' | 'opening' | 'open' | 'closing';

interface SheetPresentation {
  modalRef: RefObject<BottomSheetModal | null>;
  handleChange: (snapIndex: number) => void;
  handleDismiss: () => void;
}

/**
 * Drives BottomSheetModal's imperative API from `isOpen`, and calls `onClose` when a gesture dismisses it.
 * The modal stops responding if `dismiss` precedes its mount or `present` interrupts its dismissal,
 * so each call waits for the previous transition to end.
 */
export function useSheetPresentation(isOpen: boolean, onClose: () => void): SheetPresentation {
  const modalRef = useRef<BottomSheetModal>(null);
  const phaseRef = useRef<Phase>('closed');
  // The modal does not re-render while it closes, so its callbacks read `isOpen` through a ref.
  const isOpenRef = useRef(isOpen);

  const startTransition = useCallback(() => {
    if (isOpenRef.current && phaseRef.current === 'closed') {
      phaseRef.current = 'opening';
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (!isOpenRef.current && phaseRef.current === 'open') {
      phaseRef.current = 'closing';
      modalRef.current?.dismiss();
    }
  }, []);

  useEffect(() => {
    isOpenRef.current = isOpen;
    startTransition();
  }, [isOpen, startTransition]);

  function handleChange(snapIndex: number): void {
    if (snapIndex >= 0 && phaseRef.current === 'opening') {
      phaseRef.current = 'open';
      startTransition();
    }
  }

  function handleDismiss(): void {
    const isGesture = phaseRef.current !== 'closing';
    phaseRef.current = 'closed';
    if (isGesture) {
      onClose();
    } else {
      startTransition();
    }
  }

  return { modalRef, handleChange, handleDismiss };
}
