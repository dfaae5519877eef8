// What a phone tells the trail about its user. These change no record.
import * as v from 'valibot';
import type { Ledger } from '../ledger';
import { PASSWORD_PURPOSE } from '../records';
import type { AuditAction } from '../trail';
import { defineCommand, type Definition } from './define';

const ABOUT_THE_USER = {
  channel: 'outbox',
  signing: null,
  fixes: null,
  target: null,
  reads: (): void => {},
} as const;
const PASSWORD_USE = v.object({ purpose: v.nullish(PASSWORD_PURPOSE) });

function log(ledger: Ledger, action: AuditAction, note?: string): void {
  ledger.log({ entity: 'user', recordId: ledger.context.actor.id, action, note });
}

const checkOnPhone = (action: AuditAction): Definition<typeof PASSWORD_USE, 'outbox'> =>
  defineCommand({
    ...ABOUT_THE_USER,
    shape: PASSWORD_USE,
    rule: (ledger, { purpose }) =>
      log(ledger, action, `${purpose ?? 'unlock'}, checked by the phone`),
  });

export const unlock = checkOnPhone('sign_in');
export const failPassword = checkOnPhone('sign_in_failed');

export const signOut = defineCommand({
  ...ABOUT_THE_USER,
  shape: v.object({}),
  rule: (ledger) => log(ledger, 'sign_out'),
});
