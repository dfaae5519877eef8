// The records, in the one shape that the wire and both databases share.

/** ISO 8601 with an offset: the instant, and the zone in which it was entered. */
export type Time = string;

export type Role = 'site_staff' | 'lab_tech' | 'admin';

export interface User {
  readonly id: string;
  readonly email: string;
  readonly displayName: string;
  readonly role: Role;
  readonly siteId: string;
}

export type Actor = Omit<User, 'email'>;

export interface Study {
  readonly id: string;
  readonly code: string;
  readonly name: string;
  readonly subjectQrPrefix: string;
  readonly tubeQrPrefix: string;
}

export interface Site {
  readonly id: string;
  readonly name: string;
  readonly kind: 'clinical' | 'prep_lab' | 'central_lab';
}

export interface SampleType {
  readonly id: string;
  readonly name: string;
  readonly category: 'collection' | 'preparation';
  readonly defaultVolumeMl: number;
}

export interface Reference {
  readonly studies: readonly Study[];
  readonly sites: readonly Site[];
  readonly sampleTypes: readonly SampleType[];
}

interface Tracked {
  readonly id: string;
  readonly createdBy: string;
  readonly createdAt: Time;
  readonly updatedAt: Time;
  readonly version: number;
}

export interface Subject extends Tracked {
  readonly studyId: string;
  readonly siteId: string;
  readonly subjectNumber: string;
  readonly qrCode: string;
  /** The codes of lost cards, which stay taken. */
  readonly formerCodes: readonly string[];
  readonly yearOfBirth: number | null;
  readonly status: 'Active' | 'Withdrawn';
  readonly withdrawnAt: Time | null;
}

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

export interface Signature {
  readonly userId: string;
  readonly name: string;
  readonly signedAt: Time;
  readonly meaning: 'invalidation';
  readonly passwordCheckedBy: 'server' | 'phone';
}

/**
 * A destination sees neither the subject nor the parent, so a tube carries what a lab needs of
 * them: `studyId`, `subjectNumber`, `drawnAt` and `parentInvalid`.
 */
export interface Sample extends Tracked {
  readonly tubeQr: string;
  readonly subjectId: string;
  readonly studyId: string;
  readonly subjectNumber: string;
  readonly siteId: string;
  readonly parentSampleId: string | null;
  readonly sampleTypeId: string;
  /** For a derived tube, when it was prepared. */
  readonly collectedAt: Time;
  readonly drawnAt: Time;
  /** Always whole hundredths; sums go through `hundredths`. */
  readonly volumeMl: number;
  readonly storageTempC: number | null;
  readonly comments: string;
  readonly status: SampleStatus;
  readonly invalidReason: InvalidReason | null;
  readonly invalidText: string | null;
  readonly signature: Signature | null;
  /** True when any tube that this one derives from is Invalid. */
  readonly parentInvalid: boolean;
  /** The reason of an invalidation that arrived after the tube was sent. */
  readonly lateInvalidation: string | null;
  /** The Invalid record of the same specimen, under its former label. */
  readonly replacesSampleId: string | null;
  readonly replacedBySampleId: string | null;
  /** True when any tube that this one derives from was recorded again. */
  readonly parentReplaced: boolean;
  /** The box that it was in when it was invalidated, until someone confirms that it is out. */
  readonly leftInShipmentId: string | null;
  readonly shipmentId: string | null;
  readonly scannedAt: Time | null;
  readonly scannedBy: string | null;
  /** Set by sending and never cleared: it marks a tube that was ever shipped. */
  readonly destinationSiteId: string | null;
}

export interface Shipment extends Tracked {
  readonly qrCode: string;
  readonly fromSiteId: string;
  readonly toSiteId: string;
  readonly status: 'Open' | 'Sent' | 'Received' | 'Cancelled';
  readonly courierRef: string | null;
  readonly sentAt: Time | null;
  readonly receivedAt: Time | null;
  readonly receivedBy: string | null;
  readonly receiptNote: string | null;
}

export interface Records {
  subject: Subject;
  sample: Sample;
  shipment: Shipment;
}
export type Entity = keyof Records;
export const ENTITIES = ['subject', 'sample', 'shipment'] as const;

export type Tagged = { [E in Entity]: { entity: E; record: Records[E] } }[Entity];

export type AuditAction =
  | 'create'
  | 'update'
  | 'invalidate'
  | 'withdraw'
  | 'link_qr'
  | 'add_to_shipment'
  | 'remove_from_shipment'
  | 'send'
  | 'receive'
  | 'cancel'
  | 'resolve'
  | 'sign_in'
  | 'sign_out'
  | 'sign_in_failed';

export interface AuditEntry {
  readonly id: string;
  /** Shared by all the entries of one action. */
  readonly operationId: string;
  readonly entity: Entity | 'user' | 'operation';
  readonly recordId: string;
  readonly recordVersion: number | null;
  readonly action: AuditAction;
  readonly userId: string;
  readonly userName: string;
  readonly deviceId: string;
  readonly deviceTime: Time;
  /** `deviceTime` less the known error of the device's clock. */
  readonly correctedTime: Time;
  readonly serverTime: Time | null;
  readonly field: string | null;
  readonly oldValue: string | null;
  /** For `create`, the initial values as JSON. */
  readonly newValue: string | null;
  /** Fields that move with `field`, such as the signature of an invalidation. */
  readonly alsoSet: Readonly<Record<string, unknown>> | null;
  readonly reason: string | null;
  readonly note: string | null;
}

/** The sites that may see a record and its audit entries. The list only ever grows. */
export function audienceOf({ entity, record }: Tagged): string[] {
  if (entity === 'subject') return [record.siteId];
  if (entity === 'shipment') {
    return record.sentAt ? [record.fromSiteId, record.toSiteId] : [record.fromSiteId];
  }
  return record.destinationSiteId ? [record.siteId, record.destinationSiteId] : [record.siteId];
}
