import { TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createTokenStorage } from '../../dev/services/createTokenStorage';
import { fakePush } from '../../dev/services/fakePush';
import { DatePicker } from '../services/device/DatePicker';
import { InvertedList } from '../services/device/InvertedList';
import { nullBilling } from '../services/device/nullBilling';
import type { KeyValueStorage, Services } from '../services/services';
import { FakeSceneHost } from './fakeScene';
import { fakeCallDevice } from './fakeCallDevice';
import { socketServer } from './mockServer';

/** What the device has on disk. */
export const storedItems = new Map<string, string>();

const storage: KeyValueStorage = {
  getItem: async (key) => storedItems.get(key) ?? null,
  setItem: async (key, value) => void storedItems.set(key, value),
  removeItem: async (key) => void storedItems.delete(key),
  getAllKeys: async () => [...storedItems.keys()],
};

/** Use `jest.spyOn(testServices, name)` to observe or replace a function. */
export const testServices: Services = {
  apiUrl: 'http://localhost',
  storage,
  tokenStorage: createTokenStorage(storage),
  billing: { ...nullBilling },
  push: { ...fakePush },
  openSocket: socketServer.openSocket,
  createUploadBody: async () => new FormData(),
  deletePhotoFiles: jest.fn(),
  outboxFiles: { saveFile: () => 'file-id', getFileUri: (fileId) => `file:///outbox/${fileId}`, deleteFile: jest.fn() },
  openSettings: jest.fn(async () => undefined),
  reportError: jest.fn(),
  fileSharing: {
    downloadFile: jest.fn(async ({ name, type }) => ({ uri: `file:///downloads/${name}`, name, type })),
    shareFile: jest.fn(async () => undefined),
    deleteDownloads: jest.fn(async () => undefined),
  },
  callDevice: fakeCallDevice,
  DatePicker,
  InvertedList,
  SafeAreaProvider,
  SceneHost: FakeSceneHost,
  SheetTextInput: TextInput,
};
