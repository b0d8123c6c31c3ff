import type { ErrorBody, ErrorCode } from './schema';

/** `UNREACHABLE` stands for a request that got no response within the timeout. */
export type ApiErrorCode = ErrorCode | 'UNREACHABLE';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The HTTP status, or 0 without a response. */
  readonly status: number;
  readonly fields: Record<string, string>;

  constructor(status: number, body: Omit<ErrorBody, 'code'> & { code: ApiErrorCode }) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
  }
}

const GATEWAY_STATUSES = [502, 503, 504];

function parseErrorBody(responseText: string): ErrorBody | undefined {
  try {
    const body: ErrorBody = JSON.parse(responseText);
    return typeof body.code === 'string' ? body : undefined;
  } catch {
    return undefined;
  }
}

/** Reads a failed response. One without an ErrorBody counts as a server fault. */
export function parseApiError(status: number, responseText: string): ApiError {
  return new ApiError(
    status,
    parseErrorBody(responseText) ?? {
      code: 'INTERNAL_ERROR',
      message: `status ${status} without an error body`,
    },
  );
}

/** Whether a reverse proxy answered in place of a server that it could not reach. */
export function isGatewayError(status: number, responseText: string): boolean {
  return GATEWAY_STATUSES.includes(status) && !parseErrorBody(responseText);
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the server refused the request for certain. After any other error, a write may have happened. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}
