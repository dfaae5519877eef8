// The endpoints, the OpenAPI page and the web build, on Fastify.
import { constants } from 'node:zlib';
import { MINUTE_MS, SERVER_TIME_HEADER } from '@csc/domain';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance } from 'fastify';
import { sqlStore } from '../db/sql-store';
import type { Database } from '../db/tables';
import { answerTo } from '../routes/answer';
import { ENDPOINTS } from '../routes/endpoints';
import { hashPassword, passwordMatches } from '../services/bcrypt';
import { FailureLimit } from '../services/failure-limit';
import { Seals } from '../services/seals';
import type { Services } from '../services/services';
import { readBytes } from './body';
import { onClientError, onError, send } from './errors';
import { addOpenApiPage } from './openapi';
import { SECURITY_HEADERS } from './security-headers';
import { addWebApp } from './web-app';

type Params = Record<string, unknown>;

export interface AppOptions {
  readonly db: Database;
  /** The directory of the app's web build. */
  readonly webRoot: string;
  readonly now?: () => number;
  /** The addresses of the proxies whose X-Forwarded-For is believed. */
  readonly trustProxy?: string;
}

function addEndpoints(app: FastifyInstance, services: Services): void {
  // The endpoints read their own bodies, as they do in the stand-in.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_, __, done) => done(null));
  for (const endpoint of ENDPOINTS) {
    app.route<{ Params: Params; Querystring: Params }>({
      method: endpoint.method,
      url: endpoint.path,
      async handler({ query, params, headers, raw, ip }, reply) {
        const answer = await answerTo(endpoint, {
          services,
          params: { ...query, ...params },
          header: (name) => headers[name]?.toString(),
          readBytes: (mostBytes) => readBytes(raw, mostBytes),
          address: ip,
        });
        return send(reply, answer);
      },
    });
  }
}

export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { db, webRoot, now = Date.now, trustProxy } = options;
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

  const { secret } = await db.selectFrom('installation').select('secret').executeTakeFirstOrThrow();
  addEndpoints(app, {
    store: sqlStore(db),
    now,
    passwordMatches,
    hashPassword,
    seals: new Seals(secret),
    failureLimit: new FailureLimit(),
  });
  await addOpenApiPage(app);
  await addWebApp(app, webRoot);
  return app;
}
