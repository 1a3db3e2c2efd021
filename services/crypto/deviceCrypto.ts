import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto';

import type { Crypto } from './crypto';

export const deviceCrypto: Crypto = {
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  generateRandomHex: (byteCount) =>
    Array.from(getRandomValues(new Uint8Array(byteCount)), (byte) =>
      byte.toString(16).padStart(2, '0'),
    ).join(''),
};
