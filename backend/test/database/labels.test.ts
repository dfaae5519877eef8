import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { issueCodes, randomCode } from '../../src/labels/issue';
import { useBackend } from '../support/backend';
import { signIn } from '../support/client';

const backend = useBackend();

function issue(count, proposed) {
  const waiting = [...proposed];
  return issueCodes(backend.db, { study: 'DEMO-01', kind: 'tube', count }, () => waiting.shift());
}
const codes = (count) => Array.from({ length: count }, () => randomCode('TUB-'));

test('a code that is in use, issued or repeated is passed over, hyphens aside', async () => {
  const [used, issued, first, second] = codes(4);
  await (await signIn(backend, 'staff')).collect({ tubeQr: used.replace(/-(.)$/, '$1') });
  await issue(1, [issued]);
  expect(await issue(2, [used, issued, first, first, second])).toEqual([first, second]);
});

test('overlapping runs that propose the same codes share none, and each is audited', async () => {
  const proposed = codes(100);
  const runs = await Promise.all([issue(50, proposed), issue(50, proposed)]);
  expect(runs.flat().sort()).toEqual(proposed.sort());
  const { rows } = await sql`select from console.audit_trail
    where entity = 'labels' and new_value ~ 'count: 50(;|$)'`.execute(backend.db);
  expect(rows).toHaveLength(2);
});

test("a code without the study's prefix is not issued", async () => {
  await expect(issue(1, [randomCode('VL-')])).rejects.toThrow('start with TUB-');
});
