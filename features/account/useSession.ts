import { create } from 'zustand';

import { ApiError } from '../../services/api/apiError';
import type { KeyValueStore } from '../../services/storage/keyValueStore';

export type Session =
  | { status: 'signedIn'; email: string; token: string }
  | { status: 'expired'; email: string; token: null }
  /** `email` is the address last signed in on this phone, or null if there has been none. */
  | { status: 'signedOut'; email: string | null; token: null };

export interface Credentials {
  email: string;
  token: string;
}

export const SESSION_STORAGE_KEY = 'session';

export const useSession = create<Session>(() => ({
  status: 'signedOut',
  email: null,
  token: null,
}));

/** An unreadable secure store leaves the phone signed out: it must not keep the ledger closed. */
export async function loadSession(secureStore: KeyValueStore): Promise<void> {
  const storedText = await secureStore.getItem(SESSION_STORAGE_KEY).catch(() => null);
  if (storedText !== null) useSession.setState(JSON.parse(storedText) as Session);
}

export async function saveSession(secureStore: KeyValueStore, session: Session): Promise<void> {
  await secureStore.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  useSession.setState(session);
}

export function isSessionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401 && error.code !== 'invalid_code';
}

/**
 * Runs `request` with the current credentials. If the server rejects the token, the session
 * becomes `expired` before the error is rethrown. Without a session it throws the same error.
 */
export async function runAuthorized<Result>(
  secureStore: KeyValueStore,
  request: (credentials: Credentials) => Promise<Result>,
): Promise<Result> {
  const { status, email, token } = useSession.getState();
  if (status !== 'signedIn') throw new ApiError('server', { status: 401, code: 'session_expired' });
  try {
    return await request({ email, token });
  } catch (error) {
    // A late rejection of an earlier token must not end the session that replaced it.
    if (isSessionError(error) && useSession.getState().token === token) {
      await saveSession(secureStore, { status: 'expired', email, token: null });
    }
    throw error;
  }
}
