import { createHash, randomBytes, randomFillSync } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256', SHA384: 'SHA-384', SHA512: 'SHA-512' };
export const CryptoEncoding = { HEX: 'hex', BASE64: 'base64' };

export const getRandomValues = (array) => randomFillSync(array);
export const getRandomBytes = (count) => new Uint8Array(randomBytes(count));
export const getRandomBytesAsync = async (count) => getRandomBytes(count);
export const digestStringAsync = async (algorithm, text, { encoding = 'hex' } = {}) =>
  createHash(algorithm).update(text).digest(encoding);
