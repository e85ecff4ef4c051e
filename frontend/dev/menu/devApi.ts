import { getAuthorizationHeaders, httpClient } from '../../src/api/client';
import { getServices } from '../../src/services/services';
import { getToken } from '../../src/store/sessionStore';

const DEV_REQUEST_TIMEOUT_MS = 15_000;

/** Calls a route of the dev server. These routes are not in the OpenAPI file, so the caller states the result type. */
export async function requestDev<Result = void>(method: 'get' | 'post', path: string, body?: object): Promise<Result> {
  const response = await httpClient.request<Result>({
    method,
    url: `${getServices().apiUrl}/dev${path}`,
    data: body,
    headers: getAuthorizationHeaders(getToken()),
    timeout: DEV_REQUEST_TIMEOUT_MS,
  });
  return response.data;
}
