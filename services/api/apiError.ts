/** `server` is an HTTP error response; the other kinds mean that no response arrived. */
export type ApiErrorKind = 'offline' | 'timeout' | 'unreachable' | 'cancelled' | 'server';

export interface ApiErrorDetails {
  status?: number;
  code?: string | null;
  retryAfterSeconds?: number | null;
  cause?: unknown;
}

/** The one failure type of every request to the server. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status: number | null;
  /** The `code` of the server's error body; null when a proxy answered in its place. */
  readonly code: string | null;
  readonly retryAfterSeconds: number | null;

  constructor(kind: ApiErrorKind, details: ApiErrorDetails = {}) {
    const statusText = details.status === undefined ? '' : ` with status ${details.status}`;
    super(`API request failed: ${kind}${statusText}`, { cause: details.cause });
    this.name = 'ApiError';
    this.kind = kind;
    this.status = details.status ?? null;
    this.code = details.code ?? null;
    this.retryAfterSeconds = details.retryAfterSeconds ?? null;
  }
}

/** Builds the error for a response whose `status` is 400 or above. */
export function createServerError(
  status: number,
  body: string,
  retryAfter: string | null | undefined,
): ApiError {
  const retryAfterSeconds = retryAfter && /^\d+$/.test(retryAfter) ? Number(retryAfter) : null;
  return new ApiError('server', { status, code: parseErrorCode(body), retryAfterSeconds });
}

function parseErrorCode(body: string): string | null {
  try {
    const { code } = JSON.parse(body) as { code?: unknown };
    return typeof code === 'string' ? code : null;
  } catch {
    return null;
  }
}
