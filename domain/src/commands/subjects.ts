import { parseCode } from '../codes';
import type { Payload } from '../command-shapes';
import { checkYearOfBirth, parseReason, parseSubjectNumber } from '../fields';
import type { Ledger } from '../ledger';
import { inField, Refusal } from '../refusals';
import { asUnusedCode } from '../scans';
import { checkSomethingChanged, editedValue } from './edits';

function checkNumberFree(ledger: Ledger, id: string, studyId: string, subjectNumber: string): void {
  if (ledger.world.idsWithNumber({ studyId, subjectNumber }).every((one) => one === id)) return;
  throw new Refusal('subject_number_taken', { number: subjectNumber }, 'subjectNumber');
}

function claimCode(ledger: Ledger, studyId: string, raw: string): string {
  return inField('qrCode', () => asUnusedCode('subject', studyId)(ledger, raw).code);
}

export function createSubject(ledger: Ledger, payload: Payload<'subject.create'>): void {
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
}

export function editSubject(ledger: Ledger, payload: Payload<'subject.edit'>): void {
  const reason = inField('reason', () => parseReason(payload.reason));
  const subject = ledger.get('subject', payload.subjectId);
  const { id, studyId } = subject;
  const { changes } = payload;
  const number = editedValue(
    'subjectNumber',
    subject.subjectNumber,
    changes.subjectNumber,
    parseSubjectNumber,
  );
  const code = editedValue('qrCode', subject.qrCode, changes.qrCode, parseCode);
  const year = editedValue('yearOfBirth', subject.yearOfBirth, changes.yearOfBirth, (value) =>
    checkYearOfBirth(value, ledger.context.correctedTime),
  );
  checkSomethingChanged(number, code, year);

  if (number !== undefined) {
    checkNumberFree(ledger, id, studyId, number);
    const step = { action: 'update', field: 'subjectNumber', to: number } as const;
    ledger.change('subject', id, { ...step, reason });
    // The reason stays with the subject, which a destination must not see.
    for (const tube of ledger.world.samplesWith('subjectId', id)) {
      if (tube.subjectNumber !== number) ledger.change('sample', tube.id, { ...step, note: null });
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
}

export function withdrawSubject(ledger: Ledger, payload: Payload<'subject.withdraw'>): void {
  const reason = inField('reason', () => parseReason(payload.reason));
  const subject = ledger.get('subject', payload.subjectId);
  if (subject.status === 'Withdrawn') {
    throw new Refusal('already_withdrawn', { subject: subject.subjectNumber });
  }
  ledger.change('subject', subject.id, {
    action: 'withdraw',
    field: 'status',
    to: 'Withdrawn',
    alsoSet: { withdrawnAt: ledger.context.correctedTime },
    reason,
  });
}
