// A stored value in the words that the screens use. A refused value may be anything at all.
import {
  INVALID_REASONS,
  isTime,
  shipmentCodeOf,
  showTime,
  showTimepoint,
  type Cause,
  type Slot,
} from '@csc/domain';
import type { Names } from '@/shared/records/names';
import { i18n } from '@/i18n';
import { audit } from './texts';

export interface Glossary {
  readonly names: Names;
  /** Tubes' codes and subjects' numbers, by id. */
  readonly labels: Readonly<Record<string, string>>;
}

export function isKnownField(field: string): field is keyof typeof audit.field {
  return Object.hasOwn(audit.field, field);
}

export function showField(field: string): string {
  return isKnownField(field) ? i18n.t(`field.${field}`, { ns: 'audit' }) : field;
}

/** An invalidation stores its reason as "wrong_tube" or "other: left out overnight". */
export function showInvalidReason(stored: string): string {
  const reason = INVALID_REASONS.find((one) => stored === one || stored.startsWith(`${one}: `));
  if (!reason) return stored;
  return i18n.t(`invalidReason.${reason}`, { ns: 'records' }) + stored.slice(reason.length);
}

export function showCause({ kind, siteId, reason }: Cause, names: Names): string {
  const shown = kind === 'hold' ? (reason ?? '') : showInvalidReason(reason ?? '');
  return i18n.t(`cause.${kind}`, { ns: 'records', site: names.site(siteId), reason: shown });
}

export function partsOf(json: string): [string, Record<string, unknown>][] {
  try {
    return Object.entries(Object(JSON.parse(json))).map(([key, part]) => [key, Object(part)]);
  } catch {
    return [];
  }
}

export function showValue(field: string, value: unknown, glossary: Glossary): string {
  const t = i18n.getFixedT(null, ['audit', 'records']);
  if (value === null || value === undefined || value === '') return t('empty');
  const text = typeof value === 'object' ? JSON.stringify(value) : String(value);
  const { names, labels } = glossary;
  const show = (name: string, part: unknown): string => showValue(name, part, glossary);
  switch (field) {
    case 'volumeMl':
      return t('records:volume', { volume: text });
    case 'storageTempC':
      return t('records:temperature', { celsius: text });
    case 'collectedAt':
    case 'preparedAt':
    case 'drawnAt':
    case 'receivedAt':
    case 'arrivedAt':
    case 'dosedAt':
    case 'formerDosedAt':
    case 'reportedAt':
      return isTime(text) ? showTime(text) : text;
    case 'status':
      return t(`records:status.${text as 'Active'}`, { defaultValue: text });
    case 'comments':
      return `“${text}”`;
    case 'parentInvalid':
    case 'subjectWithdrawn':
    case 'outOfWindow':
    case 'extra':
      return t(text === 'true' ? 'yes' : 'no');
    case 'lateInvalidation':
      return showInvalidReason(text);
    case 'studyId':
      return names.study(text);
    case 'sampleTypeId':
      return names.type(text);
    case 'expectedTubeId':
      return names.timepoint(text);
    case 'doses':
      return (
        partsOf(text)
          .map(([, dose]) => `${dose.visit}, ${show('dosedAt', dose.dosedAt)}`)
          .join('; ') || t('empty')
      );
    case 'missedDraws':
      return (
        partsOf(text)
          .map(
            ([, slot]) =>
              `${showTimepoint(slot as Slot)} (${show('sampleTypeId', slot.sampleTypeId)})`,
          )
          .join('; ') || t('empty')
      );
    case 'siteId':
    case 'foundAtSiteId':
    case 'fromSiteId':
    case 'toSiteId':
    case 'destinationSiteId':
      return names.site(text);
    case 'shipmentId':
      return shipmentCodeOf(text);
    case 'subjectId':
    case 'sampleId':
    case 'parentSampleId':
    case 'replacesSampleId':
    case 'replacedBySampleId':
      return labels[text] ?? t('elsewhere');
    case 'causes':
      return (
        partsOf(text)
          .map(([, cause]) => showCause(cause as Cause, names))
          .join(' ') || t('no')
      );
    case 'origin': {
      const [[, origin] = []] = partsOf(`[${text}]`);
      return t('origin', {
        code: show('tubeQr', origin?.tubeQr),
        type: show('sampleTypeId', origin?.sampleTypeId),
        site: show('siteId', origin?.siteId),
      });
    }
    case 'condition':
    case 'receiptCondition':
    case 'problem':
      return t([`records:condition.${text as 'ok'}`, `problem.${text as 'stray'}`], {
        defaultValue: text,
      });
    case 'unexpectedCodes':
      return text.replace(/[[\]"]/g, '').replaceAll(',', ', ');
    case 'children':
      return (
        partsOf(text)
          .map(([, tube]) => `${show('tubeQr', tube.tubeQr)} (${show('volumeMl', tube.volumeMl)})`)
          .join(', ') || text
      );
    default:
      return text;
  }
}
