import { getServices, type LocalFile } from '../services/services';
import { request, type ResponseBody } from './client';

const UPLOAD_TIMEOUT_MS = 120_000;

/** Uploads `photo`, reporting the fraction sent, from 0 to 1, to `onProgress`. */
export async function uploadPhoto(
  photo: LocalFile,
  onProgress?: (fraction: number) => void,
): Promise<ResponseBody<'post', '/media'>> {
  return request('post', '/media', {
    body: await getServices().createUploadBody(photo),
    timeoutMs: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
}
