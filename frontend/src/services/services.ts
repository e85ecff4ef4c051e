import type { SceneName } from '@porchlight/scenes/protocol';
import type { ComponentType, PropsWithChildren, Ref } from 'react';
import type { TextInputProps } from 'react-native';

import type { CallDevice } from './callDevice';
import type { Billing } from './billing';
import type { InvertedListComponent } from './invertedList';
import type { Push } from './push';
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
  /** The tokens of sessions that ended on this device and that the server has not revoked yet. */
  getUnrevokedTokens(): Promise<string[]>;
  setUnrevokedTokens(tokens: string[]): Promise<void>;
}

export interface SocketHandlers {
  onOpen(): void;
  onFrame(frame: string): void;
  onClose(code: number): void;
}

export interface SocketConnection {
  send(frame: string): void;
  /** Closes the connection. No handler is called afterwards. */
  close(): void;
}

export interface LocalFile {
  uri: string;
  name: string;
  /** A full MIME type, such as `image/jpeg`. */
  type: string;
}

/** Holds the files of queued writes where the system does not purge them, as it does the cache directory. */
export interface OutboxFiles {
  /** Moves the file at `uri` into the storage, and returns its id. */
  saveFile(uri: string): string;
  /** Store the id instead of this URI, which changes when iOS updates the app. */
  getFileUri(fileId: string): string;
  deleteFile(fileId: string): void;
}

export interface Download extends Omit<LocalFile, 'uri'> {
  url: string;
  headers: Record<string, string>;
}

export interface FileSharing {
  /** Saves a response in the app's private storage. Rejects unless its status is a success. */
  downloadFile(download: Download): Promise<LocalFile>;
  /** Opens the share sheet. */
  shareFile(file: LocalFile): Promise<void>;
  deleteDownloads(): Promise<void>;
}

/** The picker is open for as long as it is mounted. */
export interface DatePickerProps {
  accessibilityLabel: string;
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onChange(date: Date): void;
  /** Called when a picker that is a system dialog closes. An inline picker never calls it. */
  onClose(): void;
}

export interface SceneHostHandle {
  postMessage(data: string): void;
}

/** Runs the page of a scene, which can neither navigate nor reach the network. */
export interface SceneHostProps {
  ref: Ref<SceneHostHandle>;
  name: SceneName;
  onMessage(data: string): void;
  /** Called when the system ends the page's process. */
  onTerminate(): void;
}

/** Everything that differs between a phone, the browser preview and tests. An entry point supplies it. */
export interface Services {
  /** The origin of the server, without a trailing slash. */
  apiUrl: string;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  billing: Billing;
  push: Push;
  openSocket(url: string, handlers: SocketHandlers): SocketConnection;
  /** Returns a multipart body whose `file` field holds `file`. Rejects if the file no longer exists. */
  createUploadBody(file: LocalFile): Promise<FormData>;
  /** Deletes the app's copies of the photos that the member picked or took, those of `outboxFiles` too. */
  deletePhotoFiles(): void;
  outboxFiles: OutboxFiles;
  openSettings(): Promise<void>;
  reportError(error: unknown): void;
  fileSharing: FileSharing;
  callDevice: CallDevice;
  DatePicker: ComponentType<DatePickerProps>;
  InvertedList: InvertedListComponent;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  SceneHost: ComponentType<SceneHostProps>;
  SheetTextInput: ComponentType<TextInputProps>;
}

let currentServices: Services | null = null;

export function setServices(services: Services): void {
  currentServices = services;
}

export function getServices(): Services {
  if (currentServices === null) {
    throw new Error('getServices was called before initializeApp(services)');
  }
  return currentServices;
}
