// Serves the monitor's pages, which all load from one file and hold nothing of any study.
import { MONITOR_PAGES } from '@csc/domain';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

export async function addMonitorPages(app: FastifyInstance, root: string): Promise<void> {
  const { path } = MONITOR_PAGES;
  await app.register(serveStatic, { root, prefix: `${path}/files/`, decorateReply: false });
  for (const url of [path, `${path}/*`])
    app.get(url, (_, reply) => reply.sendFile('index.html', root));
}
