import axios, { type AxiosProgressEvent } from 'axios';

import { getServices } from '../services/services';
import { ApiError } from './ApiError';
import { getCredentials } from './credentials';
import type { paths } from './generated/schema';

const REQUEST_TIMEOUT_MS = 15_000;

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths of the OpenAPI file that have an operation for `M`. */
export type PathFor<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type Operation<M extends Method, P extends keyof paths> = paths[P][M];
type JsonContent<T> = T extends { content: { 'application/json': infer Json } } ? Json : void;

export type ResponseBody<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

export type RequestBody<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { requestBody?: { content: infer Content } }
    ? Content extends { 'application/json': infer Json }
      ? Json
      : Content extends { 'multipart/form-data': unknown }
        ? FormData
        : undefined
    : undefined;

type UrlParameters<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { parameters: infer Parameters } ? Omit<Parameters, 'header' | 'cookie'> : never;

type BodyOption<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { requestBody: unknown } ? { body: RequestBody<M, P> } : { body?: RequestBody<M, P> };

interface TransportOptions {
  /** Replaces the token of the current session. A 401 then leaves that session alone. */
  token?: string;
  /** Exempts the request from `abortRequests`. */
  outlivesSession?: boolean;
  timeoutMs?: number;
  onUploadProgress?: (event: AxiosProgressEvent) => void;
}

type RequestOptions<M extends Method, P extends keyof paths> = UrlParameters<M, P> &
  BodyOption<M, P> &
  TransportOptions;

interface UntypedOptions extends TransportOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

// Expo's fetch cannot send a multipart file from disk, so axios must stay on XMLHttpRequest.
export const httpClient = axios.create({ adapter: 'xhr' });

let sessionAbortController = new AbortController();

/** Rejects every request in flight, so that no response reaches the stores of a later session. */
export function abortRequests(): void {
  sessionAbortController.abort();
  sessionAbortController = new AbortController();
}

export function getAuthorizationHeaders(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

/** Calls an operation of the OpenAPI file and returns its JSON. Every failure is an `ApiError`. */
export function request<M extends Method, P extends PathFor<M>>(
  method: M,
  pathTemplate: P,
  ...options: object extends RequestOptions<M, P> ? [RequestOptions<M, P>?] : [RequestOptions<M, P>]
): Promise<ResponseBody<M, P>>;
export async function request(method: Method, pathTemplate: string, options: UntypedOptions = {}): Promise<unknown> {
  const { getToken, onUnauthorized } = getCredentials();
  const token = options.token ?? getToken();
  try {
    const response = await httpClient.request({
      method,
      baseURL: getServices().apiUrl,
      url: pathTemplate.replace(/{(\w+)}/g, (_, name: string) => encodeURIComponent(String(options.path?.[name]))),
      params: options.query,
      data: options.body,
      headers: getAuthorizationHeaders(token),
      timeout: options.timeoutMs ?? REQUEST_TIMEOUT_MS,
      signal: options.outlivesSession ? undefined : sessionAbortController.signal,
      onUploadProgress: options.onUploadProgress,
    });
    return response.data;
  } catch (error) {
    if (!axios.isAxiosError(error)) throw error;
    if (error.response?.status === 401 && token !== null && token === getToken()) onUnauthorized();
    throw ApiError.createFromAxiosError(error);
  }
}
