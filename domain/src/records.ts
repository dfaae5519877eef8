// The records, in the one shape that the wire and both databases share. Their types, the defaults of
// older stored bodies, the reading of audit values and the API's reference all derive from here.
import * as v from 'valibot';

/** ISO 8601 with an offset: the instant, and the zone in which it was entered. */
export type Time = string;

export type Shaped<S extends v.GenericSchema> = Readonly<v.InferOutput<S>>;

const text = v.string();
const number = v.number();
export const TIME = v.pipe(v.string(), v.isoTimestamp());

/** A field that starts empty, and so may be missing from a body stored before it existed. */
const later = <S extends v.GenericSchema>(
  shape: S,
): v.OptionalSchema<v.NullableSchema<S, undefined>, null> => v.optional(v.nullable(shape), null);
const flag = v.optional(v.boolean(), false);

export const USER = v.object({
  id: text,
  email: text,
  displayName: text,
  role: v.picklist(['site_staff', 'lab_tech', 'admin', 'monitor']),
  /** Empty for a monitor. */
  siteId: text,
});
export type User = Shaped<typeof USER>;
export type Role = User['role'];
export type Actor = Omit<User, 'email'>;

const STUDY = v.object({
  id: text,
  code: text,
  name: text,
  subjectQrPrefix: text,
  tubeQrPrefix: text,
});
export type Study = Shaped<typeof STUDY>;

const SITE = v.object({
  id: text,
  name: text,
  kind: v.picklist(['clinical', 'prep_lab', 'central_lab']),
});
export type Site = Shaped<typeof SITE>;

const SAMPLE_TYPE = v.object({
  id: text,
  name: text,
  category: v.picklist(['collection', 'preparation']),
  defaultVolumeMl: number,
  /** No longer offered. Its tubes keep it. */
  retired: v.optional(v.boolean()),
});
export type SampleType = Shaped<typeof SAMPLE_TYPE>;

/** A place in a subject's checklist. It outlasts a change to the count or limits of its row. */
const SLOT = { visit: text, timepoint: v.nullable(text), sampleTypeId: text };

/** A row of a study's schedule. It never changes: a new one takes its place. */
const EXPECTED_TUBE = v.object({
  id: text,
  studyId: text,
  ...SLOT,
  count: number,
  minutesAfterDose: v.nullable(number),
  /** Either side of that time. */
  windowMinutes: v.nullable(number),
  /** Both count from the draw. */
  prepareWithinMinutes: v.nullable(number),
  shipWithinHours: v.nullable(number),
});
export type ExpectedTube = Shaped<typeof EXPECTED_TUBE>;
export type Slot = Pick<ExpectedTube, keyof typeof SLOT>;

/** What the administrator sets up, by the name of its list on the wire. */
export const REFERENCE_LISTS = {
  studies: STUDY,
  sites: SITE,
  sampleTypes: SAMPLE_TYPE,
  expectedTubes: EXPECTED_TUBE,
  formerExpectedTubes: EXPECTED_TUBE,
};
export type Reference = {
  readonly [L in keyof typeof REFERENCE_LISTS]: readonly Shaped<(typeof REFERENCE_LISTS)[L]>[];
};

export const STAMPS = {
  id: text,
  createdBy: text,
  createdAt: TIME,
  updatedAt: TIME,
  version: number,
};

export const SUBJECT = v.object({
  ...STAMPS,
  studyId: text,
  siteId: text,
  subjectNumber: text,
  qrCode: text,
  /** The codes of lost cards, which stay taken. */
  formerCodes: v.optional(v.array(text), []),
  yearOfBirth: v.nullable(number),
  status: v.picklist(['Active', 'Withdrawn']),
  withdrawnAt: later(TIME),
  useRevokedAt: later(TIME),
  /** At most one a visit, the latest last. */
  doses: v.optional(v.array(v.object({ visit: text, dosedAt: TIME })), []),
  missedDraws: v.optional(v.array(v.object({ ...SLOT, reason: text })), []),
});
export type Subject = Shaped<typeof SUBJECT>;

export const SAMPLE_STATUSES = [
  'Collected',
  'Prepared',
  'Processed',
  'InShipment',
  'Shipped',
  'Received',
  'Invalid',
] as const;
export type SampleStatus = (typeof SAMPLE_STATUSES)[number];

export const INVALID_REASONS = [
  'haemolysed',
  'wrong_tube',
  'mislabelled',
  'spilled',
  'other',
] as const;
export type InvalidReason = (typeof INVALID_REASONS)[number];

/** What a password can be entered to sign, and what that signature then means. */
export const MEANINGS = {
  invalidate: 'invalidation',
  hold: 'hold',
  lift_hold: 'release',
  dispose: 'disposal',
} as const;
export type Signing = keyof typeof MEANINGS;
export const PASSWORD_PURPOSE = v.picklist(['unlock', ...(Object.keys(MEANINGS) as Signing[])]);
export type PasswordPurpose = v.InferOutput<typeof PASSWORD_PURPOSE>;

export function isSigning(purpose: string): purpose is Signing {
  return Object.hasOwn(MEANINGS, purpose);
}

export const SIGNATURE = v.object({
  userId: text,
  name: text,
  signedAt: TIME,
  meaning: v.picklist(Object.values(MEANINGS)),
  passwordCheckedBy: v.picklist(['server', 'phone']),
});
export type Signature = Shaped<typeof SIGNATURE>;

export const DAMAGES = ['leaked', 'broken', 'thawed', 'haemolysed', 'insufficient'] as const;
export const CONDITION = v.picklist(['ok', 'missing', ...DAMAGES]);
export type Condition = v.InferOutput<typeof CONDITION>;
export const PROBLEM = v.picklist(['missing', ...DAMAGES, 'stray', 'unexpected']);

export const TRANSPORTS = ['ambient', 'chilled', 'frozen'] as const;
export type Transport = (typeof TRANSPORTS)[number];

/** Why a tube must not be tested. */
const CAUSE = v.object({
  kind: v.picklist(['hold', 'revoked', 'identity', 'late']),
  /** The tube that it was raised on: this one, or one that it derives from. */
  sampleId: v.nullable(text),
  siteId: text,
  /** Never a subject's own. */
  reason: v.nullable(text),
});
export type Cause = Shaped<typeof CAUSE>;

/**
 * A destination sees neither the subject nor the parent, so a tube carries what a lab needs of
 * them: `studyId`, `subjectNumber`, `drawnAt`, `origin` and their warnings.
 */
export const SAMPLE = v.object({
  ...STAMPS,
  tubeQr: text,
  subjectId: text,
  studyId: text,
  subjectNumber: text,
  siteId: text,
  parentSampleId: v.nullable(text),
  sampleTypeId: text,
  /** For a derived tube, when it was prepared. */
  collectedAt: TIME,
  drawnAt: TIME,
  /** Always whole hundredths; sums go through `hundredths`. */
  volumeMl: number,
  storageTempC: v.nullable(number),
  comments: text,
  status: v.picklist(SAMPLE_STATUSES),
  invalidReason: later(v.picklist(INVALID_REASONS)),
  invalidText: later(text),
  signature: later(SIGNATURE),
  /** True when any tube that this one derives from is Invalid. */
  parentInvalid: flag,
  /** The reason of an invalidation that arrived after the tube was sent. */
  lateInvalidation: later(text),
  /** The Invalid record of the same specimen, under its former label. */
  replacesSampleId: later(text),
  replacedBySampleId: later(text),
  /** True when any tube that this one derives from was recorded again. */
  parentReplaced: flag,
  /** The shipment that it was in when it was invalidated, until someone confirms that it is out. */
  leftInShipmentId: later(text),
  shipmentId: later(text),
  scannedAt: later(TIME),
  scannedBy: later(text),
  /** Set by sending and never cleared: it marks a tube that was ever shipped. */
  destinationSiteId: later(text),
  /** For a derived tube, the draw that it comes from. */
  origin: later(v.object({ tubeQr: text, sampleTypeId: text, siteId: text })),
  subjectWithdrawn: flag,
  /** True while it has any `causes`. */
  doNotTest: flag,
  causes: v.optional(v.array(CAUSE), []),
  receiptCondition: later(CONDITION),
  receiptNote: later(text),
  receivedAt: later(TIME),
  receivedBy: later(text),
  /** The site that found it in a box on whose list it was not. */
  foundAtSiteId: later(text),
  /** Until someone at its own site has acknowledged it. */
  problem: later(PROBLEM),
  disposedAt: later(TIME),
  /** These four are its draw's. */
  expectedTubeId: later(text),
  visit: later(text),
  timepoint: later(text),
  outOfWindow: flag,
  /** A draw that was one more than its row expects. */
  extra: flag,
  deviationReason: later(text),
  /** When a lab reported its results. */
  reportedAt: later(TIME),
});
export type Sample = Shaped<typeof SAMPLE>;

export const SHIPMENT = v.object({
  ...STAMPS,
  qrCode: text,
  fromSiteId: text,
  toSiteId: text,
  status: v.picklist(['Open', 'Sent', 'Received', 'Cancelled']),
  courierRef: later(text),
  sentAt: later(TIME),
  receivedAt: later(TIME),
  receivedBy: later(text),
  receiptNote: later(text),
  transport: later(v.picklist(TRANSPORTS)),
  unexpectedCodes: v.optional(v.array(text), []),
  /** Until someone at the sending site has acknowledged it. */
  problem: later(PROBLEM),
});
export type Shipment = Shaped<typeof SHIPMENT>;
