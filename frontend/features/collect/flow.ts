// What is known about one collection, and what can happen to it.
import type { Refusal, Sample, SampleType, Subject, Time } from '@csc/domain';
import type { Scan } from '@/features/scanner/useScanner';

/** As typed. */
export interface Details {
  readonly collectedAt: string;
  readonly volumeMl: string;
  readonly storageTempC: string;
  readonly comments: string;
}

/** Why the card must be scanned again. */
export type Lapse = 'locked' | 'restarted' | 'idle' | 'left' | 'reassigned' | Refusal;

/** What is known of the tube in hand. This much survives a restart. */
export interface Draft {
  readonly subject: Subject | null;
  readonly typeId: string | null;
  readonly tube: Scan | null;
  readonly details: Details;
  readonly isVolumeTyped: boolean;
  /** The Invalid tube that this one replaces. */
  readonly replaces: Pick<Sample, 'tubeQr' | 'subjectId' | 'subjectNumber'> | null;
}

export interface Flow extends Draft {
  readonly step: 'subject' | 'tube' | 'details' | 'saved';
  /** The scan that vouches for `subject`. Without it, the only step is the first. */
  readonly card: Scan | null;
  readonly lapse: Lapse | null;
  /** A card that was dealt with, and may still lie in front of the camera. */
  readonly lastCard: string | null;
  /** Someone else's card, which holds the flow until the user chooses. */
  readonly otherCard: { readonly scan: Scan; readonly subject: Subject | null } | null;
  /** A card to judge again once its subject may have been registered or synced. */
  readonly waitingCard: Scan | null;
  readonly formerNumber: string | null;
  readonly mustConfirmTime: boolean;
  readonly lastSaved: Sample | null;
}

export type FlowEvent =
  | { readonly type: 'cardScanned'; readonly subject: Subject; readonly scan: Scan }
  | { readonly type: 'otherCardSeen'; readonly subject: Subject | null; readonly scan: Scan }
  | { readonly type: 'cardLeftWaiting'; readonly scan: Scan | null }
  | { readonly type: 'subjectUpdated'; readonly subject: Subject }
  | { readonly type: 'typeChosen'; readonly sampleType: SampleType }
  | { readonly type: 'tubeScanned'; readonly scan: Scan; readonly now: Time }
  | { readonly type: 'detailsEdited'; readonly details: Details }
  | { readonly type: 'saved'; readonly sample: Sample; readonly sampleType: SampleType }
  | { readonly type: 'lapsed'; readonly lapse: Lapse }
  | { readonly type: 'draftFound'; readonly draft: Draft }
  | { readonly type: 'againAsked'; readonly sample: Sample; readonly comments: string }
  | { readonly type: 'switched' | 'stayed' | 'wentBack' | 'wentOn' | 'ended' }
  | { readonly type: 'cardDropped' | 'tubeDropped' | 'volumeTyped' };

export const NO_TUBE = {
  tube: null,
  details: { collectedAt: '', volumeMl: '', storageTempC: '', comments: '' },
  isVolumeTyped: false,
  replaces: null,
  mustConfirmTime: false,
} as const;

export const START: Flow = {
  ...NO_TUBE,
  step: 'subject',
  subject: null,
  typeId: null,
  card: null,
  lapse: null,
  lastCard: null,
  otherCard: null,
  waitingCard: null,
  formerNumber: null,
  lastSaved: null,
};

/** Whether there is anything to lose. A tube gets its time when it is first scanned. */
export function isUnfinished({ details }: Draft): boolean {
  return details.collectedAt !== '';
}

export function draftOf(flow: Flow): Draft | null {
  const { subject, typeId, tube, details, isVolumeTyped, replaces } = flow;
  return isUnfinished(flow) ? { subject, typeId, tube, details, isVolumeTyped, replaces } : null;
}
