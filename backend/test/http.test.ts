import { mkdirSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { MOST_BODY_BYTES, isOnlineOnly, COMMAND_NAMES, REFUSAL_TEXTS } from '@csc/domain';
import { beforeAll, expect, test } from 'vitest';
import { request, signIn } from './support';
import { useBackend } from './support/backend';

const server = useBackend();
const BUNDLE = `entry-${'0a'.repeat(16)}.js`;

beforeAll(() => {
  mkdirSync(server.webRoot);
  writeFileSync(join(server.webRoot, 'index.html'), '<p>The app</p>');
  writeFileSync(join(server.webRoot, BUNDLE), 'start();'.repeat(1000));
});

/** For what `fetch` would refuse to send. */
function exchange(head: string) {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  socket.write(`${head}\r\nhost: localhost\r\nconnection: close\r\n\r\n`);
  return text(socket);
}

test.each(['/', '/samples/123?from=list', '/shipments/123'])(
  '%s loads the app, never from a cache',
  async (path) => {
    const response = await fetch(server.url + path);
    expect([response.status, await response.text()]).toEqual([200, '<p>The app</p>']);
    expect(response.headers.get('cache-control')).toBe('no-cache');
  },
);

test.each(['/auth/sign-in', '/sync', '/shipments/123/send', '/health/x', '/labels/x', '/gone.js'])(
  'a GET of %s is a 404, not the app',
  async (path) => {
    expect(await request(server, path)).toMatchObject({ status: 404, body: { code: 'not_found' } });
  },
);

test('hashed files are compressed and cached; data is compressed and never cached', async () => {
  const bundle = await fetch(`${server.url}/${BUNDLE}`);
  expect(await bundle.text()).toHaveLength(8000);
  expect(bundle.headers.get('cache-control')).toContain('immutable');
  const page = await (await signIn(server, 'staff')).get('/sync/changes');
  expect(page.headers.get('cache-control')).toBe('no-store');
  for (const { headers } of [bundle, page]) expect(headers.get('content-encoding')).toBe('gzip');
});

test('the security headers allow WebAssembly and plain HTTP, but no other host and no framing', async () => {
  const policy = (await fetch(server.url)).headers.get('content-security-policy');
  expect(policy).toMatch(/default-src 'self';.*'wasm-unsafe-eval'.*frame-ancestors 'none'/);
  expect(policy).not.toContain('upgrade-insecure-requests');
});

test.each([
  ['a broken address', 'GET /%zz HTTP/1.1', 400],
  ['a NUL in the address', 'GET /a%00.js HTTP/1.1', 400],
  ['a very long file name', `GET /${'a'.repeat(5000)}.js HTTP/1.1`, 404],
  ['a path above the web build', 'GET /..%2f..%2fsecret.txt HTTP/1.1', 40],
  ['something that is not HTTP', 'hello', 400],
  ['a broken content type', 'POST /auth/sign-in HTTP/1.1\r\ncontent-type: ;;', 400],
  ['a range past the end', 'GET /index.html HTTP/1.1\r\nrange: bytes=900-', 400],
  ['a body announced as too large', 'POST /auth/sign-in HTTP/1.1\r\ncontent-length: 20000', 413],
  [
    'a large body with no token, before it is read,',
    `POST /sync/outbox HTTP/1.1\r\ncontent-length: ${MOST_BODY_BYTES}`,
    401,
  ],
])("%s is refused with a code and the server's time", async (_, head, status) => {
  expect(await exchange(head)).toMatch(
    new RegExp(`^HTTP/1.1 ${status}[^]*x-server-time: \\d+[^]*{"code":`),
  );
});

test('the reference page documents every call, operation and refusal, from local files', async () => {
  const { body } = await request(server, '/docs/json');
  expect(Object.keys(body.paths)).toHaveLength(21);
  const { Error: error, ...operations } = body.components.schemas;
  expect(Object.keys(operations)).toEqual(COMMAND_NAMES.filter((name) => !isOnlineOnly(name)));
  expect(operations['sample.collect'].properties.payload.required).toContain('tubeQr');
  expect(error.properties.code.enum).toEqual(Object.keys(REFUSAL_TEXTS));
  expect(await (await fetch(`${server.url}/docs`)).text()).toMatch(
    /src="(\.|\/docs)[^"]*swagger-ui-bundle/,
  );
});
