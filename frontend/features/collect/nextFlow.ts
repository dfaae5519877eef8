// A collection, as a reducer over what has happened. Its one promise: a tube stays with the subject
// whose card was scanned before it, and gets no further while that scan is out of date.
import type { SampleType, Subject } from '@csc/domain';
import type { Scan } from '@/features/scanner/useScanner';
import { isUnfinished, NO_TUBE, START, type Flow, type FlowEvent, type Lapse } from './flow';

/** The furthest step that what is known allows. */
function onward(flow: Flow): Flow {
  if (!flow.card) return { ...flow, step: 'subject' };
  return { ...flow, step: flow.tube && flow.typeId ? 'details' : 'tube' };
}

function withType(flow: Flow, { id, defaultVolumeMl }: SampleType): Flow {
  const volumeMl = flow.isVolumeTyped ? flow.details.volumeMl : String(defaultVolumeMl);
  return { ...flow, typeId: id, details: { ...flow.details, volumeMl } };
}

function withCard(flow: Flow, subject: Subject, card: Scan): Flow {
  const owner = flow.subject?.id ?? flow.replaces?.subjectId;
  const settled = { lapse: null, otherCard: null, waitingCard: null };
  if (owner === subject.id) return onward({ ...flow, ...settled, subject, card });
  if (isUnfinished(flow)) return { ...flow, waitingCard: null, otherCard: { subject, scan: card } };
  return onward({ ...START, subject, card });
}

function switched(flow: Flow): Flow {
  if (!flow.otherCard) return flow;
  const { subject, scan } = flow.otherCard;
  if (!subject) return { ...START, waitingCard: scan, lastCard: flow.card?.code ?? null };
  // A tube that is being recorded again has no subject yet, and no label.
  const kept = flow.subject ? START : flow;
  return onward({ ...kept, lapse: null, otherCard: null, subject, card: scan });
}

function lapsed(flow: Flow, lapse: Lapse): Flow {
  const unvouched = { ...flow, otherCard: null, waitingCard: null };
  if (!flow.card) return unvouched;
  if (lapse === 'left' && !isUnfinished(flow)) return START;
  return onward({
    ...unvouched,
    lapse,
    card: null,
    lastCard: lapse === 'left' ? null : flow.card.code,
    lastSaved: null,
    mustConfirmTime: isUnfinished(flow),
  });
}

export function nextFlow(flow: Flow, event: FlowEvent): Flow {
  switch (event.type) {
    case 'cardScanned':
      return withCard(flow, event.subject, event.scan);
    case 'cardDropped':
      return onward({ ...flow, card: null, lastCard: null, mustConfirmTime: isUnfinished(flow) });
    case 'cardLeftWaiting':
      return { ...flow, waitingCard: event.scan };
    case 'otherCardSeen':
      return { ...flow, otherCard: { subject: event.subject, scan: event.scan } };
    case 'stayed':
      return { ...flow, otherCard: null, lastCard: flow.otherCard?.scan.code ?? null };
    case 'switched':
      return switched(flow);
    case 'subjectUpdated': {
      const { subject } = event;
      if (subject.id !== flow.subject?.id) return flow;
      const { subjectNumber } = flow.subject;
      const isRenumbered = subjectNumber !== subject.subjectNumber;
      return { ...flow, subject, formerNumber: isRenumbered ? subjectNumber : flow.formerNumber };
    }
    case 'typeChosen':
      return onward(withType(flow, event.sampleType));
    case 'tubeScanned': {
      if (!flow.card || flow.otherCard) return flow;
      const collectedAt = flow.details.collectedAt || event.now;
      return onward({ ...flow, tube: event.scan, details: { ...flow.details, collectedAt } });
    }
    case 'tubeDropped':
      return onward({ ...flow, tube: null });
    case 'detailsEdited': {
      const { details } = event;
      if (flow.step !== 'details') return flow;
      const isSameTime = details.collectedAt === flow.details.collectedAt;
      return { ...flow, details, mustConfirmTime: flow.mustConfirmTime && isSameTime };
    }
    case 'volumeTyped':
      return { ...flow, isVolumeTyped: true };
    case 'saved':
      if (!flow.card) return { ...START, lapse: flow.lapse, lastCard: flow.lastCard };
      return {
        ...withType({ ...flow, ...NO_TUBE }, event.sampleType),
        step: 'saved',
        lastSaved: event.sample,
      };
    case 'wentBack':
      if (flow.step === 'saved') return nextFlow(flow, { type: 'ended' });
      return { ...flow, otherCard: null, step: flow.step === 'details' ? 'tube' : 'subject' };
    case 'wentOn':
      return flow.step === 'subject' && flow.card ? { ...flow, step: 'tube' } : onward(flow);
    case 'lapsed':
      return lapsed(flow, event.lapse);
    case 'ended':
      return { ...START, lastCard: flow.card?.code ?? flow.lastCard };
    case 'draftFound':
      return { ...START, ...event.draft, lapse: 'restarted', mustConfirmTime: true };
    case 'againAsked': {
      const { tubeQr, subjectId, subjectNumber, sampleTypeId, ...old } = event.sample;
      return {
        ...START,
        replaces: { tubeQr, subjectId, subjectNumber },
        typeId: sampleTypeId,
        isVolumeTyped: true,
        details: {
          collectedAt: old.collectedAt,
          volumeMl: String(old.volumeMl),
          storageTempC: String(old.storageTempC ?? ''),
          comments: event.comments,
        },
      };
    }
  }
}
