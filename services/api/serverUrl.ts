/** Validates the build's server address. A release sends session tokens, so it requires HTTPS. */
export function parseServerUrl(value: string | undefined, isRelease: boolean): string {
  const pattern = isRelease ? /^https:\/\/[^/\s]\S*$/ : /^https?:\/\/[^/\s]\S*$/;
  if (value === undefined || !pattern.test(value)) {
    const schemes = isRelease ? 'https' : 'http or https';
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be an ${schemes} URL, but is "${value ?? ''}"`);
  }
  return value.replace(/\/+$/, '');
}
