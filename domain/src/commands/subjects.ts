import * as v from 'valibot';
import { parseCode } from '../codes';
import { markWithdrawn, raise, revocationBy } from '../do-not-test';
import { checkYearOfBirth, parseReason, parseSubjectNumber } from '../fields';
import type { Ledger } from '../ledger';
import type { Needs } from '../needs';
import type { Subject } from '../records';
import { inField, Refusal } from '../refusals';
import { asUnusedCode } from '../scans';
import { checkSomethingChanged, editedValue } from './edits';
import { change, manualEntry, number, text, uuid } from '../shapes';
import { defineCommand } from './define';

function checkNumberFree(ledger: Ledger, id: string, studyId: string, subjectNumber: string): void {
  if (ledger.world.idsWithNumber({ studyId, subjectNumber }).every((one) => one === id)) return;
  throw new Refusal('subject_number_taken', { number: subjectNumber }, 'subjectNumber');
}

function claimCode(ledger: Ledger, studyId: string, raw: string): string {
  return inField('qrCode', () => asUnusedCode('subject', studyId)(ledger, raw).code);
}

export const createSubject = defineCommand({
  shape: v.object({
    subjectId: uuid,
    studyId: text,
    subjectNumber: text,
    qrCode: text,
    yearOfBirth: v.nullish(number),
    manualEntry,
  }),
  channel: 'outbox',
  signing: null,
  fixes: { code_taken: ['number', 'code'], subject_number_taken: ['number', 'code'] },
  target: ({ subjectId }) => subjectId,
  reads: (needs, { subjectId, qrCode, subjectNumber }) =>
    needs.newId(subjectId).code(qrCode).number(subjectNumber),
  rule(ledger, payload) {
    const { subjectId, studyId } = payload;
    if (!ledger.world.reference.studies.some(({ id }) => id === studyId)) {
      throw new Refusal('unknown_study', {}, 'studyId');
    }
    const subjectNumber = inField('subjectNumber', () => parseSubjectNumber(payload.subjectNumber));
    const yearOfBirth = inField('yearOfBirth', () =>
      checkYearOfBirth(payload.yearOfBirth ?? null, ledger.context.correctedTime),
    );
    const qrCode = claimCode(ledger, studyId, payload.qrCode);
    checkNumberFree(ledger, subjectId, studyId, subjectNumber);

    const { siteId } = ledger;
    const status = 'Active';
    ledger.create('subject', subjectId, {
      studyId,
      siteId,
      subjectNumber,
      qrCode,
      yearOfBirth,
      status,
    });
    ledger.log({
      entity: 'subject',
      recordId: subjectId,
      recordVersion: 1,
      action: 'link_qr',
      field: 'qrCode',
      newValue: qrCode,
    });
  },
});

export const editSubject = defineCommand({
  shape: v.object({
    subjectId: uuid,
    changes: v.strictObject({
      subjectNumber: change(text),
      qrCode: change(text),
      yearOfBirth: change(v.nullable(number)),
    }),
    reason: text,
    manualEntry,
  }),
  channel: 'outbox',
  signing: null,
  fixes: { code_taken: ['code'], subject_number_taken: ['number'], edit_stale: ['overCurrent'] },
  target: ({ subjectId }) => subjectId,
  reads(needs, { subjectId, changes: { subjectNumber, qrCode } }) {
    needs.record('subject', subjectId);
    if (qrCode) needs.code(qrCode.to);
    if (subjectNumber) needs.number(subjectNumber.to).tubesWith('subjectId', subjectId);
  },
  rule(ledger, payload) {
    const reason = inField('reason', () => parseReason(payload.reason));
    const subject = ledger.get('subject', payload.subjectId);
    const { id, studyId } = subject;
    const { changes } = payload;
    const newNumber = editedValue(
      'subjectNumber',
      subject.subjectNumber,
      changes.subjectNumber,
      parseSubjectNumber,
    );
    const code = editedValue('qrCode', subject.qrCode, changes.qrCode, parseCode);
    const year = editedValue('yearOfBirth', subject.yearOfBirth, changes.yearOfBirth, (value) =>
      checkYearOfBirth(value, ledger.context.correctedTime),
    );
    checkSomethingChanged(newNumber, code, year);

    if (newNumber !== undefined) {
      checkNumberFree(ledger, id, studyId, newNumber);
      const step = { action: 'update', field: 'subjectNumber', to: newNumber } as const;
      ledger.change('subject', id, { ...step, reason });
      // The reason stays with the subject, which a destination must not see.
      for (const tube of ledger.world.samplesWith('subjectId', id)) {
        if (tube.subjectNumber !== newNumber)
          ledger.change('sample', tube.id, { ...step, note: null });
      }
    }
    if (code !== undefined) {
      const isNew = code !== subject.qrCode;
      const to = isNew ? claimCode(ledger, studyId, code) : code;
      const alsoSet = isNew ? { formerCodes: [...subject.formerCodes, subject.qrCode] } : undefined;
      ledger.change('subject', id, { action: 'link_qr', field: 'qrCode', to, alsoSet, reason });
    }
    if (year !== undefined) {
      ledger.change('subject', id, { action: 'update', field: 'yearOfBirth', to: year, reason });
    }
  },
});

const CONSENT = {
  shape: v.object({ subjectId: uuid, reason: text, manualEntry }),
  channel: 'outbox',
  signing: null,
  fixes: {},
  target: ({ subjectId }: { subjectId: string }): string => subjectId,
  reads: (needs: Needs, { subjectId }: { subjectId: string }): Needs =>
    needs.record('subject', subjectId).tubesWith('subjectId', subjectId),
} as const;

function withdraw(ledger: Ledger, { id }: Subject, reason: string): void {
  const alsoSet = { withdrawnAt: ledger.context.correctedTime };
  ledger.change('subject', id, {
    action: 'withdraw',
    field: 'status',
    to: 'Withdrawn',
    alsoSet,
    reason,
  });
  markWithdrawn(ledger, ledger.world.samplesWith('subjectId', id));
}

export const withdrawSubject = defineCommand({
  ...CONSENT,
  rule(ledger, payload) {
    const reason = inField('reason', () => parseReason(payload.reason));
    const subject = ledger.get('subject', payload.subjectId);
    if (subject.status === 'Withdrawn')
      throw new Refusal('already_withdrawn', { subject: subject.subjectNumber });
    withdraw(ledger, subject, reason);
  },
});

/** Whoever revokes the use of their samples has withdrawn too. */
export const revokeUse = defineCommand({
  ...CONSENT,
  rule(ledger, payload) {
    const reason = inField('reason', () => parseReason(payload.reason));
    const subject = ledger.get('subject', payload.subjectId);
    if (subject.useRevokedAt)
      throw new Refusal('already_revoked', { subject: subject.subjectNumber });
    if (subject.status === 'Active') withdraw(ledger, subject, reason);
    const to = ledger.context.correctedTime;
    ledger.change('subject', subject.id, {
      action: 'revoke_use',
      field: 'useRevokedAt',
      to,
      reason,
    });
    raise(ledger, ledger.world.samplesWith('subjectId', subject.id), revocationBy(subject));
  },
});
