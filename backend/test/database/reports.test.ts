import { DAY_MS, MINUTE_MS } from '@csc/domain';
import * as shapes from '@csc/domain/reports';
import { sql } from 'kysely';
import * as v from 'valibot';
import { beforeAll, describe, expect, test } from 'vitest';
import { verify } from '../../src/verify/verify';
import { newCode, signIn } from '../support';
import { useBackend } from '../support/backend';
import { readCsv } from '../support/program';
import { runSmallStudy } from '../support/small-study';

const backend = useBackend();
const rows = async (query: string) => (await sql.raw(query).execute(backend.db)).rows;
let study, monitor;

beforeAll(async () => {
  study = await runSmallStudy(backend);
  monitor = await signIn(backend, 'monitor');
});

async function report(name: string, query = '', client = monitor) {
  const { status, body } = await client.get(`/reports/${name}?study=DEMO-02&${query}`);
  expect(status, JSON.stringify(body)).toBe(200);
  return body;
}

async function download(what: string, query = '', client = monitor) {
  const url = `${backend.url}/reports/export?study=DEMO-02&format=csv&what=${what}&${query}`;
  const response = await fetch(url, { headers: client.headers });
  expect(response.headers.get('cache-control')).toBe('no-store');
  return readCsv(String(Buffer.from(await response.arrayBuffer())));
}

async function monitorOf(mailbox: string, sites: string) {
  await rows(`select console.create_monitor('${mailbox}@example.org', 'A', '{DEMO-02}', ${sites});
    update users set must_change_password = false, password_hash = (select password_hash from users
      where email = 'monitor@example.org') where email = '${mailbox}@example.org'`);
  return signIn(backend, mailbox);
}

/** All that this monitor can be shown or can download, as one text. */
async function everythingFor(client) {
  const answers = [
    ...(await Promise.all(
      ['overview', 'tubes', 'trail-summary'].map((name) => report(name, '', client)),
    )),
    await report('tubes', `shipment=${study.slowBox}`, client),
    await report('search', 'text=0', client),
    await report('search', 'text=VL', client),
    await report('search', `text=${study.otherStudy.tubeQr}`, client),
  ];
  for (const kind of shapes.FOLLOW_UP_KINDS)
    answers.push(await report('follow-ups', `kind=${kind}`, client));
  for (const what of shapes.STUDY_EXPORTS) answers.push(await download(what, '', client));
  for (let query = ''; ;) {
    const page = await report('trail', query, client);
    answers.push(page);
    if (!page.hasMore) return JSON.stringify(answers);
    query = `before=${page.rows.at(-1).sequence}`;
  }
}

const codesIn = ({ rows }) => rows.map(({ code }) => code);

describe('the overview', () => {
  test('credits aliquots to the clinic, keeps processed tubes and leaves out Invalid ones', async () => {
    const overview = v.parse(shapes.OVERVIEW, await report('overview'));
    const inMinutes = (one) => [
      one.clinicId,
      one.stage,
      one.tubes,
      one.median,
      Math.round(one.p90),
    ];
    expect(overview.byStage.map(inMinutes)).toEqual([
      ['hillview', 'preparation', 2, 1740, 1740],
      ['hillview', 'sending', 2, 1620, 1764],
      ['hillview', 'receipt', 2, 2280, 2760],
      ['riverside', 'preparation', 3, 20, 20],
      ['riverside', 'sending', 4, 105, 162],
      ['riverside', 'receipt', 2, 345, 357],
      ['riverside', 'result', 2, 660, 708],
    ]);
    expect(
      overview.byWeek.filter(
        ({ clinicId, stage }) => clinicId === 'riverside' && stage === 'sending',
      ),
    ).toMatchObject([
      { week: '2030-01-07', tubes: 3, median: 90 },
      { week: '2030-01-14', tubes: 1, median: 180 },
    ]);
  });

  test('agrees with the list behind a figure, the console and the export', async () => {
    const list = v.parse(shapes.TUBE_LIST, await report('tubes', 'clinic=hillview&stage=receipt'));
    expect(list.rows).toMatchObject([
      {
        code: study.leaked.tubeQr,
        minutes: 2880,
        site: 'Preparation Lab',
        presentSite: 'Central Lab',
      },
      {
        code: study.farBlood.tubeQr,
        minutes: 1680,
        status: 'Processed',
        presentSite: 'Preparation Lab',
      },
    ]);
    expect(
      await rows(`select (percentile_cont(0.5) within group (order by to_receipt) = '38 hours') as agrees
        from console.turnaround where clinic = 'Hillview Clinic' and status <> 'Invalid'`),
    ).toEqual([{ agrees: true }]);
    const exported = await download('turnaround', 'site=hillview');
    expect(exported.map((row) => row.minutes_to_receipt).sort()).toEqual(['', '1680', '2880']);
  });

  test.each([
    [
      'overdue_tube',
      () => ({ code: study.late.tubeQr, detail: 'To prepare', since: '2030-01-14T09:44:00.000Z' }),
    ],
    ['slow_box', () => ({ shipmentId: study.slowBox, site: 'Riverside Clinic' })],
    ['missing_tube', () => ({ code: study.lost.tubeQr, since: '2030-01-07T14:00:00.000Z' })],
    [
      'damaged_tube',
      () => ({ code: study.leaked.tubeQr, detail: 'Leaked on arrival at Central Lab' }),
    ],
    ['overdue_draw', () => ({ subjectNumber: '2001', detail: expect.stringContaining('PK 2 h') })],
    ['missed_draw', () => ({ detail: 'Day 1 · PK 1 h · Blood draw: Felt faint' })],
    ['late_draw', () => ({ code: study.late.tubeQr, detail: 'Day 1 · PK 30 min: Blocked' })],
    [
      'refused_work',
      () => ({ site: 'Hillview Clinic', detail: expect.stringContaining('already assigned') }),
    ],
    ['silent_phone', () => ({ code: 'hillview-phone' })],
  ])('counts and lists the one %s', async (kind, expected) => {
    expect((await report('overview')).followUps[kind]).toBe(1);
    expect(
      v.parse(shapes.FOLLOW_UP_LIST, await report('follow-ups', `kind=${kind}`)).rows,
    ).toMatchObject([expected()]);
  });
});

test('a tube is found as it was read aloud, and a subject by number or card', async () => {
  const aloud = study.serum.tubeQr.toLowerCase().replace('-', ' ');
  expect((await report('search', `text=${aloud}`)).tubes).toMatchObject([
    { id: study.serum.sampleId },
  ]);
  for (const text of ['007', '００７', study.near.qrCode])
    expect((await report('search', `text=${text}`)).subjects).toMatchObject([
      { subjectNumber: '007' },
    ]);
  expect(await report('search', 'text=%25')).toEqual({ subjects: [], tubes: [] });
});

test('the trail is filtered by shortcut, user, action, site and time, and shows the last verification', async () => {
  const records = async (query) =>
    v.parse(shapes.TRAIL_PAGE, await report('trail', query)).rows.map(({ record }) => record);
  expect(await records('only=edits')).toEqual([study.edited.tubeQr]);
  expect(await records('only=invalidations')).toEqual([study.spilled.tubeQr]);
  expect(await records('only=typed')).toEqual([study.lost.tubeQr]);
  expect(await records('user=central-tech&action=report_results&from=2030-01-07T19:00Z')).toEqual([
    study.edited.tubeQr,
  ]);
  expect(await records('action=report_results&until=2030-01-07T19:00Z')).toEqual([
    study.serum.tubeQr,
  ]);
  expect(await records('site=prep-lab&action=create')).toEqual([
    expect.stringMatching(/^SHP-/),
    study.leaked.tubeQr,
  ]);

  expect((await report('trail-summary')).lastPassedAt).toBeNull();
  await verify(backend.db);
  expect(await report('trail-summary')).toMatchObject({
    lastPassedAt: expect.any(String),
    lastFailedAt: null,
  });
  await rows(`select console.audit_verification(false, 'An entry differs')`);
  expect((await report('trail-summary')).lastFailedAt).not.toBeNull();
});

test.each([
  'overview?',
  'tubes?study=DEMO-02&week=2030-02-30',
  'tubes?study=DEMO-02&offset=-1',
  'search?study=DEMO-02&text=%00',
  'lineage?study=DEMO-02&id=7',
  'export?study=DEMO-02&what=chains&format=csv',
])('%s is refused, with the cause', async (path) => {
  expect(await monitor.get(`/reports/${path}`)).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(/ is (missing|wrong)/) },
  });
});

describe('limits', () => {
  test('nothing of another study is shown, though it shares a site and a box', async () => {
    const client = await monitorOf('one-study', 'null');
    const { tubeQr, sampleId, subjectId } = study.otherStudy;
    const shown = await everythingFor(client);
    expect(shown).toContain(study.stuck.tubeQr);
    for (const secret of [tubeQr, sampleId, subjectId, 'DEMO-01', 'monitor@example.org'])
      expect(shown).not.toContain(secret);

    const query = `id=${sampleId}&text=a&kind=late_draw&what=samples&format=csv`;
    for (const name of [
      'overview',
      'tubes',
      'follow-ups',
      'search',
      'lineage',
      'history',
      'trail',
      'trail-summary',
      'export',
    ])
      for (const code of ['DEMO-01', 'NO-SUCH'])
        expect((await client.get(`/reports/${name}?study=${code}&${query}`)).status, name).toBe(
          403,
        );
    for (const name of ['lineage', 'history'])
      for (const id of [sampleId, subjectId])
        expect((await client.get(`/reports/${name}?study=DEMO-02&id=${id}`)).status).toBe(403);
  });

  test("a clinic's monitor follows its tubes through the labs, and sees nothing of another clinic", async () => {
    const client = await monitorOf('one-clinic', `'{Hillview Clinic}'`);
    const { farBlood, leaked, late, near, serum } = study;
    const { tubes } = v.parse(
      shapes.LINEAGE,
      await report('lineage', `id=${leaked.sampleId}`, client),
    );
    expect(codesIn({ rows: tubes })).toEqual([farBlood, leaked, late].map(({ tubeQr }) => tubeQr));
    const shown = await everythingFor(client);
    for (const secret of [/riverside/i, serum.tubeQr, near.subjectId])
      expect(shown).not.toMatch(secret);
    for (const path of [
      'overview?site=riverside',
      'export?what=samples&format=csv&site=riverside',
      `lineage?id=${near.subjectId}`,
      `history?id=${serum.sampleId}`,
    ])
      expect((await client.get(`/reports/${path}&study=DEMO-02`)).status, path).toBe(403);
  });

  test("a lab's monitor sees the tubes that it has had, and no subject's record", async () => {
    const client = await monitorOf('one-lab', `'{Preparation Lab}'`);
    const { subject, tubes } = await report('lineage', `id=${study.far.subjectId}`, client);
    expect([subject, codesIn({ rows: tubes })]).toEqual([
      null,
      [study.farBlood.tubeQr, study.leaked.tubeQr],
    ]);
    const shown = await everythingFor(client);
    for (const secret of [study.far.qrCode, study.late.tubeQr, 'Felt faint'])
      expect(shown).not.toContain(secret);
  });
});

test('a download is in the trail under its monitor', async () => {
  expect(await download('shipments', 'site=prep-lab')).toMatchObject([
    { destination: 'Preparation Lab' },
    { damaged: '1' },
  ]);
  expect(
    await rows('select * from console.audit_trail order by sequence desc limit 1'),
  ).toMatchObject([
    {
      user_name: 'Study Monitor',
      action: 'export',
      field: 'shipments',
      new_value: 'DEMO-02, Preparation Lab',
    },
  ]);
});

test('the console is up to date before the server has copied a change, and after', async () => {
  const tech = await signIn(backend, 'tech');
  const parent = await tech.collect({ collectedAt: tech.time(-30 * MINUTE_MS) });
  const [child] = (await tech.save(tech.preparation(parent.sampleId, [1]))).children;
  await report('overview');
  const collectedAt = { from: tech.time(), to: tech.time(-20 * MINUTE_MS) };
  await tech.save(tech.edit(child.sampleId, { collectedAt }));
  const prepared = () =>
    rows(
      `select to_preparation::text from console.turnaround where subject_id = '${parent.subjectId}'`,
    );
  const expected = [{ to_preparation: '00:10:00' }, { to_preparation: '00:10:00' }];
  expect(await prepared()).toEqual(expected);
  await report('overview');
  expect(await prepared()).toEqual(expected);
});

test('a tube is overdue from the minute after its limit, as on Home, until it is prepared or held', async () => {
  const tech = await signIn(backend, 'tech');
  const draw = (minutesAgo, expectedTubeId) =>
    tech.save(
      tech.collection(study.near.subjectId, {
        tubeQr: newCode('VL-'),
        expectedTubeId,
        collectedAt: tech.time(-minutesAgo * MINUTE_MS),
      }),
    );
  await draw(60, 'demo-02-pre-dose');
  await draw(24 * 60, 'demo-02-screening-blood');
  const toShip = await draw(24 * 60 + 1, 'demo-02-day-8-blood');
  const toPrepare = await draw(62, 'demo-02-pk-30');
  const overdue = async () =>
    codesIn(await report('follow-ups', 'kind=overdue_tube&site=riverside'));
  expect(await overdue()).toEqual([toPrepare.tubeQr, toShip.tubeQr]);

  const preparation = tech.preparation(toPrepare.sampleId, [1]);
  preparation.payload.children[0].tubeQr = newCode('VL-');
  await tech.save(preparation);
  await tech.save(tech.signature('sample.hold', { sampleId: toShip.sampleId, reason: 'Doubt' }));
  expect(await overdue()).toEqual([]);
});

test('a draw that nobody recorded counts as missed after three days', async () => {
  backend.wait(DAY_MS);
  const { followUps } = await report('overview', '', await signIn(backend, 'monitor'));
  expect(followUps).toMatchObject({ overdue_draw: 0, missed_draw: 2 });
});

describe('what happens later', () => {
  const detailsOf = async (kind: string) =>
    (await report('follow-ups', `kind=${kind}`)).rows.map(({ detail }) => detail);
  let tech;
  const draw = (fields = {}) =>
    tech.save(tech.collection(study.near.subjectId, { tubeQr: newCode('VL-'), ...fields }));
  beforeAll(async () => {
    [tech, monitor] = [await signIn(backend, 'tech'), await signIn(backend, 'monitor')];
  });

  test('refused work shows no label of another study, and is in the trail once it is set aside', async () => {
    const refused = tech.collection(study.near.subjectId, { tubeQr: study.otherStudy.tubeQr });
    await tech.push(refused);
    expect(JSON.stringify(await report('follow-ups', 'kind=refused_work'))).not.toMatch(
      /TUB-|DEMO-01/,
    );
    await tech.save(
      tech.operation('operation.resolve', { refusedOperationId: refused.id, reason: 'Binned' }),
    );
    expect((await report('trail')).rows).toContainEqual(
      expect.objectContaining({ note: 'set aside', reason: 'Binned' }),
    );
  });

  test('an invalidation that came after the sending is among the invalidations, and is no edit', async () => {
    const { sampleId } = await draw();
    await tech.ship('central-lab', sampleId);
    await tech.push(tech.invalidation(sampleId));
    const countIn = async (only) =>
      (await report('trail', `only=${only}`)).rows.filter(({ recordId }) => recordId === sampleId)
        .length;
    expect([await countIn('invalidations'), await countIn('edits')]).toEqual([1, 0]);
  });

  test('a missing tube says where another lab found it', async () => {
    const box = await tech.ship('prep-lab', (await draw()).sampleId);
    await (await signIn(backend, 'prep')).receive(box, { unexpectedCodes: [study.lost.tubeQr] });
    expect(await detailsOf('missing_tube')).toEqual([
      'Missing on arrival at Central Lab, and found at Preparation Lab',
    ]);
  });

  test('a draw that is recorded again keeps its time to preparation', async () => {
    const old = await draw({ collectedAt: tech.time(-20 * MINUTE_MS) });
    const preparation = tech.preparation(old.sampleId, [2]);
    preparation.payload.children[0].tubeQr = newCode('VL-');
    await tech.save(preparation);
    await tech.save(tech.invalidation(old.sampleId, { invalidReason: 'wrong_tube' }));
    const { sampleId } = await draw({
      replacesSampleId: old.sampleId,
      collectedAt: old.collectedAt,
    });
    expect(
      await rows(
        `select round(extract(epoch from to_preparation) / 60)::int as minutes from console.turnaround where id = '${sampleId}'`,
      ),
    ).toEqual([{ minutes: 20 }]);
  });

  test('neither a new schedule nor a withdrawal changes what was missed before', async () => {
    const missed = await detailsOf('missed_draw');
    expect(missed).toHaveLength(2);
    const timed = (timepoint, minutes) => ({
      visit: 'Day 1',
      timepoint,
      sample_type: 'Blood draw',
      minutes_after_dose: minutes,
      window_minutes: '5',
    });
    const amended = JSON.stringify([timed('PK 0.5 h', '30'), timed('PK 4 h', '240')]);
    // The database's clock is not the one that this test has moved.
    await rows(`select console.import_schedule('DEMO-02', '${amended}', 'a.csv', 'Amendment');
      update expected_tubes set in_force = tstzrange(
        case when not lower_inf(in_force) then '${tech.time()}'::timestamptz end,
        case when not upper_inf(in_force) then '${tech.time()}'::timestamptz end)`);
    const hillview = await signIn(backend, 'hillview');
    await hillview.save(
      hillview.operation('subject.withdraw', { subjectId: study.far.subjectId, reason: 'Moved' }),
    );
    expect(await detailsOf('missed_draw')).toEqual(missed);
  });
});
