// Someone who holds a phone in one hand and a card or tube in the other.
import { definitionOf, Refusal, type ScanRule } from '@csc/domain';
import { shownRecords } from '../database/read-records';
import type { SiteData } from '../site';
import type { SavedAction } from './checker';
import type { Excuses } from './excuses';
import type { Phone } from './phone';
import type { Label, PhysicalWorld, Thing } from './physical';
import type { Random } from './random';
import type { Tally } from './tally';

export const REASON = 'Simulated';
export const PRIVATE_REASON = 'The subject’s own reason';

/** What all the users of one simulation share. */
export interface Day {
  readonly random: Random;
  readonly world: PhysicalWorld;
  readonly excuses: Excuses;
  readonly tally: Tally;
  readonly saved: SavedAction[];
  /** Scans that gave another person's or tube's record, with no excuse. */
  readonly misreadings: string[];
}

export async function unlessRefused<T>(action: () => Promise<T>) {
  return action().catch((error) => (error instanceof Refusal ? undefined : Promise.reject(error)));
}

export class User {
  readonly site: SiteData;
  readonly siteId: string;

  constructor(
    readonly phone: Phone,
    readonly day: Day,
  ) {
    this.site = phone.site;
    this.siteId = phone.site.actor.siteId;
  }

  /** What the phone's lists show. */
  async records(entity) {
    const rows = await this.site.read((sql) => shownRecords(sql, entity, 'where not set_aside'));
    return rows.map(({ record }) => record);
  }

  /** Throws the scanner's refusal. */
  async read<T>(code: string, rule: ScanRule<T>, exceptId?: string) {
    const verdict = await this.site.scan(code, rule, exceptId);
    if (!(verdict instanceof Refusal)) return verdict;
    if (verdict.code === 'code_disputed') this.day.tally.add('scans stopped as disputed');
    throw verdict;
  }

  /** The user trusts the phone, and goes on with whichever record comes back. */
  async scan<T extends { id: string }>(label: Label, rule: ScanRule<T>, exceptId?: string) {
    const { world, excuses, misreadings } = this.day;
    const record = await this.read(label.code, rule, exceptId);
    const owner = world.thingOf(record.id);
    if (owner === label.on) return { record };
    const excuse = await excuses.forMisreading(this.phone, label, record.id);
    if (!excuse) misreadings.push(`${label.code} on ${label.on.name} opened ${owner.name}`);
    return { record, excuse };
  }

  /** Takes labels from the sheet until the phone accepts one. */
  async freshCode(prefix: string, rule: ScanRule<unknown>, exceptId?: string) {
    const next = async () => {
      const code = this.day.world.codeFromSheet(prefix, this.phone);
      await this.read(code, rule, exceptId);
      return code;
    };
    return (await unlessRefused(next)) ?? (await unlessRefused(next)) ?? next();
  }

  /** The labels go on only if the phone says that it saved. */
  async save(name: string, payload, labels: { code: string; on: Thing; recordId: string }[] = []) {
    const { phone, site, day } = this;
    const command = { name, payload } as never;
    const { entries } = await (definitionOf(name as never).signing
      ? phone.sign(command)
      : site.save(command));
    const actionId = entries[0].operationId;
    day.saved.push({ id: actionId, name, payload, userId: site.actor.id, phone });
    day.world.labels.push(...labels.map((label) => ({ ...label, actionId, phone })));
  }

  /** A change of one of these fields. */
  changeOf(record, values: object) {
    const [field, to] = this.day.random.pick(Object.entries(values));
    return { [field]: { from: record[field], to } };
  }
}
