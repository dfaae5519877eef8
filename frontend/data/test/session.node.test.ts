import { DAY_MS, HOUR_MS, instantOf, MINUTE_MS } from '@csc/domain';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { networks } from './networks';
import { PASSWORD } from './server';
import { collect, register, useClinic } from './stories';

const { server, clinic, phoneOf } = useClinic();

async function offlinePhone(clockErrorMs = 0) {
  const phone = await phoneOf(clinic.staff, clockErrorMs);
  phone.network = networks.offline;
  return phone;
}

async function phaseOf(phone) {
  await phone.access.tick();
  return phone.state.phase;
}

const refusalOf = (promise) => promise.then(() => 'accepted').catch(({ code }) => code);

const signInEntries = async () =>
  (await clinic.feed()).auditEntries.filter(({ recordId }) => recordId === clinic.staff.id);

describe('the idle lock', () => {
  test('it comes 15 minutes after the last touch, sleep and a restart included', async () => {
    const phone = await offlinePhone();
    server.wait(10 * MINUTE_MS);
    phone.access.touch();
    phone.sleep(14 * MINUTE_MS);
    expect(await phaseOf(phone)).toBe('active');
    expect((await phone.restart()).state.phase).toBe('active');
    phone.sleep(MINUTE_MS);
    expect((await phone.restart()).state.phase).toBe('locked');
  });

  test.each([
    ['open', phaseOf],
    ['closed', async (phone) => (await phone.restart()).state.phase],
  ])('setting the clock back while the app is %s does not escape it', async (_, phaseAfter) => {
    const phone = await offlinePhone();
    phone.sleep(HOUR_MS);
    phone.clockErrorMs = -2 * HOUR_MS;
    expect(await phaseAfter(phone)).toBe('locked');
  });

  test('a sleep that the clock hid counts once the server has told the time', async () => {
    const phone = await offlinePhone();
    phone.sleep(HOUR_MS);
    phone.clockErrorMs = -HOUR_MS;
    await phone.reconnect();
    expect(await phaseOf(phone)).toBe('locked');
  });

  test('a phone that lost its cached hash unlocks offline again after one unlock online', async () => {
    const phone = await phoneOf(clinic.staff);
    await phone.signOut();
    await phone.access.signIn(clinic.staff.email, PASSWORD);
    await phone.restart();
    await phone.access.unlock(PASSWORD);
    phone.network = networks.offline;
    expect(await refusalOf(phone.access.unlock(PASSWORD))).toBe('accepted');
  });

  test('an offline unlock, a failed one and a sign-out all reach the trail', async () => {
    const phone = await offlinePhone();
    expect(await refusalOf(phone.access.unlock('wrong'))).toBe('wrong_password');
    await phone.access.unlock(PASSWORD);
    await phone.signOut();
    expect(await refusalOf(phone.signIn(clinic.staff))).toBe('connection_required');
    phone.network = networks.good;
    await phone.signIn(clinic.tech);
    expect((await signInEntries()).map(({ action }) => action)).toEqual([
      'sign_in',
      'sign_in_failed',
      'sign_in',
      'sign_out',
    ]);
  });
});

describe('wrong passwords', () => {
  test('offline, five lock for 15 minutes, across restarts, and asleep too', async () => {
    const phone = await offlinePhone();
    await phone.access.unlock(PASSWORD);
    const answers = [];
    for (const purpose of ['unlock', 'invalidate', 'unlock', 'invalidate', 'unlock'] as const) {
      answers.push(await refusalOf(phone.access.checkPassword('wrong', purpose)));
      await phone.restart();
    }
    expect(answers).toEqual([...Array(4).fill('wrong_password'), 'locked']);
    phone.sleep(14 * MINUTE_MS);
    await expect(phone.access.unlock(PASSWORD)).rejects.toMatchObject({ leftMs: MINUTE_MS });
    phone.sleep(MINUTE_MS);
    expect(await refusalOf(phone.access.unlock(PASSWORD))).toBe('accepted');
  });

  test('the server’s lock holds offline too, ends no session and stops no sync', async () => {
    const phone = await phoneOf(clinic.staff);
    await register(phone);
    for (let tries = 0; tries < 5; tries++)
      await refusalOf(phone.access.checkPassword('wrong', 'invalidate'));
    phone.network = networks.offline;
    expect(await refusalOf(phone.access.unlock(PASSWORD))).toBe('locked');
    await phone.reconnect();
    expect(phone.status).toMatchObject({ pending: 0, problem: null });
  });

  test('the server checks a password when it can, and only then is there a receipt', async () => {
    const phone = await phoneOf(clinic.staff);
    expect(await phone.access.checkPassword(PASSWORD, 'invalidate')).toHaveProperty('receipt');
    phone.network = networks.portal;
    expect(await phone.access.checkPassword(PASSWORD, 'invalidate')).not.toHaveProperty('receipt');
  });

  test('setting the clock to and fro buys no more tries than waiting would', async () => {
    const phone = await offlinePhone();
    let tries = 0;
    for (let round = 0; round < 100 && phone.state.phase !== 'signedOut'; round++) {
      phone.clockErrorMs = round % 2 ? 0 : 15 * MINUTE_MS;
      await phone.access.tick();
      tries += 5;
    }
    expect(tries).toBeLessThanOrEqual((12 * 60 * 5) / 15);
  });

  test('a stranger’s five wrong sign-ins stop neither unlocking nor signing', async () => {
    const phone = await phoneOf(clinic.staff);
    const stranger = await phoneOf(null);
    for (let tries = 0; tries < 5; tries++)
      await refusalOf(stranger.access.signIn(clinic.staff.email, 'wrong'));
    await phone.access.unlock(PASSWORD);
    phone.network = networks.offline;
    expect(await refusalOf(phone.access.checkPassword(PASSWORD, 'invalidate'))).toBe('accepted');
  });
});

describe('expiry', () => {
  test('the session ends at 12 hours although the clock is set back, and keeps its work', async () => {
    const phone = await offlinePhone();
    await register(phone);
    phone.sleep(11 * HOUR_MS);
    await phone.access.tick();
    phone.clockErrorMs = -10 * HOUR_MS;
    await phone.restart();
    expect(await phaseOf(phone)).toBe('locked');
    phone.sleep(HOUR_MS);
    expect(await refusalOf(phone.access.unlock(PASSWORD))).toBe('session_ended');
    expect(phone.state).toEqual({ phase: 'signedOut', ending: 'expired' });
    phone.network = networks.good;
    await phone.signIn(clinic.staff);
    expect((await clinic.feed()).subjects).toHaveLength(1);
  });

  test('setting right a clock that was a day behind ends no session', async () => {
    const phone = await phoneOf(clinic.staff, -DAY_MS);
    phone.clockErrorMs = 0;
    await phone.access.tick();
    await phone.access.unlock(PASSWORD);
    expect(await phaseOf(phone)).toBe('active');
  });
});

describe('Wrong clock', () => {
  test('an answer that waited while the phone slept does not set the time back', async () => {
    const phone = await phoneOf(clinic.staff);
    phone.network = async (deliver) => {
      const answer = await deliver();
      phone.sleep(2 * HOUR_MS);
      phone.network = networks.offline;
      return answer;
    };
    await phone.sync();
    expect(phone.access.clock.now()).toBe(server.now());
  });

  test.each([DAY_MS, -DAY_MS])('%i ms off: the time is right, and both are kept', async (error) => {
    const phone = await offlinePhone(error);
    expect(phone.status.clockErrorMs).toBe(-error);
    const { sampleId, collectedAt } = await collect(phone, await register(phone));
    await phone.reconnect();
    const [{ entry, state }] = await phone.history(sampleId);
    expect(state).toBe('confirmed');
    expect([collectedAt, entry.correctedTime, entry.deviceTime].map(instantOf)).toEqual([
      server.now(),
      server.now(),
      server.now() + error,
    ]);
  });

  test('set back while offline, it backdates no tube', async () => {
    const phone = await offlinePhone();
    phone.clockErrorMs = -DAY_MS;
    await collect(phone, await register(phone));
    await phone.reconnect();
    expect(instantOf((await clinic.feed()).samples[0].collectedAt)).toBe(server.now());
  });

  test('set forward while offline, its tube is refused and goes up with a corrected time', async () => {
    const phone = await offlinePhone();
    const drawnAt = phone.access.clock.time();
    phone.clockErrorMs = 3 * HOUR_MS;
    await collect(phone, await register(phone));
    server.wait(HOUR_MS);
    await phone.reconnect();
    const [{ item }] = await phone.attention();
    expect(item.lastError.code).toBe('time_in_future');
    await phone.site.correct(item.id, 'The clock was wrong', { collectedAt: drawnAt });
    await phone.sync();
    expect((await clinic.feed()).samples).toMatchObject([{ collectedAt: drawnAt }]);
  });

  test('set past the session’s end while offline, it signs out and loses nothing', async () => {
    const phone = await offlinePhone();
    await collect(phone, await register(phone));
    phone.clockErrorMs = DAY_MS;
    expect(await phaseOf(phone)).toBe('signedOut');
    phone.network = networks.good;
    await phone.signIn(clinic.staff);
    expect(await phaseOf(phone)).toBe('active');
    expect((await clinic.feed()).samples).toHaveLength(1);
  });
});

describe('signatures', () => {
  const invalidation = ({ sampleId }) =>
    ({ name: 'sample.invalidate', payload: { sampleId, invalidReason: 'spilled' } }) as const;

  test('one made offline is accepted, and nothing on the phone’s disk could make one', async () => {
    const phone = await offlinePhone();
    const subject = await register(phone);
    const [signed, forged] = [await collect(phone, subject), await collect(phone, subject)];
    const { signingKey } = await phone.access.checkPassword(PASSWORD, 'invalidate');
    expect(
      JSON.stringify([[...phone.secrets], [...phone.settings], phone.onDisk('select * from meta')]),
    ).not.toContain(signingKey);
    await phone.sign(invalidation(signed));
    await phone.site.save(invalidation(forged));
    await phone.reconnect();
    expect((await phone.shown('sample', signed.sampleId)).record.signature.passwordCheckedBy).toBe(
      'phone',
    );
    expect(await phone.attention()).toMatchObject([
      { item: { recordId: forged.sampleId, lastError: { code: 'signature_missing' } } },
    ]);
  });

  test('the first since opening or unlocking takes the e-mail address too', async () => {
    const phone = await phoneOf(clinic.staff);
    const subject = await register(phone);
    const sign = async (email) =>
      refusalOf(phone.access.sign(invalidation(await collect(phone, subject)), PASSWORD, email));
    expect([
      await sign(''),
      await sign(clinic.tech.email),
      await sign(` ${clinic.staff.email.toUpperCase()}`),
      await sign(''),
    ]).toEqual(['wrong_signer', 'wrong_signer', 'accepted', 'accepted']);
    await phone.access.unlock(PASSWORD);
    expect(await sign('')).toBe('wrong_signer');
  });

  test('after a change of password, only the new one signs offline', async () => {
    const phone = await phoneOf(clinic.staff);
    const tube = await collect(phone, await register(phone));
    await phone.access.changePassword(PASSWORD, 'heron under the bridge');
    phone.network = networks.offline;
    expect(await refusalOf(phone.sign(invalidation(tube)))).toBe('wrong_password');
    await phone.access.sign(invalidation(tube), 'heron under the bridge', clinic.staff.email);
    await phone.reconnect();
    expect(phone.status).toMatchObject({ pending: 0, attention: 0 });
  });
});

test('a sign-out from the lock screen is put down to nobody', async () => {
  const phone = await phoneOf(clinic.staff);
  phone.sleep(HOUR_MS);
  await phone.access.tick();
  await phone.signOut();
  expect((await signInEntries()).at(-1)).toMatchObject({
    action: 'sign_out',
    userId: 'unknown',
    note: 'from the lock screen',
  });
});

test.each([
  ['its answer', networks.losingAnswers, 'plum river lantern'],
  ['its answer', networks.losingAnswers, 'another plum lantern'],
  ['the request', networks.offline, 'another plum lantern'],
])('a first change of password can be tried again when %s was lost', async (_, network, second) => {
  await sql`update users set must_change_password = true where id = ${clinic.staff.id}`.execute(
    server.db,
  );
  const phone = await phoneOf(null);
  const first = await phone.access.signIn(clinic.staff.email, PASSWORD);
  phone.network = network;
  await expect(first.change('plum river lantern')).rejects.toMatchObject({
    code: 'connection_required',
  });
  phone.network = networks.good;
  await first.change(second);
  await phone.access.unlock(second);
  expect(phone.state.phase).toBe('active');
});
