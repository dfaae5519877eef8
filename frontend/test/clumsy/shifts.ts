// The suite that each kind of phone runs. SEEDS=1-100 or SEEDS=37 chooses the seeds.
import { Collecting } from './collecting';
import { Packing } from './packing';
import { Preparing } from './preparing';
import { Shift } from './shift';
import { Tally } from './tally';

// The slow hash would take much of each seed's time. The session's tests run the real one.
jest.mock('@/data/session/password-hash', () => ({
  hashPassword: async (password) => require('node:crypto').hash('sha512', password, 'buffer'),
}));

// React Native's mocks keep every render's props, which fills the heap over many seeds.
afterEach(() => jest.clearAllMocks());

const [first, last = first] = (process.env.SEEDS ?? '1-2').split('-').map(Number);
const seeds = Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** Each `least` is for a shift, on average. */
const CLUMSINESS = { 'double taps': 2, 'labels left in view': 2, interruptions: 1 };
const JOBS = [
  {
    name: 'Collect',
    promise: 'no tube is saved to anyone but the person in the chair',
    Job: Collecting,
    moves: 100,
    least: { 'tubes saved': 3, 'questions answered': 4 },
  },
  {
    name: 'Prepare',
    promise: 'each parent gets exactly the tubes that were listed for it',
    Job: Preparing,
    moves: 45,
    least: { 'preparations saved': 1, 'rows removed': 0.5, 'questions answered': 0.5 },
  },
  {
    name: 'Packing',
    promise: 'the list is exactly what is in the box',
    Job: Packing,
    moves: 45,
    least: { 'rows added': 3, 'rows removed': 1, 'questions answered': 0.5 },
  },
];

/** `seedsFrom` gives each kind of phone stories of its own. */
export function testShifts({ seedsFrom }: { seedsFrom: number }): void {
  describe.each(JOBS)('$name', ({ name, promise, Job, moves, least }) => {
    const tally = new Tally();

    test.each(seeds)(`seed %i: ${promise}`, async (seed) => {
      await new Shift(seedsFrom + seed, Job, tally).run(moves);
    });

    // One seed is for replaying a story, and may be an idle one.
    if (seeds.length === 1) return;
    test('the shifts reached saves, questions and mishaps often enough to mean something', () => {
      if (process.env.SEEDS) process.stdout.write(`${name}: ${JSON.stringify(tally.counts)}\n`);
      expect(tally.shortOf({ ...CLUMSINESS, ...least }, seeds.length)).toEqual([]);
    });
  });
}
