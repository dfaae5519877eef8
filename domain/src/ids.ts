import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

const encoder = new TextEncoder();

export function digestOf(text: string): Uint8Array {
  return sha256(encoder.encode(text));
}

/** A version 7 UUID. Ids that begin with their time keep large indexes quick to add to. */
export function timeOrderedId(instant: number, randomUuid: string): string {
  const time = Math.max(0, Math.floor(instant)).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8, 12)}-7${randomUuid.slice(15)}`;
}

/** A version 8 UUID that phone and server both arrive at. It sorts beside the one it comes from. */
export function derivedId(fromId: string, text: string): string {
  const hex = bytesToHex(digestOf(`${fromId} ${text}`).subarray(0, 11));
  return `${fromId.slice(0, 9)}${hex.slice(0, 4)}-8${hex.slice(4, 7)}-8${hex.slice(7, 10)}-${hex.slice(10)}`;
}
