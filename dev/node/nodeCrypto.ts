import { createHash, randomBytes } from 'node:crypto';

import type { Crypto } from '../../services/crypto/crypto';

export const nodeCrypto: Crypto = {
  sha256: async (text) => createHash('sha256').update(text).digest('hex'),
  generateRandomHex: (byteCount) => randomBytes(byteCount).toString('hex'),
};
