import { subscribe } from '../api/socket';
import { onResync } from './connectivityStore';
import { createMemberStore } from './memberStore';

/** Photos that were hidden after a list or profile that names them was fetched. */
const useHiddenPhotoStore = createMemberStore<{ photoKeys: string[] }>({ photoKeys: [] });

export function useIsPhotoHidden(photoKey: string | null): boolean {
  return useHiddenPhotoStore(({ photoKeys }) => photoKey !== null && photoKeys.includes(photoKey));
}

export function subscribeToPhotoEvents(): void {
  subscribe('photo.updated', ({ photoKey, isHidden }) =>
    useHiddenPhotoStore.setState(({ photoKeys }) => ({
      photoKeys: isHidden ? [...photoKeys, photoKey] : photoKeys.filter((key) => key !== photoKey),
    })),
  );
  // A restoration may have been missed, and the lists that are fetched next omit whatever is still hidden.
  onResync(() => useHiddenPhotoStore.setState({ photoKeys: [] }));
}
