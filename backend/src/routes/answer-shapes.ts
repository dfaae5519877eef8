// The answers, as the OpenAPI page shows them. The compiler holds each to its type in the domain.
import {
  INVALID_REASONS,
  REFUSAL_TEXTS,
  SAMPLE_STATUSES,
  type ChangesPage,
  type ErrorBody,
  type OperationResult,
  type RefusalCode,
  type Shipment,
  type SignInAnswer,
} from '@csc/domain';
import * as v from 'valibot';

type Shape<T> = v.GenericSchema<unknown, T>;

const text = v.string();
const number = v.number();
const time = v.pipe(v.string(), v.isoTimestamp());
const [maybeText, maybeNumber] = [v.nullable(text), v.nullable(number)];
const maybeTime = v.nullable(time);
const code = v.picklist(Object.keys(REFUSAL_TEXTS) as RefusalCode[]);
const values = v.optional(v.record(text, v.union([text, number])));
const tracked = { id: text, createdBy: text, createdAt: time, updatedAt: time, version: number };

export const ERROR: Shape<ErrorBody> = v.object({
  code,
  message: text,
  values,
  retryAt: v.optional(time),
});

export const SIGNED_IN: Shape<SignInAnswer> = v.object({
  token: text,
  expiresAt: time,
  user: v.object({
    id: text,
    email: text,
    displayName: text,
    role: v.picklist(['site_staff', 'lab_tech', 'admin']),
    siteId: text,
  }),
  siteName: text,
  sessionId: text,
  proofKey: text,
});

export const RESULTS: Shape<{ results: OperationResult[] }> = v.object({
  results: v.array(
    v.object({
      id: maybeText,
      status: v.picklist(['ok', 'conflict', 'rejected']),
      code: v.optional(code),
      reason: v.optional(text),
      values,
    }),
  ),
});

export const SHIPMENT: Shape<Shipment> = v.object({
  ...tracked,
  ...v.entriesFromList(['qrCode', 'fromSiteId', 'toSiteId'], text),
  ...v.entriesFromList(['courierRef', 'receivedBy', 'receiptNote'], maybeText),
  ...v.entriesFromList(['sentAt', 'receivedAt'], maybeTime),
  status: v.picklist(['Open', 'Sent', 'Received', 'Cancelled']),
});

const subject = v.object({
  ...tracked,
  ...v.entriesFromList(['studyId', 'siteId', 'subjectNumber', 'qrCode'], text),
  formerCodes: v.array(text),
  yearOfBirth: maybeNumber,
  status: v.picklist(['Active', 'Withdrawn']),
  withdrawnAt: maybeTime,
});

const sample = v.object({
  ...tracked,
  ...v.entriesFromList(['tubeQr', 'subjectId', 'studyId', 'subjectNumber', 'siteId'], text),
  ...v.entriesFromList(['sampleTypeId', 'comments'], text),
  ...v.entriesFromList(['collectedAt', 'drawnAt'], time),
  ...v.entriesFromList(['parentSampleId', 'invalidText', 'lateInvalidation'], maybeText),
  ...v.entriesFromList(['shipmentId', 'scannedBy', 'destinationSiteId'], maybeText),
  scannedAt: maybeTime,
  volumeMl: number,
  storageTempC: maybeNumber,
  status: v.picklist(SAMPLE_STATUSES),
  invalidReason: v.nullable(v.picklist(INVALID_REASONS)),
  ...v.entriesFromList(['replacesSampleId', 'replacedBySampleId', 'leftInShipmentId'], maybeText),
  ...v.entriesFromList(['parentInvalid', 'parentReplaced'], v.boolean()),
  signature: v.nullable(
    v.object({
      userId: text,
      name: text,
      signedAt: time,
      meaning: v.literal('invalidation'),
      passwordCheckedBy: v.picklist(['server', 'phone']),
    }),
  ),
});

const auditEntry = v.object({
  ...v.entriesFromList(['id', 'operationId', 'recordId', 'userId', 'userName', 'deviceId'], text),
  ...v.entriesFromList(['deviceTime', 'correctedTime', 'serverTime'], time),
  ...v.entriesFromList(['field', 'oldValue', 'newValue', 'reason', 'note'], maybeText),
  entity: v.picklist(['subject', 'sample', 'shipment', 'user', 'operation']),
  action: v.picklist([
    ...(['create', 'update', 'invalidate', 'withdraw', 'link_qr', 'resolve'] as const),
    ...(['add_to_shipment', 'remove_from_shipment', 'send', 'receive', 'cancel'] as const),
    ...(['sign_in', 'sign_out', 'sign_in_failed'] as const),
  ]),
  recordVersion: maybeNumber,
  alsoSet: v.nullable(v.record(text, v.unknown())),
});

export const CHANGES: Shape<ChangesPage> = v.object({
  subjects: v.array(subject),
  samples: v.array(sample),
  shipments: v.array(SHIPMENT),
  shipmentItems: v.array(
    v.object({ shipmentId: text, sampleId: text, scannedAt: time, scannedBy: text }),
  ),
  auditEntries: v.array(auditEntry),
  studies: v.array(
    v.object(v.entriesFromList(['id', 'code', 'name', 'subjectQrPrefix', 'tubeQrPrefix'], text)),
  ),
  sites: v.array(
    v.object({ id: text, name: text, kind: v.picklist(['clinical', 'prep_lab', 'central_lab']) }),
  ),
  sampleTypes: v.array(
    v.object({
      id: text,
      name: text,
      category: v.picklist(['collection', 'preparation']),
      defaultVolumeMl: number,
    }),
  ),
  cursor: text,
  hasMore: v.boolean(),
  remaining: number,
  restarted: v.boolean(),
});
