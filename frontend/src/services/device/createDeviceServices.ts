import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '../services';
import { callDevice } from './callDevice';
import { reportError } from './crashReports';
import { DatePicker } from './DatePicker';
import { fileSharing } from './fileSharing';
import { InvertedList } from './InvertedList';
import { createUploadBody, deletePhotoFiles, outboxFiles } from './localFiles';
import { nullBilling } from './nullBilling';
import { nullPush } from './nullPush';
import { openWebSocket } from './openWebSocket';
import { tokenStorage } from './tokenStorage';
import { WebViewSceneHost } from './WebViewSceneHost';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    storage: AsyncStorage,
    tokenStorage,
    billing: nullBilling,
    push: nullPush,
    openSocket: openWebSocket,
    createUploadBody,
    deletePhotoFiles,
    outboxFiles,
    openSettings: () => Linking.openSettings(),
    reportError,
    fileSharing,
    callDevice,
    DatePicker,
    InvertedList,
    SafeAreaProvider,
    SceneHost: WebViewSceneHost,
    SheetTextInput: BottomSheetTextInput,
  };
}
