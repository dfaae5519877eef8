// What a monitor's pages ask of the server. The phone app does not import this.
import * as v from 'valibot';
import type { Shaped } from './records';

export const LONG_TRANSIT_HOURS = 48;
export const SILENT_PHONE_HOURS = 24;
/** After that, a phone is taken to be out of use. */
export const FORGOTTEN_PHONE_DAYS = 30;
export const ROWS_A_PAGE = 50;
export const MOST_MATCHES = 25;

export const STAGES = ['preparation', 'sending', 'receipt', 'result'] as const;
export type Stage = (typeof STAGES)[number];

export const FOLLOW_UP_KINDS = [
  ...(['overdue_tube', 'slow_box', 'missing_tube', 'damaged_tube', 'overdue_draw'] as const),
  ...(['missed_draw', 'late_draw', 'refused_work', 'silent_phone'] as const),
];
export type FollowUpKind = (typeof FOLLOW_UP_KINDS)[number];

export const TRAIL_SHORTCUTS = ['edits', 'invalidations', 'typed'] as const;
export type TrailShortcut = (typeof TRAIL_SHORTCUTS)[number];

export const STUDY_EXPORTS = ['samples', 'subjects', 'shipments', 'turnaround', 'audit'] as const;
export type StudyExport = (typeof STUDY_EXPORTS)[number];
export const EXPORT_FORMATS = ['csv', 'xlsx'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const [text, number, flag] = [v.string(), v.number(), v.boolean()];
const maybe = v.nullable(text);
const named = v.object({ id: text, name: text });

export const MONITOR_ACCESS = v.object({
  studies: v.array(v.object({ code: text, name: text, sites: v.array(named) })),
  isLimitedToSites: flag,
});
export type MonitorAccess = Shaped<typeof MONITOR_ACCESS>;

/** In minutes from the draw, over the tubes that have reached the stage. */
const FIGURE = v.object({
  clinicId: text,
  stage: v.picklist(STAGES),
  tubes: number,
  median: number,
  p90: number,
});
export type Figure = Shaped<typeof FIGURE>;

export const OVERVIEW = v.object({
  study: text,
  clinics: v.array(v.object({ ...named.entries, tubes: number })),
  byStage: v.array(FIGURE),
  /** A week is named by its Monday, and holds the tubes that were drawn in it. */
  byWeek: v.array(v.object({ ...FIGURE.entries, week: text })),
  followUps: v.record(v.picklist(FOLLOW_UP_KINDS), number),
});
export type Overview = Shaped<typeof OVERVIEW>;

const FOLLOW_UP = v.object({
  site: maybe,
  subjectNumber: maybe,
  code: maybe,
  detail: maybe,
  since: maybe,
  sampleId: maybe,
  subjectId: maybe,
  shipmentId: maybe,
});
export type FollowUp = Shaped<typeof FOLLOW_UP>;
export const FOLLOW_UP_LIST = v.object({ total: number, rows: v.array(FOLLOW_UP) });
export type FollowUpList = Shaped<typeof FOLLOW_UP_LIST>;

const TUBE = v.object({
  id: text,
  code: text,
  parentId: maybe,
  subjectId: text,
  subjectNumber: text,
  sampleType: text,
  status: text,
  visit: maybe,
  timepoint: maybe,
  volumeMl: number,
  comments: text,
  clinic: maybe,
  site: text,
  /** Null while it is in transit or missing. */
  presentSite: maybe,
  /** The lab that found it in a box on whose list it was not. */
  foundAt: maybe,
  destination: maybe,
  shipmentId: maybe,
  shipmentCode: maybe,
  courierRef: maybe,
  drawnAt: text,
  preparedAt: maybe,
  sentAt: maybe,
  receivedAt: maybe,
  reportedAt: maybe,
  disposedAt: maybe,
  receiptCondition: maybe,
  invalidReason: maybe,
  outOfWindow: flag,
  doNotTest: flag,
});
export type Tube = Shaped<typeof TUBE>;

export const TUBE_LIST = v.object({
  total: number,
  rows: v.array(v.object({ ...TUBE.entries, minutes: v.nullable(number) })),
});
export type TubeList = Shaped<typeof TUBE_LIST>;

const SUBJECT = v.object({
  id: text,
  subjectNumber: text,
  code: text,
  site: text,
  status: text,
  useRevokedAt: maybe,
});
export type ReportedSubject = Shaped<typeof SUBJECT>;

export const SEARCH_RESULTS = v.object({ subjects: v.array(SUBJECT), tubes: v.array(TUBE) });
export type SearchResults = Shaped<typeof SEARCH_RESULTS>;

/** A monitor of a lab alone gets no subject, and only the tubes that the lab has had. */
export const LINEAGE = v.object({ subject: v.nullable(SUBJECT), tubes: v.array(TUBE) });
export type Lineage = Shaped<typeof LINEAGE>;

const ENTRY = v.object({
  id: text,
  sequence: number,
  serverTime: text,
  time: text,
  userName: text,
  site: maybe,
  action: text,
  entity: text,
  record: text,
  recordId: text,
  field: maybe,
  oldValue: maybe,
  newValue: maybe,
  alsoSet: maybe,
  reason: maybe,
  note: maybe,
  signedBy: maybe,
  signedAt: maybe,
  signatureMeaning: maybe,
  passwordCheckedBy: maybe,
});
export type Entry = Shaped<typeof ENTRY>;
export const TRAIL_PAGE = v.object({ rows: v.array(ENTRY), hasMore: flag });
export type TrailPage = Shaped<typeof TRAIL_PAGE>;

export const TRAIL_SUMMARY = v.object({
  users: v.array(named),
  actions: v.array(text),
  lastPassedAt: maybe,
  /** Only if no run has passed since. */
  lastFailedAt: maybe,
});
export type TrailSummary = Shaped<typeof TRAIL_SUMMARY>;
