// What the monitor's pages read. The stand-in has none of it, as all of it is SQL.
import { isTime, parseShape, uuid } from '@csc/domain';
import * as shapes from '@csc/domain/reports';
import * as v from 'valibot';
import type { Database } from '../db/tables';
import {
  describeAccess,
  limitsOf,
  scopeWithin,
  type Limits,
  type StudyScope,
} from '../reports/access';
import type { Copies } from '../reports/copies';
import { countFollowUps, listFollowUps } from '../reports/follow-ups';
import type { Read } from '../reports/reader';
import { lineageOf, search } from '../reports/records';
import { historyOf, summariseTrail, trailOf } from '../reports/trail';
import { listTubes, turnaroundOf } from '../reports/turnaround';
import type { Session } from '../services/batch/ports';
import { callerOf } from '../services/sessions';
import { tokenOf, type Call, type Description, type Endpoint } from './endpoint';

export interface Reporting {
  readonly db: Database;
  readonly read: Read;
  readonly copies: Copies;
}

const text = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('some text'),
  v.maxLength(200, 'at most 200 characters'),
  v.check((given) => !/[\p{Cc}\p{Cs}]/u.test(given), 'no control characters'),
);
const count = v.pipe(v.string(), v.regex(/^\d{1,15}$/, 'a whole number'), v.transform(Number));
const time = v.pipe(v.string(), v.check(isTime, 'ISO 8601 with an offset'));
const day = v.pipe(
  v.string(),
  v.check((given) => isTime(`${given}T00:00Z`), 'a day, as YYYY-MM-DD'),
);
const offset = v.optional(count, '0');

const MEANINGS: Record<string, string> = {
  study: "The study's code. Required.",
  site: "A site's id, to leave the others out.",
  clinic: 'The id of the site where the tubes were drawn.',
  stage: `One of ${shapes.STAGES.join(', ')}: the tubes that have reached it, slowest first.`,
  week: 'The Monday of the week of the draw.',
  shipment: "A shipment's id.",
  kind: `One of ${shapes.FOLLOW_UP_KINDS.join(', ')}. Required.`,
  offset: `How many rows to skip. A page has ${shapes.ROWS_A_PAGE}.`,
  text: "Part of a subject's number or of a code. Required.",
  id: "A subject's or a tube's id. Required.",
  user: "A user's id.",
  action: "An entry's action.",
  from: 'The earliest server time.',
  until: 'The server time before which to stop.',
  only: `One of ${shapes.TRAIL_SHORTCUTS.join(', ')}.`,
  before: 'The `sequence` of the last entry seen.',
  what: `One of ${shapes.STUDY_EXPORTS.join(', ')}. Required.`,
  format: `One of ${shapes.EXPORT_FORMATS.join(', ')}. Required.`,
};

const OF_STUDY = { study: text, site: v.optional(text) };
const REFUSALS = ['not_a_monitor', 'password_change_required'] as const;

type Query<E extends v.ObjectEntries> = v.InferOutput<v.ObjectSchema<E, undefined>> & {
  site?: string;
};

export function describeReport(
  name: string,
  summary: string,
  entries: v.ObjectEntries,
): Description {
  const names = Object.keys({ ...OF_STUDY, ...entries });
  return {
    method: 'GET',
    path: `/reports/${name}`,
    summary,
    query: Object.fromEntries(names.map((one) => [one, MEANINGS[one] ?? ''])),
    refusals: [...REFUSALS, 'not_monitored', 'request_malformed'],
  };
}

async function admit({ db, copies }: Reporting, call: Call): Promise<[Session, Limits]> {
  const caller = await callerOf(call.services, tokenOf(call));
  const limits = await limitsOf(db, caller, call.services.now());
  await copies.catchUp();
  return [caller, limits];
}

/** The one way to a scope, so that no report can leave out a check. */
export async function admitToStudy<E extends v.ObjectEntries>(
  reporting: Reporting,
  call: Call,
  entries: E,
): Promise<{ caller: Session; scope: StudyScope; query: Query<E> }> {
  const [caller, limits] = await admit(reporting, call);
  const { study, site } = parseShape(v.object(OF_STUDY), call.params, 'request_malformed');
  const scope = scopeWithin(limits, study, site);
  const query = { ...parseShape(v.object(entries), call.params, 'request_malformed'), site };
  return { caller, scope, query };
}

export function reportEndpoints(reporting: Reporting): Endpoint[] {
  const report = <E extends v.ObjectEntries>(
    name: string,
    about: { summary: string; query: E; answer: v.GenericSchema },
    handle: (read: Read, scope: StudyScope, query: Query<E>) => Promise<object>,
  ): Endpoint => ({
    ...describeReport(name, about.summary, about.query),
    answer: about.answer,
    needsToken: true,
    async handle(call) {
      const { scope, query } = await admitToStudy(reporting, call, about.query);
      return handle(reporting.read, scope, query);
    },
  });

  return [
    {
      method: 'GET',
      path: '/reports/access',
      summary: 'List the studies and sites that this monitor may read',
      description: 'A session that has asked for no report for 15 minutes must sign in again.',
      needsToken: true,
      answer: shapes.MONITOR_ACCESS,
      refusals: REFUSALS,
      handle: async (call) => describeAccess(reporting.read, (await admit(reporting, call))[1]),
    },
    report(
      'overview',
      {
        summary: 'Turnaround by clinic, and what needs someone now',
        query: {},
        answer: shapes.OVERVIEW,
      },
      async (read, scope) => {
        const [followUps, figures] = await Promise.all([
          countFollowUps(read, scope),
          turnaroundOf(read, scope),
        ]);
        return { study: scope.studyCode, ...figures, followUps };
      },
    ),
    report(
      'tubes',
      {
        summary: 'List the tubes behind a figure, or in a box',
        query: {
          clinic: v.optional(text),
          stage: v.optional(v.picklist(shapes.STAGES)),
          week: v.optional(day),
          shipment: v.optional(uuid),
          offset,
        },
        answer: shapes.TUBE_LIST,
      },
      listTubes,
    ),
    report(
      'follow-ups',
      {
        summary: 'List one kind of what needs someone now',
        query: { kind: v.picklist(shapes.FOLLOW_UP_KINDS), offset },
        answer: shapes.FOLLOW_UP_LIST,
      },
      listFollowUps,
    ),
    report(
      'search',
      { summary: 'Find subjects and tubes', query: { text }, answer: shapes.SEARCH_RESULTS },
      (read, scope, query) => search(read, scope, query.text),
    ),
    report(
      'lineage',
      {
        summary: 'A subject and its tubes, at every site',
        query: { id: uuid },
        answer: shapes.LINEAGE,
      },
      (read, scope, { id }) => lineageOf(read, scope, id),
    ),
    report(
      'history',
      {
        summary: "A subject's or a tube's audit entries, newest first",
        query: { id: uuid, before: v.optional(count) },
        answer: shapes.TRAIL_PAGE,
      },
      historyOf,
    ),
    report(
      'trail',
      {
        summary: "A page of the study's audit trail, newest first",
        query: {
          user: v.optional(text),
          action: v.optional(text),
          from: v.optional(time),
          until: v.optional(time),
          only: v.optional(v.picklist(shapes.TRAIL_SHORTCUTS)),
          before: v.optional(count),
        },
        answer: shapes.TRAIL_PAGE,
      },
      trailOf,
    ),
    report(
      'trail-summary',
      {
        summary: "The trail's users and actions, and when `verify` last passed",
        query: {},
        answer: shapes.TRAIL_SUMMARY,
      },
      summariseTrail,
    ),
  ];
}
