// The rules of the remaining typed values. `parse` reads text; `check` takes a stored value.
import { plainText } from './keyboards';
import { Refusal, type RefusalCode } from './refusals';

export const LONGEST_TEXT = 500;
export const LONGEST_SUBJECT_NUMBER = 40;
export const LONGEST_COURIER_REF = 100;

// eslint-disable-next-line no-control-regex -- PostgreSQL stores neither NUL nor half a surrogate pair
const UNSTORABLE = /[\x00\ud800-\udfff]/u;

/** Pasted text brings these along, and they would make two equal-looking numbers differ. */
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;

export function textLength(text: string): number {
  return [...text.trim()].length;
}

export function parseText(typed: string, limit: number = LONGEST_TEXT): string {
  const text = typed.trim();
  if (text.length > limit && textLength(text) > limit)
    throw new Refusal('text_too_long', { limit });
  if (UNSTORABLE.test(text)) throw new Refusal('text_unreadable');
  return text;
}

function parseRequired(typed: string, whenEmpty: RefusalCode, limit: number): string {
  const text = parseText(typed, limit);
  if (text === '') throw new Refusal(whenEmpty);
  return text;
}

export function parseReason(typed: string): string {
  return parseRequired(typed, 'reason_required', LONGEST_TEXT);
}

export function parseCourierRef(typed: string): string {
  return parseRequired(typed, 'courier_required', LONGEST_COURIER_REF);
}

export function parseSubjectNumber(typed: string): string {
  const oneLine = plainText(typed).replace(INVISIBLE, '').replace(/\s+/g, ' ').normalize();
  return parseRequired(oneLine, 'subject_number_required', LONGEST_SUBJECT_NUMBER);
}

/** Subject numbers are unique in their study, whatever their case and digits. */
export function subjectNumberKey(subject: { studyId: string; subjectNumber: string }): string {
  return `${subject.studyId} ${plainText(subject.subjectNumber).toUpperCase()}`;
}

/** A subject number, or part of one, as a search compares it. */
export function searchKeyOf(text: string): string {
  return plainText(text)
    .normalize()
    .replace(/[\s\p{Pd}\p{Cc}\p{Cf}]/gu, '')
    .toUpperCase();
}

/** Sorts 2 before 10. It is the same for numbers that look alike, such as R-007 and r7. */
export function sortKeyOf(subjectNumber: string): string {
  return plainText(subjectNumber)
    .replace(/0*(\d+)/g, (_, digits: string) => String(digits.length).padStart(2, '0') + digits)
    .replace(/[\s-]/g, '')
    .toUpperCase();
}

function parseWholeNumber(typed: string): number | null {
  const text = plainText(typed).trim().replace(/^-\s*/, '-');
  if (text === '') return null;
  // Adding zero turns -0 into 0.
  return /^[+-]?\d+$/.test(text) ? Number(text) + 0 : NaN;
}

const isWithin = (value: number, least: number, most: number): boolean =>
  Number.isInteger(value) && value >= least && value <= most;

export function checkTemperature(celsius: number | null): number | null {
  if (celsius !== null && !isWithin(celsius, -196, 60)) throw new Refusal('temperature_invalid');
  return celsius;
}

export function parseTemperature(typed: string): number | null {
  return checkTemperature(
    parseWholeNumber(plainText(typed).replace(/(\d) ?(℃|[°º]? ?c?)\s*$/i, '$1')),
  );
}

export function checkYearOfBirth(year: number | null, today: string): number | null {
  const latest = Number(today.slice(0, 4));
  if (year !== null && !isWithin(year, 1900, latest)) {
    throw new Refusal('year_implausible', { latest });
  }
  return year;
}

export function parseYearOfBirth(typed: string, today: string): number | null {
  return checkYearOfBirth(parseWholeNumber(typed), today);
}
