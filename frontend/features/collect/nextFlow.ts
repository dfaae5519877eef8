// A collection, as a reducer over what has happened. Its one promise: a tube stays with the subject
// whose card was scanned before it, and gets no further while that scan is out of date.
import type { SampleType } from '@csc/domain';
import type { Draft } from '@/data/drafts';
import type { Scan } from '@/shared/scanner/scanning';
import {
  NO_TUBE,
  START,
  type Flow,
  type FlowEvent,
  type Holder,
  type Planned,
  type TubeForm,
} from './flow';

const MOST_WATCHED = 30;

/** The furthest step that what is known allows. */
function onward(flow: Flow): Flow {
  if (!flow.card) return { ...flow, step: 'subject' };
  if (flow.otherCard) return { ...flow, step: 'tube' };
  return { ...flow, step: flow.tube && flow.typeId ? 'details' : 'tube' };
}

function withType(flow: Flow, { id, defaultVolumeMl }: SampleType): Flow {
  const volumeMl = flow.isVolumeTyped ? flow.details.volumeMl : String(defaultVolumeMl);
  return { ...flow, typeId: id, details: { ...flow.details, volumeMl } };
}

function withRow(flow: Flow, planned: Planned | null): Flow {
  if (!planned) return { ...flow, typeId: null, expectedTubeId: null };
  return { ...withType(flow, planned.sampleType), expectedTubeId: planned.row.id };
}

const latest = (codes: readonly string[]): string[] => [...new Set(codes)].slice(0, MOST_WATCHED);

/** Nobody is in the chair. A tube that was scanned stays kept for its own subject. */
function ended({ lastCards, lastLabels, savedIds }: Flow): Flow {
  return { ...START, lastCards, lastLabels, savedIds };
}

/** The same, except that a tube being recorded again waits for the next card, without its label. */
function withoutCard(flow: Flow): Flow {
  const { replaces, draftId, typeId, expectedTubeId, isChosen, details, isVolumeTyped } = flow;
  return replaces
    ? {
        ...ended(flow),
        replaces,
        draftId,
        typeId,
        expectedTubeId,
        isChosen,
        details,
        isVolumeTyped,
      }
    : ended(flow);
}

function resumed(flow: Flow, { id, recordId, codes, form }: Draft<TubeForm>): Flow {
  if (recordId !== flow.subject?.id) return flow;
  const lastLabels = latest([...codes, ...flow.lastLabels]);
  return onward({
    ...flow,
    ...form,
    expectedTubeId: form.expectedTubeId ?? null,
    isChosen: true,
    lastLabels,
    draftId: id,
    isResumed: true,
    mustConfirmTime: true,
  });
}

function withCard(flow: Flow, { subject, kept }: Holder, card: Scan): Flow {
  // The card that gives way to another may well stay on the table.
  const lastCards = latest([card.code, ...(flow.card ? flow.lastCards : [])]);
  const seated = onward({ ...withoutCard(flow), subject, card, lastCards });
  return kept && !flow.replaces ? resumed(seated, kept) : seated;
}

export function nextFlow(flow: Flow, event: FlowEvent): Flow {
  switch (event.type) {
    case 'cardScanned': {
      const { holder, scan } = event;
      const isMove = flow.replaces && flow.replaces.subjectId !== holder.subject.id;
      if (!isMove) return withCard(flow, holder, scan);
      return { ...flow, waitingCard: null, otherCard: { holder, scan } };
    }
    case 'cardDropped':
      return withoutCard(flow);
    case 'cardsRemembered':
      return { ...flow, lastCards: latest([...flow.lastCards, ...event.codes]) };
    case 'labelsSeen':
      return { ...flow, lastLabels: latest([...event.codes, ...flow.lastLabels]) };
    case 'cardLeftWaiting':
      return { ...flow, waitingCard: event.scan };
    case 'otherCardSeen':
      return flow.card
        ? onward({ ...flow, otherCard: { holder: event.holder, scan: event.scan } })
        : flow;
    case 'stayed':
      if (!flow.otherCard) return flow;
      return {
        ...flow,
        otherCard: null,
        lastCards: latest([...flow.lastCards, flow.otherCard.scan.code]),
      };
    case 'switched': {
      if (!flow.otherCard) return flow;
      const { holder, scan } = flow.otherCard;
      return holder ? withCard(flow, holder, scan) : { ...withoutCard(flow), waitingCard: scan };
    }
    case 'subjectUpdated': {
      const { subject } = event;
      if (subject.id !== flow.subject?.id) return flow;
      const { subjectNumber } = flow.subject;
      const isRenumbered = subjectNumber !== subject.subjectNumber;
      return { ...flow, subject, formerNumber: isRenumbered ? subjectNumber : flow.formerNumber };
    }
    case 'typeChosen':
      return onward({ ...withType(flow, event.sampleType), expectedTubeId: null, isChosen: true });
    case 'rowChosen':
      return onward({ ...withRow(flow, event.planned), isChosen: true });
    case 'rowProposed':
      // A tube that was scanned for one row does not move to the next that comes due.
      if (flow.step !== 'tube' || flow.isChosen || (flow.tube && flow.typeId)) return flow;
      return onward(withRow(flow, event.planned));
    case 'visitChosen': {
      const step = flow.step === 'saved' ? 'saved' : 'tube';
      return flow.card
        ? { ...withRow(flow, null), visit: event.visit, isChosen: false, step }
        : flow;
    }
    case 'touched':
      return flow;
    case 'tubeScanned': {
      if (!flow.card || flow.otherCard) return flow;
      const { scan: tube, now } = event;
      const details = { ...flow.details, collectedAt: flow.details.collectedAt || now };
      const draftId = flow.draftId ?? event.draftId;
      return onward({
        ...flow,
        tube,
        details,
        draftId,
        lastLabels: latest([tube.code, ...flow.lastLabels]),
      });
    }
    case 'tubeDropped':
      return onward({ ...flow, tube: null });
    case 'tubeKept':
      return onward({ ...flow, ...NO_TUBE });
    case 'resumed':
      return resumed(flow, event.draft);
    case 'detailsEdited': {
      const { details } = event;
      if (flow.step !== 'details' || JSON.stringify(details) === JSON.stringify(flow.details))
        return flow;
      const isSameTime = details.collectedAt === flow.details.collectedAt;
      return { ...flow, details, mustConfirmTime: flow.mustConfirmTime && isSameTime };
    }
    case 'volumeTyped':
      return { ...flow, isVolumeTyped: true };
    case 'saved': {
      const { sample, repeatedType } = event;
      const savedIds = [sample.id, ...flow.savedIds].slice(0, MOST_WATCHED);
      // The card may have lapsed while the tube was being stored.
      if (flow.subject?.id !== sample.subjectId) return { ...flow, savedIds };
      const cleared = { ...flow, ...NO_TUBE, savedIds, lastSaved: sample };
      return { ...(repeatedType ? withType(cleared, repeatedType) : cleared), step: 'saved' };
    }
    case 'wentBack':
      if (flow.step === 'saved') return ended(flow);
      // Going back is no answer to the question whose card that is.
      if (flow.otherCard) return flow;
      return { ...flow, step: flow.step === 'details' ? 'tube' : 'subject' };
    case 'wentOn':
      return flow.step === 'subject' && flow.card ? { ...flow, step: 'tube' } : onward(flow);
    case 'lapsed': {
      const isNews = flow.card && event.lapse !== 'left';
      return { ...withoutCard(flow), lapse: isNews ? event.lapse : flow.lapse };
    }
    case 'ended':
      return ended(flow);
    case 'againAsked': {
      const { id, tubeQr, subjectId, subjectNumber, sampleTypeId, ...old } = event.sample;
      return {
        ...ended(flow),
        replaces: { id, tubeQr, subjectId, subjectNumber },
        typeId: sampleTypeId,
        expectedTubeId: old.expectedTubeId,
        isChosen: true,
        isVolumeTyped: true,
        details: {
          collectedAt: old.collectedAt,
          volumeMl: String(old.volumeMl),
          storageTempC: String(old.storageTempC ?? ''),
          comments: old.comments,
        },
      };
    }
  }
}
