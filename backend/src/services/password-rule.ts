// What makes a password too weak. The console's SQL is generated from the same patterns and list.
import { Refusal, type RefusalCode } from '@csc/domain';
import { dictionary } from '@zxcvbn-ts/language-common';

/** bcrypt ignores what comes after, so a longer password is never set and never matches. */
export const LONGEST_PASSWORD_BYTES = 72;

/** Each means the same to JavaScript and to PostgreSQL. */
export const WEAK_PATTERNS: readonly [RefusalCode, string][] = [
  ['password_short', '^.{0,11}$'],
  ['password_common', String.raw`^(..?.?.?.?.?)\1+.?.?$`],
  ['password_common', String.raw`^[0-9 .,/:-]*$`],
];
/** What people put around a word to meet a rule, as in "Password2027!". */
export const PADDING = '^[ -@[-`{-~]+|[ -@[-`{-~]+$';

const ROWS = ['abcdefghijklmnopqrstuvwxyz', 'qwertyuiopasdfghjklzxcvbnm'];
export const COMMON_PASSWORDS: ReadonlySet<string> = new Set([
  ...dictionary.passwords.filter((word) => /^[a-z0-9]+$/.test(word)),
  ...ROWS.flatMap((row) => [...row].map((_, last) => row.slice(0, last + 1))),
]);

export function checkNewPassword(password: string): void {
  if (Buffer.byteLength(password) > LONGEST_PASSWORD_BYTES) throw new Refusal('password_long');
  for (const [code, pattern] of WEAK_PATTERNS)
    if (new RegExp(pattern, 'su').test(password)) throw new Refusal(code);
  const lower = password.replace(/[A-Z]/g, (letter) => letter.toLowerCase());
  const forms = [lower, lower.replace(new RegExp(PADDING, 'g'), '')];
  if (forms.some((form) => COMMON_PASSWORDS.has(form))) throw new Refusal('password_common');
}
