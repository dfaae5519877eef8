import { createHash } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256', SHA384: 'SHA-384', SHA512: 'SHA-512' };

export const digestStringAsync = async (algorithm, text, { encoding = 'hex' } = {}) =>
  createHash(algorithm).update(text).digest(encoding);
