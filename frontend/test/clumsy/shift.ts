// One seed: a person signs in, does a job clumsily for a while, and the records are checked.
import { Random } from '@/data/test/random';
import { colleague, launch, server, setOnline } from '../app';
import { network } from '../device';
import { Hands } from './hands';
import { interruptions } from './interruptions';
import type { Job, Leanings, Move } from './job';
import type { Tally } from './tally';
import { View } from './view';

const MORNING = new Date('2027-03-01T09:00:00');

/** The scanner's own controls, and the ways out of a job. */
const AT_WORK: Leanings = [
  [/^Use this code$/, 3],
  [/^(Use )?(SUB|TUB)-\w+$/, 22],
  [/^Scan again$/, 8],
  [/^Type the code$/, 0.5],
  [/^(Back|Close|Home)$/, 1.5],
  [/^(Scan|Samples|Subjects|Collect)$/, 0.3],
  [/torch/, 0],
];
/** From anywhere else, the person heads back to the job. */
const ELSEWHERE: Leanings = [
  [/^(Back|Close|Discard|Sign out anyway)$/, 60],
  [/^Sign out$/, 12],
  [/./, 0],
];

export class Shift {
  private readonly random: Random;
  private readonly job: Job;
  private readonly hands: Hands;
  private colleague;

  constructor(
    seed: number,
    JobClass: new (random: Random, tally: Tally) => Job,
    private readonly tally: Tally,
  ) {
    this.random = new Random(seed);
    this.job = new JobClass(this.random, tally);
    this.hands = new Hands(this.job, this.random, tally);
  }

  async run(moves: number): Promise<void> {
    const { hands, job } = this;
    jest.setSystemTime(MORNING);
    this.colleague = await colleague();
    await job.setUp(this.colleague);
    launch();
    try {
      let view = await hands.wait();
      const answers = () => this.tally.counts['questions answered'];
      const answersBefore = answers();
      // A shift that has met no question yet works overtime.
      for (let move = 0; move < moves * (answers() === answersBefore ? 3 : 1); move++) {
        const [, make] = this.random.weighted(this.movesAt(view));
        const seen = await make();
        view = seen instanceof View ? seen : await hands.wait();
      }
      await this.syncEverything(view);
      job.checkRecords();
    } catch (error) {
      const screen = View.now().lines.filter((line) => /\w/.test(line));
      error.message += `\n\nThe person:\n${hands.story.join('\n')}\n\nOn screen: ${screen.join(' | ')}`;
      throw error;
    }
  }

  private movesAt(view: View): Move[] {
    const { hands, job, random } = this;
    if (view.fields.has('E-mail')) return [[1, () => this.signIn(view)]];
    const isLocked = view.line(/^App Locked$/);
    const isAtWork = job.isOnScreen(view);
    const leanings: Leanings = isAtWork
      ? [...job.leanings(view), ...AT_WORK]
      : [[job.tile, 100], [/^Home$/, view.control(job.tile) ? 0 : 60], ...ELSEWHERE];
    const taps = view.controls.map((control): Move => {
      const [, weight] = leanings.find(([name]) => name.test(control.name)) ?? [null, 0.3];
      return [weight, () => hands.tap(control, view)];
    });
    const urge = isAtWork && view.hasCamera ? job.urgeToShow(view) : 3;
    const lying = hands.desk.codes;
    return [
      ...taps,
      ...interruptions(hands, job, this.colleague, this.tally),
      ...(job.chores?.(view, hands) ?? []),
      [isLocked ? 30 : 0, () => this.enterPassword(view, /^Unlock$/)],
      [urge, () => hands.show(job.nextCode(view))],
      [isAtWork && view.hasCamera ? 9 : 0, () => hands.typeCode(job.nextCode(view), view)],
      [1.5, () => hands.putDown(job.nextCode(view))],
      [lying.length * 1.5, () => hands.clear(random.pick(lying))],
      [lying.length > 0 ? (view.hasCamera ? 6 : 1) : 0, () => hands.cover()],
    ];
  }

  private async signIn(view: View): Promise<View> {
    const { hands } = this;
    if (!network.isOnline()) await setOnline(true);
    hands.desk.becomeUnknown();
    await hands.fill(
      view.fields.get('E-mail'),
      `${this.random.pick(this.job.mailboxes)}@example.org`,
    );
    return this.enterPassword(view, /^Sign in$/);
  }

  private async enterPassword(view: View, button: RegExp): Promise<View> {
    await this.hands.fill(view.fields.get('Password'), server.password);
    const filled = View.now();
    return this.hands.tap(filled.control(button), filled);
  }

  private async syncEverything(view: View): Promise<void> {
    const { hands } = this;
    hands.desk.codes.forEach((code) => hands.clear(code));
    await setOnline(true);
    if (view.fields.has('E-mail')) await this.signIn(view);
    await hands.wait(65_000);
  }
}
