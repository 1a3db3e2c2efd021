import Constants from 'expo-constants';

const DEV_SERVER_PORT = 8080;
const OVERRIDE_KEY = 'dev.serverUrl';

/** The dev server runs on the computer that serves the bundle. */
export function getPhoneServerUrl(): string {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${host}:${DEV_SERVER_PORT}`;
}

export function getBrowserServerUrl(): string {
  return (
    localStorage.getItem(OVERRIDE_KEY) ??
    process.env.EXPO_PUBLIC_SERVER_URL ??
    `http://${location.hostname}:${DEV_SERVER_PORT}`
  );
}

/** Takes effect on the next page load. */
export function setBrowserServerUrl(serverUrl: string): void {
  localStorage.setItem(OVERRIDE_KEY, serverUrl);
}
