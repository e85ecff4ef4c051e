import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useOverlay } from '../../hooks/useOverlay';
import { closeCamera, useCameraStore } from '../../store/photoPicker';
import { CameraPermissionGate } from './CameraPermissionGate';
import { Viewfinder } from './Viewfinder';

function cancelCamera(): void {
  closeCamera(null);
}

/** Shows the camera that `selectPhotos` requests. Mount it once, at the root. */
export function CameraHost(): ReactElement | null {
  const isOpen = useCameraStore((state) => state.resolve !== null);
  const isMotionReduced = useReducedMotion();
  useOverlay(isOpen, cancelCamera);
  if (!isOpen) {
    return null;
  }
  return (
    <Modal
      animationType={isMotionReduced ? 'fade' : 'slide'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={cancelCamera}
    >
      <CameraPermissionGate onCancel={cancelCamera}>
        <Viewfinder onCapture={closeCamera} onCancel={cancelCamera} />
      </CameraPermissionGate>
    </Modal>
  );
}
