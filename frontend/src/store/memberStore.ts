import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { getServices } from '../services/services';

const STORAGE_KEY_PREFIX = 'member:';

interface PersistenceOptions<State> {
  /** The storage key, unique among stores. */
  name: string;
  /** Selects what to persist. Keep it small: Android cannot read an entry over 2 MB. */
  partialize?: (state: State) => Partial<State>;
}

const resetFunctions: (() => void)[] = [];
const hydrateFunctions: (() => Promise<void> | void)[] = [];
let lastWrite: Promise<void> = Promise.resolve();

const memberStorage: StateStorage = {
  getItem: (key) => getServices().storage.getItem(key),
  removeItem: (key) => getServices().storage.removeItem(key),
  setItem(key, value) {
    // The state stays in memory when the disk is full, so the app keeps working until it restarts.
    lastWrite = getServices()
      .storage.setItem(key, value)
      .catch((error: unknown) => console.error(`storage.setItem failed for key=${key}`, error));
    return lastWrite;
  },
};

/**
 * Creates a zustand store for data of the signed-in member. Sign-out, or the sign-in of another member, resets it
 * to `initialState`. With `persistence` it also survives a restart, and is restored before the first screen renders.
 */
export function createMemberStore<State extends object>(
  initialState: State,
  persistence?: PersistenceOptions<State>,
): UseBoundStore<StoreApi<State>> {
  const store = persistence ? createPersistentStore(initialState, persistence) : create<State>()(() => initialState);
  resetFunctions.push(() => store.setState(initialState, true));
  return store;
}

function createPersistentStore<State extends object>(
  initialState: State,
  { name, partialize = (state) => state }: PersistenceOptions<State>,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name: STORAGE_KEY_PREFIX + name,
      storage: createJSONStorage(() => memberStorage),
      partialize,
      skipHydration: true,
    }),
  );
  hydrateFunctions.push(() => store.persist.rehydrate());
  return store;
}

/** Resolves when every earlier change is on disk. The storage applies writes in order. */
export function waitForPersistence(): Promise<void> {
  return lastWrite;
}

/** Restores every persistent store. One whose entry is unreadable keeps its initial state. */
export async function hydrateMemberStores(): Promise<void> {
  await Promise.all(hydrateFunctions.map((hydrate) => hydrate()));
}

export async function clearMemberStores(): Promise<void> {
  resetFunctions.forEach((reset) => reset());
  const { storage } = getServices();
  const memberKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(STORAGE_KEY_PREFIX));
  await Promise.all(memberKeys.map((key) => storage.removeItem(key)));
}
