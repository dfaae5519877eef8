// Collect: no tube is saved to anyone but the person who was in the chair.
import type { Random } from '@/data/test/random';
import { server } from '../app';
import { Chair, type Person } from './chair';
import type { Intent } from './desk';
import { codeOf, insist, type Job, type Leanings } from './job';
import type { Tally } from './tally';
import { codesIn, type View } from './view';

const LEANINGS: Leanings = [
  [/^(Save |Yes, the time|Continue)/, 70],
  [/^(Collect another|Next subject)/, 40],
  [/^(Switch to|Stay with)/, 25],
  [/^(Keep|Finish it|Discard it|Change the time)/, 6],
  [/^(Rescan|Stop collecting|Sync now)$/, 3],
];

export class Collecting implements Job {
  readonly mailboxes = ['staff', 'tech'];
  readonly tile = /^Collect sample$/;
  private readonly chair = new Chair();
  /** The last is registered only if the colleague gets round to it. */
  private readonly people: Person[] = [1, 2, 3, 4].map((number) => ({
    cards: [codeOf('SUB-', number * 100)],
    numbers: [String(number * 100)],
  }));
  private readonly labels: string[] = [];
  private readonly colleaguesTubeIds: string[] = [];
  private inHand: string | undefined;

  constructor(
    private readonly random: Random,
    private readonly tally: Tally,
  ) {}

  async setUp(colleague) {
    for (const person of this.people.slice(0, -1)) await this.register(colleague, person);
  }

  isOnScreen(view: View) {
    const isAsking = view.line(/^(This tube is not saved|Discard it for good|Confirm the coll)/);
    return Boolean(isAsking || view.line(/^Collect Sample$/) || view.control(/^Stop collecting$/));
  }

  leanings(view: View): Leanings {
    const needsType = view.line(/^Choose the type/);
    return [[/^(Blood draw|Urine)$/, needsType ? 35 : view.hasCamera ? 5 : 0.5], ...LEANINGS];
  }

  urgeToShow(view: View) {
    return view.control(/^(Stay with|Scan again)/) ? 15 : 60;
  }

  nextCode(view: View) {
    const { random, labels } = this;
    if (random.below(10) < (view.line(/^Scan the (next )?tube$/) ? 2 : 8)) {
      const { cards } = random.pick([...this.people, ...this.people.slice(0, 2)]);
      return random.below(4) === 0 ? random.pick(cards) : cards.at(-1);
    }
    if (labels.length > 0 && random.below(5) === 0) return random.pick(labels.slice(-3));
    labels.push(codeOf('TUB-', labels.length + 1));
    return labels.at(-1);
  }

  async colleagueActs(colleague) {
    const person = this.random.pick(this.people);
    const { subjectId, cards, numbers } = person;
    const [card, number] = [cards.at(-1), numbers.at(-1)];
    if (!subjectId) return this.register(colleague, person).then(() => `registers ${number}`);

    const next = Number(numbers[0]) + cards.length + numbers.length;
    const change = (name: string, payload: object) =>
      colleague.operation(name, { subjectId, reason: 'Asked by the site', ...payload });
    const edit = (field: string, values: string[], to: string) =>
      change('subject.edit', { changes: { [field]: { from: values.at(-1), to } } });
    const tubeQr = this.labels.at(-1) ?? codeOf('TUB-', 999);
    const [, words, operation, onSaved] = this.random.weighted([
      [
        2,
        `renumbers ${number} as ${next}`,
        edit('subjectNumber', numbers, String(next)),
        () => numbers.push(String(next)),
      ],
      [
        2,
        `replaces ${card}`,
        edit('qrCode', cards, codeOf('SUB-', next)),
        () => cards.push(codeOf('SUB-', next)),
      ],
      [1, `withdraws ${number}`, change('subject.withdraw', {})],
      [
        2,
        `uses ${tubeQr} for ${number}`,
        colleague.collection(subjectId, { tubeQr }),
        ({ sampleId }) => this.colleaguesTubeIds.push(sampleId),
      ],
    ]);
    const [verdict] = await colleague.verdicts(operation);
    if (verdict === 'ok') onSaved?.(operation.payload);
    return `${words} (${verdict})`;
  }

  presented(code: string, intent: Intent) {
    const person = this.personNamedIn(code);
    if (person) this.chair.cardSeen(person, intent);
  }

  tapped(name: string, view: View) {
    const person = this.personNamedIn(this.answerGivenBy(name, view) ?? '');
    if (person) {
      this.chair.answered(person);
      this.tally.add('questions answered');
    }
    if (name === 'Rescan') this.chair.release(codesIn(view.line(/^(SUB|TUB)-\w+$/))[0]);
    if (name !== 'Discard it') return;
    if (view.line(/^This tube is not saved$/)) this.chair.release(this.inHand);
    else this.chair.release(codesIn(view.line(/^There will be no record/) ?? '')[0]);
  }

  check(view: View) {
    if (view.hasCamera) this.inHand = undefined;
    else if (view.control(/^Rescan$/)) this.inHand = view.line(/^TUB-\w+$/) ?? this.inHand;
    for (const { tubeQr, subjectId, subjectNumber } of this.savedTubes()) {
      const donors = this.chair.donorsOf(tubeQr);
      const sitter = donors[0]?.numbers.at(-1) ?? 'nobody';
      insist(
        donors.some((person) => person.subjectId === subjectId),
        `${tubeQr} was saved to ${subjectNumber}, but was scanned with ${sitter} in the chair.`,
      );
    }
  }

  checkAnswered(code: string, view: View) {
    const person = this.personNamedIn(code);
    if (!person) return;
    const names = `${code}|^Subject (${person.numbers.join('|')})$`;
    const stops = '^(Not accepted|More than one code|This is another subject|Still in view)';
    insist(view.line(new RegExp(`${names}|${stops}`)), `${code} was shown, and nothing was said.`);
  }

  checkRecords() {
    this.tally.add('tubes saved', this.savedTubes().length);
  }

  private savedTubes() {
    return server.tables.samples.filter(({ id }) => !this.colleaguesTubeIds.includes(id));
  }

  /** The words that name whom this tap vouches for, if it answers a question about the subject. */
  private answerGivenBy(name: string, view: View) {
    if (/^(Switch to subject|Stay with subject|(Use )?SUB-)/.test(name)) return name;
    if (name === 'Switch to this card') return codesIn(view.line(/is not their card/))[0];
    if (name.startsWith('Continue with')) return view.line(/Go on only if they are with you/);
    if (/^(Sync now|Register this subject)$/.test(name)) return view.line(/^No subject at this/);
  }

  private personNamedIn(words: string) {
    const [card] = codesIn(words);
    const [, number] = /subject (\d+)$/.exec(words) ?? [];
    return this.people.find(
      ({ cards, numbers }) => cards.includes(card) || numbers.includes(number),
    );
  }

  private async register(colleague, person: Person) {
    const fields = { qrCode: person.cards[0], subjectNumber: person.numbers[0] };
    person.subjectId = (await colleague.save(colleague.registration(fields))).subjectId;
  }
}
