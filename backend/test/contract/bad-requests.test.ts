import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import {
  definitionOf,
  MOST_BODY_BYTES,
  COMMAND_NAMES,
  REFUSAL_TEXTS,
  SERVER_TIME_HEADER,
} from '@csc/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newCode, post, request } from '../support';
import { useBackend, useUsers } from '../support/backend';

const server = useBackend();
const users = useUsers(server);
const SEEDED = { seed: 20261208 };
const GZIP = { 'content-encoding': 'gzip' };

const upload = (body: string | Buffer, headers = {}) =>
  request(server, '/sync/outbox', {
    method: 'POST',
    body,
    headers: { ...users.staff.headers, ...headers },
  });

const oddValues = fc.oneof(
  fc.constantFrom(
    '\x00',
    'a\ud800',
    'a\nb',
    '',
    '\\',
    'x'.repeat(9000),
    'constructor',
    randomUUID(),
  ),
  fc.constantFrom(
    1e308,
    -1e15,
    0.5,
    null,
    [],
    {},
    '0000-01-01T00:00:00Z',
    '2999-12-31T23:59:59-14:00',
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

test("every answer, refusals included, carries the server's time", async () => {
  const answers = [
    await request(server, '/health'),
    await request(server, '/sync/changes'),
    await request(server, '/sync/nothing'),
    await upload('{'),
  ];
  expect(answers.map(({ status }) => status)).toEqual([200, 401, 404, 400]);
  for (const { headers } of answers)
    expect(headers.get(SERVER_TIME_HEADER)).toBe(String(server.now()));
  expect(answers[2].body).toMatchObject({ code: 'not_found', message: REFUSAL_TEXTS.not_found });
});

test('a body may be gzip; a corrupt one, or one that is not UTF-8, is a 400', async () => {
  const body = gzipSync(JSON.stringify({ operations: [users.staff.registration()] }));
  expect((await upload(body, GZIP)).body.results).toMatchObject([{ status: 'ok' }]);
  for (const answer of [
    await upload(body.subarray(0, 40), GZIP),
    await upload('{"operations":[]}', GZIP),
    await upload(body, { 'content-encoding': 'br' }),
    await upload(Buffer.from('{"operations":["é"]}', 'latin1')),
  ]) {
    expect(answer).toMatchObject({ status: 400, body: { code: 'request_malformed' } });
  }
});

test('too many operations, or too many bytes once unpacked, are refused whole', async () => {
  const padded = `{"operations":[]}${' '.repeat(MOST_BODY_BYTES)}`;
  for (const answer of [
    await upload(JSON.stringify({ operations: Array(1001).fill({}) })),
    await upload(gzipSync(padded), GZIP),
  ]) {
    expect(answer).toMatchObject({ status: 413, body: { code: 'request_too_large' } });
  }
  expect(await users.staff.push()).toEqual([]);
});

test('an operation nested 100,000 deep is rejected alone', async () => {
  const nested = '['.repeat(100_000) + ']'.repeat(100_000);
  const operation = JSON.stringify(users.staff.operation('sample.collect', 'NESTED'));
  const { body } = await upload(
    `{"operations":[${operation.replace('"NESTED"', nested)},${nested}]}`,
  );
  expect(body.results).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
});

test('no odd value in any field of a direct call gives a 500', async () => {
  const { staff } = users;
  const shipmentId = await staff.pack('central-lab', (await staff.collect()).sampleId);
  const usual = {
    email: 'nobody@example.org',
    password: 'wrong',
    courierRef: 'BOX 1',
    operations: [],
  };
  const fields = [
    ...Object.keys(usual),
    'deviceId',
    'deviceTime',
    'operationId',
    'note',
    'sampleIds',
    'manualEntry',
  ];
  const paths = [
    '/auth/sign-in',
    '/auth/verify-password',
    '/sync/outbox',
    `/shipments/${shipmentId}/send`,
  ];
  const calls = fc.tuple(fc.constantFrom(...paths), fc.constantFrom(...fields), oddValues);
  const unstorable = ['\x00', 'a\ud800@example.org'].flatMap((value) =>
    ['email', 'password'].map((field) => ['/auth/sign-in', field, value]),
  );
  for (const [path, field, value] of [
    ...unstorable,
    ...fc.sample(calls, { ...SEEDED, numRuns: 100 }),
  ]) {
    const { status } = await post(server, path, { ...usual, [field]: value }, staff.headers);
    expect(status, `${path} ${field}`).toBeLessThan(500);
  }
});

test('no odd value in any field of an operation, or of its correction, fails the batch or the feed', async () => {
  const { tech } = users;
  const { subjectId, sampleId } = await tech.collect();
  const shipmentId = await tech.pack('central-lab');
  const usual = (name: string) => ({
    ...tech.registration().payload,
    ...tech.collection(subjectId).payload,
    ...(name === 'sample.prepare' && tech.preparation(sampleId, [1]).payload),
    ...(name === 'subject.create' && { subjectId: randomUUID(), qrCode: newCode('SUB-') }),
    ...(name !== 'sample.collect' && { sampleId }),
    ...{ shipmentId, toSiteId: 'prep-lab', reason: 'Why', invalidReason: 'other', text: 'Why' },
    changes: name === 'sample.edit' ? { comments: { from: '', to: 'New' } } : {},
  });
  const names = COMMAND_NAMES.filter((name) => name !== 'session.sign_out');
  const picks = fc.tuple(fc.constantFrom(...names), fc.noBias(fc.nat(999)), oddValues);

  for (let round = 0; round < 4; round++) {
    const batch = fc
      .sample(picks, { seed: SEEDED.seed + round, numRuns: 500 })
      .flatMap(([name, place, value]) => {
        const payload = usual(name);
        const operation = tech.operation(name, payload, {
          clockOffsetMs: 0,
          userId: null,
          proof: null,
        });
        const slots = [
          ...Object.keys(operation).map((field) => [operation, field]),
          ...Object.keys(definitionOf(name).shape.entries).map((field) => [payload, field]),
        ];
        const [holder, field] = slots[place % slots.length];
        const correction = { [field]: holder[field] };
        const resolution = { refusedOperationId: operation.id, reason: 'Typo', correction };
        holder[field] = value;
        return [operation, tech.operation('operation.resolve', resolution)];
      });
    const results = await tech.push(...batch);
    expect(new Set(results.map(({ status }) => status))).toEqual(
      new Set(['ok', 'conflict', 'rejected']),
    );
    expect(await tech.push(...batch)).toHaveLength(1000);
  }
  expect((await tech.pull()).auditEntries.some(({ action }) => action === 'resolve')).toBe(true);
});

test.each([
  ['/auth/sign-in', '['.repeat(4_000_000), 'at most 16 KiB'],
  ['/auth/sign-in', '['.repeat(5000), 'nests at most'],
  ['/sync/outbox', `{"operations":[[${'{},'.repeat(2_000_000)}{}]]}`, 'objects and lists'],
])('%s refuses a small gzip of many brackets before parsing it', async (path, json, problem) => {
  const headers = { ...users.staff.headers, ...GZIP };
  expect(
    await request(server, path, { method: 'POST', body: gzipSync(json), headers }),
  ).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining(problem) },
  });
});

test('a batch that makes too many entries stops, and goes on from there when it is sent again', async () => {
  const { hillview } = users;
  const { subjectId, subjectNumber } = await hillview.save(hillview.registration());
  await hillview.push(...Array.from({ length: 499 }, () => hillview.collection(subjectId)));
  const numberAt = (step) => `${subjectNumber}${step || ''}`;
  const operations = Array.from({ length: 45 }, (_, step) =>
    hillview.operation('subject.edit', {
      subjectId,
      reason: 'Again',
      changes: { subjectNumber: { from: numberAt(step), to: numberAt(step + 1) } },
    }),
  );
  expect(await hillview.post('/sync/outbox', { operations })).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('The first 40 operations were decided') },
  });
  expect(new Set(await hillview.verdicts(...operations))).toEqual(new Set(['ok']));
});
