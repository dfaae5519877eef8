// SEEDS=1-500 or SEEDS=37 chooses the seeds.
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { TestServer } from './server';
import { Simulation } from './simulation';

// The slow hash would take half of each seed's time. The session's stories run the real one.
vi.mock('../session/password-hash', () => ({ hashPassword: async (password) => password }));

const [first, last = first] = (process.env.SEEDS ?? '1-8').split('-').map(Number);
const seeds = Array.from({ length: last - first + 1 }, (_, index) => first + index);

const server = new TestServer();
const totals = { accepted: 0, corrected: 0, setAside: 0, attention: 0 };
beforeAll(async () => void (await server.start()));
afterAll(async () => {
  if (process.env.SEEDS) process.stdout.write(`Actions: ${JSON.stringify(totals)}\n`);
  await server.stop();
});

test.each(seeds)('seed %i: nothing is lost or doubled, and nobody is misnamed', async (seed) => {
  const outcome = await new Simulation(server, seed).run();
  expect(outcome.accepted).toBeGreaterThan(0);
  for (const fate of Object.keys(totals)) totals[fate] += outcome[fate];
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
