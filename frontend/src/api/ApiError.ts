import type { AxiosError } from 'axios';

import type { ErrorBody, ErrorCode, ErrorDetails } from './generated/schema';

/** `unreachable` stands for every failure without a response: no network, a timeout or an aborted request. */
export type ApiErrorCode = ErrorCode | 'unreachable';

const RETRYABLE_CODES: readonly ApiErrorCode[] = [
  'unreachable',
  'internal_error',
  'service_unavailable',
  'rate_limited',
];
const CODES_BY_STATUS: Record<number, ErrorCode> = { 413: 'payload_too_large', 429: 'rate_limited' };

const NO_DETAILS: ErrorDetails = { availableAt: null, fields: [] };

type ErrorFields = Omit<ErrorBody, 'code'> & { code: ApiErrorCode };

function isErrorEnvelope(data: unknown): data is { error: ErrorBody } {
  return typeof data === 'object' && data !== null && 'error' in data && typeof data.error === 'object';
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly details: ErrorDetails;
  /** The HTTP status, or null when there was no response. */
  readonly status: number | null;

  constructor({ code, message, details }: ErrorFields, status: number | null = null) {
    super(message);
    this.code = code;
    this.details = details;
    this.status = status;
  }

  /** Whether the same request can succeed later without any change. */
  get isRetryable(): boolean {
    return RETRYABLE_CODES.includes(this.code);
  }

  static createUnreachable(message: string): ApiError {
    return new ApiError({ code: 'unreachable', message, details: NO_DETAILS });
  }

  static createFromAxiosError({ response, message }: AxiosError): ApiError {
    if (response === undefined) return ApiError.createUnreachable(message);
    if (isErrorEnvelope(response.data)) return new ApiError(response.data.error, response.status);
    // A proxy in front of the server answers without the envelope.
    const code = CODES_BY_STATUS[response.status] ?? 'internal_error';
    return new ApiError({ code, message, details: NO_DETAILS }, response.status);
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
