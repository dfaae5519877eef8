// The endpoints, the OpenAPI page and the web build, on Fastify.
import { constants } from 'node:zlib';
import { MINUTE_MS, SERVER_TIME_HEADER } from '@csc/domain';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance } from 'fastify';
import { servicesOn } from '../db/services';
import type { Database } from '../db/tables';
import { Copies } from '../reports/copies';
import { readerOf } from '../reports/reader';
import { answerTo } from '../routes/answer';
import type { Endpoint } from '../routes/endpoint';
import { ENDPOINTS } from '../routes/endpoints';
import { reportEndpoints } from '../routes/reports';
import type { Services } from '../services/services';
import { callOf, type Params } from './call';
import { addDownloads, DOWNLOAD } from './downloads';
import { onClientError, onError, send } from './errors';
import { addMonitorPages } from './monitor-pages';
import { addOpenApiPage } from './openapi';
import { SECURITY_HEADERS } from './security-headers';
import { addWebApp } from './web-app';

export interface AppOptions {
  readonly db: Database;
  /** The directory of the app's web build. */
  readonly webRoot: string;
  /** The directory of the monitor's built pages. */
  readonly monitorRoot?: string;
  readonly now?: () => number;
  /** The addresses of the proxies whose X-Forwarded-For is believed. */
  readonly trustProxy?: string;
}

function addEndpoints(
  app: FastifyInstance,
  services: Services,
  endpoints: readonly Endpoint[],
): void {
  // The endpoints read their own bodies, as they do in the stand-in.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_, __, done) => done(null));
  for (const endpoint of endpoints) {
    app.route<{ Params: Params; Querystring: Params }>({
      method: endpoint.method,
      url: endpoint.path,
      handler: async (request, reply) =>
        send(reply, await answerTo(endpoint, callOf(request, services))),
    });
  }
}

export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { db, webRoot, monitorRoot, now = Date.now, trustProxy } = options;
  const app = Fastify({
    // A body that trickles in holds memory, and a phone gives up long before this.
    requestTimeout: 2 * MINUTE_MS,
    trustProxy,
    // While stopping, a request on an open connection is still served in full.
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) =>
      onError(error, request, reply.header(SERVER_TIME_HEADER, now())),
    clientErrorHandler: (error, socket) => onClientError(error, socket, now()),
  });
  app.setErrorHandler(onError);
  // Or a connection that is busy now would be kept alive, and hold up the stop for over a minute.
  app.addHook('preClose', async () => void (app.server.keepAliveTimeout = 1));
  app.addHook('onSend', (_, reply, payload, done) => {
    reply.header(SERVER_TIME_HEADER, now());
    done(null, payload);
  });
  await app.register(helmet, SECURITY_HEADERS);
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: constants.Z_BEST_SPEED, chunkSize: 128 * 1024 },
    globalDecompression: false,
  });

  const services = await servicesOn(db, now);
  const reporting = { db, read: readerOf(db, now), copies: new Copies(db) };
  app.addHook('preClose', () => reporting.copies.stop());
  const endpoints = [...ENDPOINTS, ...reportEndpoints(reporting)];
  addEndpoints(app, services, endpoints);
  addDownloads(app, services, reporting);
  await addOpenApiPage(app, [...endpoints, DOWNLOAD]);
  await addWebApp(app, webRoot);
  if (monitorRoot) await addMonitorPages(app, monitorRoot);
  return app;
}
