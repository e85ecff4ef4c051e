import { AxiosError, CanceledError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { EchoSocketServer } from '../../dev/services/EchoSocketServer';
import { ApiError } from '../api/ApiError';
import { httpClient, type Method, type PathFor, type RequestBody, type ResponseBody } from '../api/client';
import type { ErrorCode, ErrorDetails, ServerEvent } from '../api/generated/schema';
import type { Page } from '../store/cachedList';

export interface MockRequest<Body = unknown> {
  path: Record<string, string>;
  query: Record<string, unknown>;
  body: Body;
  token: string | null;
}

interface Route {
  method: Method;
  pathTemplate: string;
  handle(request: MockRequest): unknown;
  requests: MockRequest[];
}

let routes: Route[] = [];

export const socketServer = new EchoSocketServer(() => ({ type: 'auth.ok' }));

/** Returns an error that a route handler throws to respond with `status`. */
export function createHttpError(status: number, code: ErrorCode, details: Partial<ErrorDetails> = {}): ApiError {
  return new ApiError(
    { code, message: `mock ${code}`, details: { availableAt: null, fields: [], ...details } },
    status,
  );
}

/** Returns the event with which the socket server refuses an event of `eventType`. */
export function createErrorEvent(eventType: string, httpError: ApiError, clientId: string | null = null): ServerEvent {
  const { status, code, message, details } = httpError;
  if (status === null || code === 'unreachable') throw new Error(`httpError with code=${code} has no response`);
  return { type: 'error', status, eventType, clientId, error: { code, message, details } };
}

/** Returns the page of `items` at `cursor`, which is the index of its first item. */
export function getPage<Item>(items: Item[], cursor: unknown, pageSize = 30): Page<Item> {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + pageSize;
  return { items: items.slice(startIndex, endIndex), nextCursor: endIndex < items.length ? String(endIndex) : null };
}

/**
 * Responds to an operation with `handle` and returns the array that collects its requests. A later call for the same
 * operation takes precedence. A request that no route matches fails like one to an unreachable server.
 */
export function mockRoute<M extends Method, P extends PathFor<M>>(
  method: M,
  pathTemplate: P,
  handle: (request: MockRequest<RequestBody<M, P>>) => ResponseBody<M, P> | Promise<ResponseBody<M, P>>,
): MockRequest<RequestBody<M, P>>[] {
  const requests: MockRequest<RequestBody<M, P>>[] = [];
  routes.unshift({ method, pathTemplate, handle, requests });
  return requests;
}

function matchPath(pathTemplate: string, url: string): RegExpExecArray | null {
  return new RegExp(`^${pathTemplate.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`).exec(url);
}

async function respond(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const { method, url = '' } = config;
  const route = routes.find((candidate) => candidate.method === method && matchPath(candidate.pathTemplate, url));
  const createResponse = (status: number, data: unknown) => ({ status, data, statusText: '', headers: {}, config });
  try {
    if (!route) throw ApiError.createUnreachable(`no mock route for ${method} ${url}`);
    const request: MockRequest = {
      path: { ...matchPath(route.pathTemplate, url)?.groups },
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: config.headers.Authorization?.toString().replace('Bearer ', '') ?? null,
    };
    route.requests.push(request);
    return createResponse(200, await route.handle(request));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const { status, code, message, details } = error;
    const response = status === null ? undefined : createResponse(status, { error: { code, message, details } });
    throw new AxiosError(message, undefined, config, undefined, response);
  }
}

export function resetMockServer(): void {
  routes = [];
  socketServer.reset();
  httpClient.defaults.adapter = (config) =>
    new Promise((resolve, reject) => {
      const handleAbort = () => reject(new CanceledError());
      config.signal?.addEventListener?.('abort', handleAbort);
      void respond(config)
        .then(resolve, reject)
        .then(() => config.signal?.removeEventListener?.('abort', handleAbort));
    });
}
