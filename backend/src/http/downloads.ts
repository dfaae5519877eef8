// A monitor's exports, which are streamed and so cannot be ordinary endpoints.
import { PassThrough } from 'node:stream';
import { MINUTE_MS, Refusal, type AuditAction } from '@csc/domain';
import { EXPORT_FORMATS, STUDY_EXPORTS } from '@csc/domain/reports';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import * as v from 'valibot';
import { writeExport } from '../export/export';
import { entriesIn } from '../reports/trail';
import { admitToStudy, describeReport, type Reporting } from '../routes/reports';
import { auditMonitor } from '../services/monitor-audit';
import type { Services } from '../services/services';
import { callOf, type Params } from './call';

/** Each holds a connection to the database for as long as it takes. */
const MOST_AT_ONCE = 2;
const LONGEST_STALL_MS = 5 * MINUTE_MS;
const QUERY = { what: v.picklist(STUDY_EXPORTS), format: v.picklist(EXPORT_FORMATS) };
const TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

const described = describeReport('export', 'Download an export, which is audited', QUERY);
export const DOWNLOAD = {
  ...described,
  refusals: [...described.refusals, 'server_busy' as const],
  needsToken: true,
  files: Object.values(TYPES),
};

export function addDownloads(app: FastifyInstance, services: Services, reporting: Reporting): void {
  let underWay = 0;
  app.get<{ Params: Params; Querystring: Params }>(
    DOWNLOAD.path,
    { exposeHeadRoute: false },
    async (request, reply) => {
      const { caller, scope, query } = await admitToStudy(
        reporting,
        callOf(request, services),
        QUERY,
      );
      const { what: kind, format, site } = query;
      if (underWay >= MOST_AT_ONCE) throw new Refusal('server_busy');
      underWay++;
      const file = new PassThrough();
      try {
        const sites = await reporting.read(sql<{ name: string }>`
        select name from sites where id = any(${scope.siteIds ?? []}::text[]) order by name`);
        await auditMonitor(services, caller, {
          entity: 'trail',
          recordId: 'exports',
          // No phone receives it, so it is not among the actions that they know.
          action: 'export' as AuditAction,
          field: kind,
          newValue: [scope.studyCode, ...sites.map(({ name }) => name)].join(', '),
        });
        // The trail as the monitor's page shows it: without what belongs to no study, and by where it was made.
        const chosen =
          kind === 'audit'
            ? {
                scope: { studyId: null, siteIds: site ? [site] : null },
                only: sql`id in (select id from copied_entries where ${entriesIn(scope)})`,
              }
            : { scope };
        reply.raw.setTimeout(LONGEST_STALL_MS).on('close', () => file.destroy());
        if (reply.raw.destroyed) file.destroy();
        reply
          .header('cache-control', 'no-store')
          .header('content-disposition', `attachment; filename="${kind}.${format}"`)
          .type(TYPES[format])
          .send(file);
        // A failure cuts the answer off, so that nobody takes a part for the whole.
        await writeExport(reporting.db, { kind, format, ...chosen }, file).catch((error) =>
          file.destroy(error),
        );
        return reply;
      } finally {
        underWay--;
      }
    },
  );
}
