import { createMemberStore } from './memberStore';

const MAX_REVEALED_COUNT = 200;

const useRevealedImageStore = createMemberStore<{ mediaKeys: string[] }>({ mediaKeys: [] }, { name: 'revealedImages' });

export function useIsImageRevealed(mediaKey: string | null): boolean {
  return useRevealedImageStore(({ mediaKeys }) => mediaKey !== null && mediaKeys.includes(mediaKey));
}

export function revealImage(mediaKey: string): void {
  useRevealedImageStore.setState(({ mediaKeys }) => ({
    mediaKeys: [mediaKey, ...mediaKeys].slice(0, MAX_REVEALED_COUNT),
  }));
}
