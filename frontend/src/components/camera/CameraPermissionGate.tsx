import { useCameraPermissions } from 'expo-camera';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { getServices } from '../../services/services';
import { Screen } from '../Screen';
import { ScrollingEmptyState } from '../ScrollingEmptyState';

interface CameraPermissionGateProps {
  onCancel: () => void;
  children: ReactNode;
}

/** Requests the camera permission, and renders `children` once it is granted. */
export function CameraPermissionGate({ onCancel, children }: CameraPermissionGateProps): ReactNode {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });

  // The member may grant the permission in the system settings and come back.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (permission?.granted) {
    return children;
  }
  return (
    <Screen>
      {permission && (
        <ScrollingEmptyState
          art="permission"
          title="Camera access is off"
          body="Allow the camera in your phone’s Settings to take a photo, or choose one from your library."
          action={{ label: 'Open Settings', onPress: () => void getServices().openSettings() }}
          secondaryAction={{ label: 'Not now', onPress: onCancel }}
        />
      )}
    </Screen>
  );
}
