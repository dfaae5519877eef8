import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

const encoder = new TextEncoder();

export function digestOf(text: string): Uint8Array {
  return sha256(encoder.encode(text));
}

/** A version 8 UUID that phone and server both arrive at from the same text. */
export function derivedId(text: string): string {
  const hex = bytesToHex(digestOf(text).subarray(0, 15));
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(12, 15)}-8${hex.slice(15, 18)}-${hex.slice(18)}`;
}
