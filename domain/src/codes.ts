// What a well-formed subject, tube or shipment code is.
import { mod37_36 } from 'cdigit';
import { digestOf } from './ids';
import { plainText } from './keyboards';
import type { Entity } from './entities';
import type { Study } from './records';
import { Refusal } from './refusals';

export const SHIPMENT_PREFIX = 'SHP-';

// eslint-disable-next-line no-control-regex -- barcode readers frame a code in control characters
const FRAMING = /^[\s\x00-\x1f\x7f-\x9f\u200b]+|[\s\x00-\x1f\x7f-\x9f\u200b]+$/g;
/** A reader can be set to name the symbology first, as in "]Q1". */
const SYMBOLOGY = /^\][A-Za-z]\d/;
// Checked before upper-casing, which would turn "ß" into "SS".
const SHAPE = /^[A-Za-z0-9][A-Za-z0-9-]{4,38}[A-Za-z0-9]$/;
/** What the keys of a code give on French, German, Czech, Greek or Cyrillic layouts. */
const OTHER_LAYOUT = /^(?=.*[àéèç§ßěščřžýáí\u0391-\u044f])[^\s/:]{6,40}$/;
export const SHORTEST_CODE = 6;
const LONGEST_INPUT = 200;
/** No I, L, O or U, for codes that are copied by hand. */
export const HANDWRITING = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const PRINTED_BODY = new RegExp(`^(?!\\d{8})[${HANDWRITING}]{9}$`);

/** A code in its clean form, whether or not its check character fits. */
export function tidyCode(raw: string): string {
  const framed = raw.length > LONGEST_INPUT ? '' : plainText(raw);
  const spaced = framed.replace(FRAMING, '').replace(SYMBOLOGY, '');
  // Typed in groups, as it was read aloud, so its hyphens say nothing of the label's.
  const text = /\p{Zs}/u.test(spaced) ? spaced.replace(/[\p{Zs}-]/gu, '') : spaced;
  if (SHAPE.test(text)) return text.toUpperCase();
  throw new Refusal(OTHER_LAYOUT.test(spaced) ? 'code_keyboard_layout' : 'code_malformed');
}

/** The clean form of a scanned or typed code. */
export function parseCode(raw: string): string {
  const code = tidyCode(raw);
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

/** Eight letters as labels print them, with room for the check character after them. */
export function inGroups(letters: string): string {
  return `${letters.slice(0, 4)}-${letters.slice(4, 8)}-${letters.slice(8)}`;
}

export function shipmentCodeOf(shipmentId: string): string {
  const letters = Array.from(digestOf(shipmentId).slice(0, 8), (byte) => HANDWRITING[byte % 32]);
  return withCheckCharacter(SHIPMENT_PREFIX + inGroups(letters.join('')));
}

export interface Label {
  readonly entity: Entity;
  readonly study: Study | null;
  readonly prefix: string;
}

/** What a code is meant for, by its prefix. Without their hyphens, no prefix begins another. */
export function labelOf(code: string, studies: readonly Study[]): Label | undefined {
  const fits = (prefix: string): boolean =>
    code.startsWith(code.includes('-') ? prefix : codeKey(prefix));
  if (fits(SHIPMENT_PREFIX)) return { entity: 'shipment', study: null, prefix: SHIPMENT_PREFIX };
  for (const study of studies) {
    const { subjectQrPrefix, tubeQrPrefix } = study;
    if (fits(subjectQrPrefix)) return { entity: 'subject', study, prefix: subjectQrPrefix };
    if (fits(tubeQrPrefix)) return { entity: 'sample', study, prefix: tubeQrPrefix };
  }
  return undefined;
}

/** A reader adds its code to whatever is in the field, and one such pair in 36 passes the check. */
export function checkSingleCode(code: string, studies: readonly Study[]): void {
  for (let start = SHORTEST_CODE; start <= code.length - SHORTEST_CODE; start++) {
    const tail = code.slice(start);
    const prefix = labelOf(tail, studies)?.prefix ?? '';
    // A short prefix may occur in a code by chance.
    if (prefix.length > 2 && tail.startsWith(prefix) && mod37_36.validate(tail))
      throw new Refusal('code_doubled');
  }
}

/**
 * A typed code with the hyphens that its label has: those that this product prints, unless it was
 * typed otherwise and a known code of the same prefix and length has others.
 */
export function respell(code: string, { prefix }: Label, known: readonly string[] = []): string {
  const key = codeKey(code);
  const body = key.slice(codeKey(prefix).length);
  const printed = prefix + (PRINTED_BODY.test(body) ? inGroups(body) : body);
  const model = known.find((one) => one.startsWith(prefix) && codeKey(one).length === key.length);
  let next = 0;
  return model && code !== printed ? model.replace(/[^-]/g, () => key.charAt(next++)) : printed;
}
