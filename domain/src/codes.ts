// What a well-formed subject, tube or shipment code is.
import { mod37_36 } from 'cdigit';
import { digestOf } from './ids';
import type { Entity, Study } from './records';
import { Refusal } from './refusals';

export const SHIPMENT_PREFIX = 'SHP-';

// eslint-disable-next-line no-control-regex -- barcode readers frame a code in control characters
const FRAMING = /^[\s\x00-\x1f\x7f-\x9f\u200b]+|[\s\x00-\x1f\x7f-\x9f\u200b]+$/g;
export const DASHES = /[\u2010-\u2015\u2212\u2e3a\u2e3b\ufe58\ufe63\uff0d]/g;
// Checked before upper-casing, which would turn "ß" into "SS".
const SHAPE = /^[A-Za-z0-9][A-Za-z0-9-]{4,38}[A-Za-z0-9]$/;
const LONGEST_INPUT = 200;
/** No I, L, O or U, for codes that are copied by hand. */
export const HANDWRITING = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** The clean form of a scanned or typed code. */
export function parseCode(raw: string): string {
  const text = raw.length > LONGEST_INPUT ? '' : raw.replace(FRAMING, '').replace(DASHES, '-');
  if (!SHAPE.test(text)) throw new Refusal('code_malformed');
  const code = text.toUpperCase();
  if (!mod37_36.validate(code)) throw new Refusal('code_check_failed');
  return code;
}

/** Codes are compared without hyphens, as the check character ignores them. */
export function codeKey(code: string): string {
  return code.replaceAll('-', '');
}

export function withCheckCharacter(body: string): string {
  return mod37_36.generate(body.toUpperCase());
}

export function shipmentCodeOf(shipmentId: string): string {
  const letters = Array.from(digestOf(shipmentId).slice(0, 8), (byte) => HANDWRITING[byte % 32]);
  const [first, second] = [letters.slice(0, 4).join(''), letters.slice(4).join('')];
  return withCheckCharacter(`${SHIPMENT_PREFIX}${first}-${second}-`);
}

export interface Label {
  readonly entity: Entity;
  readonly study: Study | null;
}

/** What a code is meant for, by its prefix. */
export function labelOf(code: string, studies: readonly Study[]): Label | undefined {
  if (code.startsWith(SHIPMENT_PREFIX)) return { entity: 'shipment', study: null };
  for (const study of studies) {
    if (code.startsWith(study.subjectQrPrefix)) return { entity: 'subject', study };
    if (code.startsWith(study.tubeQrPrefix)) return { entity: 'sample', study };
  }
  return undefined;
}
