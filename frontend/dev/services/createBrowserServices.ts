import { TextInput } from 'react-native';

import { openWebSocket } from '../../src/services/device/openWebSocket';
import type { KeyValueStorage, LocalFile, Services } from '../../src/services/services';
import { showToast } from '../../src/utils/toast';
import { PreviewSafeAreaProvider } from '../preview/PreviewSafeAreaProvider';
import { browserCallDevice } from './browserCallDevice';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileSharing } from './browserFileSharing';
import { BrowserInvertedList } from './BrowserInvertedList';
import { createTokenStorage } from './createTokenStorage';
import { getDevApiUrl } from './devApiUrl';
import { fakeBilling } from './fakeBilling';
import { fakePush } from './fakePush';
import { IframeSceneHost } from './IframeSceneHost';

// Each tab has its own sessionStorage, which makes it a device of its own.
const tabStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
};

async function createUploadBody({ uri, name, type }: LocalFile): Promise<FormData> {
  const content = await (await fetch(uri)).blob();
  const body = new FormData();
  body.append('file', new File([content], name, { type }));
  return body;
}

export function createBrowserServices(): Services {
  return {
    // End-to-end tests point one export at several servers through localStorage.
    apiUrl: localStorage.getItem('apiUrl') ?? getDevApiUrl(location.hostname),
    storage: tabStorage,
    tokenStorage: createTokenStorage(tabStorage),
    billing: fakeBilling,
    push: fakePush,
    openSocket: openWebSocket,
    createUploadBody,
    // A browser holds picked photos in memory only.
    deletePhotoFiles: () => undefined,
    outboxFiles: { saveFile: (uri) => uri, getFileUri: (fileId) => fileId, deleteFile: () => undefined },
    openSettings: async () => showToast('On a phone, this opens Settings.', { tone: 'info' }),
    reportError: (error) => console.error(error),
    fileSharing: browserFileSharing,
    callDevice: browserCallDevice,
    DatePicker: BrowserDatePicker,
    InvertedList: BrowserInvertedList,
    SafeAreaProvider: PreviewSafeAreaProvider,
    SceneHost: IframeSceneHost,
    SheetTextInput: TextInput,
  };
}
