// Serves the app's web build, whose screens all load from one page.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Refusal } from '@csc/domain';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { refusalAnswer } from '../routes/answer';
import { send } from './errors';

const API_PATH =
  /^\/((auth|sync|health|docs|labels|reports)(\/|$)|shipments\/[^/]*\/(send|receive)\/?$)/;
const FILE_PATH = /\.\w+$/;
const HASHED_FILE = /[-.][0-9a-f]{32}(@\dx)?\.\w+$/;

export async function addWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(serveStatic, {
    root,
    cacheControl: false,
    setHeaders(response, path) {
      const caching = HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
      response.setHeader('cache-control', caching);
    },
  });
  app.setNotFoundHandler(({ method, url }, reply) => {
    const [path = ''] = url.split('?');
    const isScreen =
      ['GET', 'HEAD'].includes(method) && !API_PATH.test(path) && !FILE_PATH.test(path);
    return isScreen && existsSync(join(root, 'index.html'))
      ? reply.sendFile('index.html')
      : send(reply, refusalAnswer(new Refusal('not_found')));
  });
}
