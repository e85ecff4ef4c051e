import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { LocalFile, Services } from '../services';
import { callDevice } from './callDevice';
import { reportError } from './crashReports';
import { DatePicker } from './DatePicker';
import { fileSharing } from './fileSharing';
import { deletePhotoFiles } from './deletePhotoFiles';
import { InvertedList } from './InvertedList';
import { nullBilling } from './nullBilling';
import { nullPush } from './nullPush';
import { openWebSocket } from './openWebSocket';
import { tokenStorage } from './tokenStorage';
import { WebViewSceneHost } from './WebViewSceneHost';

declare global {
  interface FormData {
    /** React Native streams the file at `uri` from disk. */
    append(name: string, file: LocalFile): void;
  }
}

async function createUploadBody({ uri, name, type }: LocalFile): Promise<FormData> {
  const body = new FormData();
  body.append('file', { uri, name, type });
  return body;
}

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
