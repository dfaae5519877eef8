// What is known about one collection, and what can happen to it.
import type { ExpectedTube, Refusal, Sample, SampleType, Subject, Time } from '@csc/domain';
import type { Draft } from '@/data/drafts';
import type { Scan } from '@/shared/scanner/scanning';

/** As typed. */
export interface Details {
  readonly collectedAt: string;
  readonly volumeMl: string;
  readonly storageTempC: string;
  readonly comments: string;
}

/** Why the card must be scanned again. */
export type Lapse = 'locked' | 'idle' | 'left' | 'reassigned' | Refusal;

/** What is known of the tube in hand. This much is kept, whatever interrupts. */
export interface TubeForm {
  readonly typeId: string | null;
  /** Its row of the schedule. A draft from before there were schedules has none. */
  readonly expectedTubeId?: string | null;
  readonly tube: Scan | null;
  readonly details: Details;
  readonly isVolumeTyped: boolean;
  /** The Invalid tube that this one replaces. */
  readonly replaces: Pick<Sample, 'id' | 'tubeQr' | 'subjectId' | 'subjectNumber'> | null;
}

export interface Planned {
  readonly row: ExpectedTube;
  readonly sampleType: SampleType;
}

/** Whose card it is, and the tube that is kept for them. */
export interface Holder {
  readonly subject: Subject;
  readonly kept: Draft<TubeForm> | undefined;
}

export interface Flow extends TubeForm {
  readonly step: 'subject' | 'tube' | 'details' | 'saved';
  readonly subject: Subject | null;
  /** The scan that vouches for `subject`. Neither is known without the other. */
  readonly card: Scan | null;
  /** Set once a label is scanned: from then on there is something to lose. */
  readonly draftId: string | null;
  readonly lapse: Lapse | null;
  /** Someone else's card, which holds the flow until the user chooses. */
  readonly otherCard: { readonly scan: Scan; readonly holder: Holder | null } | null;
  /** A card whose subject may yet be registered or synced. */
  readonly waitingCard: Scan | null;
  readonly formerNumber: string | null;
  /** The visit that the user turned to, in place of the one that is proposed. */
  readonly visit: string | null;
  /** The user chose the type or row, so no proposal replaces it. */
  readonly isChosen: boolean;
  /** The tube was kept for a while, so its label and time need a second look. */
  readonly isResumed: boolean;
  readonly mustConfirmTime: boolean;
  readonly lastSaved: Sample | null;
  /** What may still lie in front of the camera, whoever is in the chair now. */
  readonly lastCards: readonly string[];
  readonly lastLabels: readonly string[];
  /** The latest tubes saved here, in case the server refuses one. */
  readonly savedIds: readonly string[];
}

export type FlowEvent =
  | { readonly type: 'cardScanned'; readonly holder: Holder; readonly scan: Scan }
  | { readonly type: 'otherCardSeen'; readonly holder: Holder | null; readonly scan: Scan }
  | { readonly type: 'cardsRemembered' | 'labelsSeen'; readonly codes: readonly string[] }
  | { readonly type: 'cardLeftWaiting'; readonly scan: Scan | null }
  | { readonly type: 'subjectUpdated'; readonly subject: Subject }
  | { readonly type: 'typeChosen'; readonly sampleType: SampleType }
  | { readonly type: 'rowChosen' | 'rowProposed'; readonly planned: Planned | null }
  | { readonly type: 'visitChosen'; readonly visit: string | null }
  | {
      readonly type: 'tubeScanned';
      readonly scan: Scan;
      readonly now: Time;
      readonly draftId: string;
    }
  | { readonly type: 'detailsEdited'; readonly details: Details }
  /** With no schedule, the next tube is most likely of the same type. */
  | { readonly type: 'saved'; readonly sample: Sample; readonly repeatedType: SampleType | null }
  | { readonly type: 'lapsed'; readonly lapse: Lapse }
  | { readonly type: 'resumed'; readonly draft: Draft<TubeForm> }
  | { readonly type: 'againAsked'; readonly sample: Sample }
  | { readonly type: 'switched' | 'stayed' | 'wentBack' | 'wentOn' | 'ended' }
  | { readonly type: 'cardDropped' | 'tubeDropped' | 'tubeKept' | 'volumeTyped' | 'touched' };

export const NO_TUBE = {
  draftId: null,
  typeId: null,
  expectedTubeId: null,
  isChosen: false,
  tube: null,
  details: { collectedAt: '', volumeMl: '', storageTempC: '', comments: '' },
  isVolumeTyped: false,
  replaces: null,
  isResumed: false,
  mustConfirmTime: false,
} as const;

export const START: Flow = {
  ...NO_TUBE,
  step: 'subject',
  subject: null,
  card: null,
  lapse: null,
  otherCard: null,
  waitingCard: null,
  formerNumber: null,
  visit: null,
  lastSaved: null,
  lastCards: [],
  lastLabels: [],
  savedIds: [],
};

export function draftOf(flow: Flow): Draft<TubeForm> | null {
  const {
    draftId: id,
    subject,
    typeId,
    expectedTubeId,
    tube,
    details,
    isVolumeTyped,
    replaces,
  } = flow;
  if (id === null || !subject) return null;
  const form = { typeId, expectedTubeId, tube, details, isVolumeTyped, replaces };
  return { id, job: 'collect', recordId: subject.id, codes: tube ? [tube.code] : [], form };
}
