import { SESSION_STORAGE_KEY } from '../../features/account/useSession';
import type { TestServices } from './services';

export const SELLER_EMAIL = 'seller@example.com';

/** Stores a session of the backup stand-in, so that the next `renderApp` starts signed in. */
export async function storeSession(services: TestServices, email = SELLER_EMAIL) {
  const token = services.backup.createSession(email);
  await services.secureStore.setItem(
    SESSION_STORAGE_KEY,
    JSON.stringify({ status: 'signedIn', email, token }),
  );
  return token;
}
