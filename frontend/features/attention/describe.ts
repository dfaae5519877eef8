// An outbox item in the user's words.
import { showTime, type Fix } from '@csc/domain';
import { currentPayload } from '@/data/outbox/attention';
import { contextOf } from '@/data/outbox/author';
import type { OutboxItem } from '@/data/outbox/items';
import { codesIn, type WayOut } from '@/data/outbox/ways-out';
import { isKnownField, showField, showInvalidReason, showValue } from '@/shared/audit/values';
import type { Glossary } from '@/shared/audit/values';
import { i18n } from '@/i18n';
import type { RefusedWork } from './queries';

const t = i18n.getFixedT(null, 'attention');

function isUnconfirmed({ lastError }: OutboxItem): boolean {
  return lastError?.code === 'proof_invalid';
}

export function bylineOf(item: OutboxItem): string {
  const time = showTime(contextOf(item.operation, item.author).correctedTime);
  return t(isUnconfirmed(item) ? 'byUnconfirmed' : 'by', { name: item.author.displayName, time });
}

/** Each label and value that was entered, other than the record that the title names. */
export function enteredIn(item: OutboxItem, glossary: Glossary): [string, string][] {
  const { changes, invalidReason, text, ...payload } = currentPayload(item);
  const show = (field: string, value: unknown): string =>
    showValue(field, Array.isArray(value) ? JSON.stringify(value) : value, glossary);
  const edits = Object.entries<{ from: unknown; to: unknown }>(Object(changes));
  const values = Object.entries({
    ...payload,
    ...(invalidReason
      ? { reason: showInvalidReason([invalidReason, text].filter(Boolean).join(': ')) }
      : {}),
  }).filter(
    ([field, value]) => isKnownField(field) && value !== item.recordId && (value ?? '') !== '',
  );
  return [
    ...edits.map(([field, { from, to }]): [string, string] => [
      showField(field),
      `${show(field, from)} → ${show(field, to)}`,
    ]),
    ...values.map(([field, value]): [string, string] => [showField(field), show(field, value)]),
  ];
}

export function labelOfWay(way: WayOut, { name }: OutboxItem, fixes: readonly Fix[]): string {
  if (way !== 'correct') return t(`way.${way}`);
  return t(name === 'subject.create' ? 'way.otherPerson' : `way.${fixes[0] ?? 'tryAgain'}`);
}

export function outcomeOf(way: WayOut, { item, dependents }: RefusedWork): string {
  if (way === 'setAside') {
    const hasTubes = [item, ...dependents].some(
      (one) => one.name.startsWith('sample.') && codesIn(currentPayload(one)).length > 0,
    );
    const outcome = t(dependents.length > 0 ? 'outcome.setAsideAll' : 'outcome.setAside');
    return hasTubes ? `${outcome} ${t('outcome.unlabel')}` : outcome;
  }
  const isTakenOver = isUnconfirmed(item) && (way === 'correct' || way === 'tryAgain');
  return t(`outcome.${isTakenOver ? 'takeOver' : way}`, { name: item.author.displayName });
}
