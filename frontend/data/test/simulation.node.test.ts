// SEEDS=1-500 or SEEDS=37 chooses the seeds.
import { hash } from 'node:crypto';
import { asActiveSubject, Ledger } from '@csc/domain';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { shownRecords } from '../database/read-records';
import { SiteData } from '../site';
import { TestServer } from './server';
import { Simulation } from './simulation';
import { Tally } from './tally';

// The slow hash would take half of each seed's time. The session's stories run the real one.
vi.mock('../session/password-hash', () => ({
  hashPassword: async (password) => hash('sha512', password, 'buffer'),
}));

const [first, last = first] = (process.env.SEEDS ?? '1-8').split('-').map(Number);
const seeds = Array.from({ length: last - first + 1 }, (_, index) => first + index);

const server = new TestServer();
const totals = new Tally();
let empty;
beforeAll(async () => void (empty = await (await server.start()).backUp('empty')));
afterEach(() => empty());
afterAll(async () => {
  if (process.env.SEEDS) process.stdout.write(`${totals}\n`);
  await server.stop();
});

test.each(seeds)('seed %i: nothing is lost or doubled, and nobody is misnamed', async (seed) => {
  const outcome = await new Simulation(server, seed).run();
  expect(outcome.accepted).toBeGreaterThan(0);
  totals.addAll(outcome);
});

/** Gives each phone's database a fault, as soon as its schema exists. */
function withFault(seed: number, trigger: string) {
  const simulation = new Simulation(server, seed);
  for (const phone of simulation.phones) {
    const { signIn } = phone;
    phone.signIn = async (user) => {
      await signIn.call(phone, user);
      for (const database of phone.databases.values())
        database.exec(`create trigger if not exists fault ${trigger}`);
    };
  }
  return simulation;
}

test('the checker catches a phone that takes a failed upload for a success', async () => {
  const fault = `after update of attempts on outbox when new.state = 'pending'
    begin update outbox set state = 'accepted' where id = new.id;
    delete from outbox where id = new.id; end`;
  await expect(withFault(1_000_001, fault).run()).rejects.toThrow('an action lost or doubled');
});

test('the checker catches a phone that ignores the server’s changes to a tube', async () => {
  const fault = `before update on samples when not new.proposed begin select raise(ignore); end`;
  await expect(withFault(1_000_002, fault).run()).rejects.toThrow('disagrees with the server');
});

test('the checker catches a phone that opens one subject for every card', async () => {
  const { scan } = SiteData.prototype;
  const spy = vi.spyOn(SiteData.prototype, 'scan').mockImplementation(async function (...args) {
    const confirmed = `where generation is not null and status = 'Active'`;
    const [first] = await this.read((sql) => shownRecords(sql, 'subject', confirmed));
    return args[1] === asActiveSubject && first ? first.record : scan.apply(this, args);
  });
  onTestFinished(() => spy.mockRestore());
  await expect(new Simulation(server, 1_000_003).run()).rejects.toThrow('on the wrong person');
});

/** Not every day has a short box, or a hold on a tube with aliquots. */
async function runSeveralDays(firstSeed: number) {
  for (let seed = firstSeed; seed < firstSeed + 10; seed++)
    await new Simulation(server, seed).run();
}

test('the checker catches a phone that receives the tubes that are missing too', async () => {
  const { call } = SiteData.prototype;
  const spy = vi.spyOn(SiteData.prototype, 'call').mockImplementation(function ({ name, payload }) {
    const exceptions = payload.exceptions?.filter(({ condition }) => condition !== 'missing');
    return call.call(this, { name, payload: { ...payload, exceptions, scannedIds: [] } });
  });
  onTestFinished(() => spy.mockRestore());
  await expect(runSeveralDays(1_000_010)).rejects.toThrow('it never arrived');
});

test('the checker catches a cause that does not reach the tubes derived from its own', async () => {
  const { change } = Ledger.prototype;
  const spy = vi.spyOn(Ledger.prototype, 'change').mockImplementation(function (entity, id, step) {
    if (step.field !== 'causes' || step.action !== 'update') change.call(this, entity, id, step);
  });
  onTestFinished(() => spy.mockRestore());
  await expect(runSeveralDays(1_000_030)).rejects.toThrow('without its causes');
});
