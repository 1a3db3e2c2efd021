import type { TFunction } from 'i18next';

import { ApiError } from '../../services/api/apiError';
import { isSessionError } from './useSession';

const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

function describeRateLimit(retryAfterSeconds: number | null, t: TFunction): string {
  const minuteCount = Math.max(1, Math.ceil((retryAfterSeconds ?? 0) / SECONDS_PER_MINUTE));
  return minuteCount > MINUTES_PER_HOUR
    ? t('account.errors.rateLimitedHours', { count: Math.ceil(minuteCount / MINUTES_PER_HOUR) })
    : t('account.errors.rateLimitedMinutes', { count: minuteCount });
}

export function isOfflineError(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'offline';
}

/** Any failure other than an `ApiError` comes from this phone's storage. */
export function describeApiError(error: unknown, t: TFunction): string {
  if (!(error instanceof ApiError)) return t('account.errors.storage');
  if (error.kind !== 'server') return t(`account.errors.${error.kind}`);
  if (isSessionError(error)) return t('account.errors.sessionExpired');
  if (error.status === 429) return describeRateLimit(error.retryAfterSeconds, t);
  switch (error.code) {
    case 'invalid_code':
      return t('account.errors.invalidCode');
    case 'mail_failed':
      return t('account.errors.mailFailed');
    case 'quota_exceeded':
      return t('account.errors.quotaExceeded');
    default:
      return t('account.errors.server');
  }
}
