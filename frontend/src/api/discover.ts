import type { ImageSource } from 'expo-image';

import { getServices } from '../services/services';
import { getAuthorizationHeaders, request } from './client';
import { getCredentials } from './credentials';
import type { AdCard, AdPage, ProfileDetail, SearchRequest, SearchResultPage } from './generated/schema';

export function searchMembers(body: SearchRequest): Promise<SearchResultPage> {
  return request('post', '/discover/search', { body });
}

export function fetchSwipeCandidates(body: SearchRequest): Promise<SearchResultPage> {
  return request('post', '/swipe/candidates', { body });
}

export function fetchProfileDetail(userId: string): Promise<ProfileDetail> {
  return request('get', '/profiles/{userId}', { path: { userId } });
}

export function fetchAds(): Promise<AdPage> {
  return request('get', '/ads');
}

/** The version in the URL makes the image cache drop an image that has been replaced. */
export function getAdImageSource({ id, updatedAt }: AdCard): ImageSource {
  return {
    uri: `${getServices().apiUrl}/ads/${id}/image?version=${encodeURIComponent(updatedAt)}`,
    headers: getAuthorizationHeaders(getCredentials().getToken()),
  };
}
