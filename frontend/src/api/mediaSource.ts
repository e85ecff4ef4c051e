import type { ImageSource } from 'expo-image';

import { getServices } from '../services/services';
import { getAuthorizationHeaders } from './client';
import { getCredentials } from './credentials';

export type MediaSize = 'thumbnail' | 'full';

/** Returns the expo-image source of a stored image. The token travels in a header, never in the URL. */
export function getMediaSource(mediaKey: string, size: MediaSize): ImageSource {
  const query = size === 'thumbnail' ? '?size=thumbnail' : '';
  return {
    uri: `${getServices().apiUrl}/media/${encodeURIComponent(mediaKey)}${query}`,
    headers: getAuthorizationHeaders(getCredentials().getToken()),
  };
}
