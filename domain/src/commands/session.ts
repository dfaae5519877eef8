// What a phone tells the trail about its user, and about the trail itself. These change no record.
import * as v from 'valibot';
import { parseReason } from '../fields';
import { UNKNOWN_USER_ID, type Ledger } from '../ledger';
import { PASSWORD_PURPOSE } from '../records';
import { inField } from '../refusals';
import { text, uuid } from '../shapes';
import { CHAIN_HEAD, type AuditAction } from '../trail';
import { defineCommand, type Definition } from './define';

const NO_RECORD = { signing: null, fixes: null, target: null, reads: (): void => {} } as const;
const PASSWORD_USE = v.object({ purpose: v.nullish(PASSWORD_PURPOSE) });
const AT_THE_LOCK = {
  userId: UNKNOWN_USER_ID,
  userName: 'Someone who gave no password',
  note: 'from the lock screen',
};

function log(ledger: Ledger, action: AuditAction, facts: object = {}): void {
  ledger.log({ entity: 'user', recordId: ledger.context.actor.id, action, ...facts });
}

const checkOnPhone = (action: AuditAction): Definition<typeof PASSWORD_USE, 'phone'> =>
  defineCommand({
    ...NO_RECORD,
    channel: 'phone',
    shape: PASSWORD_USE,
    rule: (ledger, { purpose }) =>
      log(ledger, action, { note: `${purpose ?? 'unlock'}, checked by the phone` }),
  });

export const unlock = checkOnPhone('sign_in');
export const failPassword = checkOnPhone('sign_in_failed');

export const signOut = defineCommand({
  ...NO_RECORD,
  channel: 'outbox',
  shape: v.object({ wasLocked: v.nullish(v.boolean()) }),
  rule: (ledger, { wasLocked }) => log(ledger, 'sign_out', wasLocked ? AT_THE_LOCK : {}),
});

/** The phone saw this entry at the head of its site's chain, and the server no longer has it. */
export const missEntry = defineCommand({
  ...NO_RECORD,
  channel: 'phone',
  shape: CHAIN_HEAD,
  rule: (ledger, { number, hash }) =>
    void ledger.log({
      entity: 'trail',
      recordId: ledger.siteId,
      action: 'report',
      field: `entry ${number}`,
      oldValue: hash,
      note: 'This phone saw an entry that the server no longer has: it was restored or altered.',
    }),
});

/** Changes that a restored server lost and no phone has sent again. The trail keeps what they were. */
export const giveUpLost = defineCommand({
  ...NO_RECORD,
  channel: 'phone',
  shape: v.object({ recordId: uuid, entries: v.array(v.looseObject({ id: uuid })), reason: text }),
  rule: (ledger, { recordId, entries, reason }) =>
    void ledger.log({
      entity: 'trail',
      recordId,
      action: 'report',
      oldValue: JSON.stringify(entries),
      reason: inField('reason', () => parseReason(reason)),
    }),
});
