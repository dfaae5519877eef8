// Prepare: the saved children are the rows that the person made, under the parent that they presented.
import type { Random } from '@/data/test/random';
import { server } from '../app';
import { codeOf, insist, type Job, type Leanings } from './job';
import { checkTakenOrAsked, Presentations } from './presentations';
import type { Tally } from './tally';
import { codesIn, type View } from './view';

const LEANINGS: Leanings = [
  [/^(Serum separation|Aliquoting)$/, 40],
  [/^(Prepare another|Stay with .*)$/, 70],
  [/^Switch to /, 15],
  [/^(Finish it|Keep working|Keep it|Discard|Discard it)$/, 15],
  [/^(Remove |Undo$|Scan another parent$)/, 5],
  [/^Change type$/, 1.5],
];

export class Preparing implements Job {
  readonly mailboxes = ['tech'];
  readonly tile = /^Prepare sample$/;
  private readonly presentations: Presentations;
  private readonly parents: { tubeQr: string; sampleId: string }[] = [];
  private readonly labels: string[] = [];
  /** Each parent's rows, before and after Save. */
  private readonly unsaved = new Map<string, Set<string>>();
  private readonly saved = new Map<string, string[]>();
  private readonly invalidated = new Set<string>();
  private parent: string | null = null;
  private inCodeField: string | undefined;

  constructor(
    private readonly random: Random,
    private readonly tally: Tally,
  ) {
    this.presentations = new Presentations(tally);
  }

  async setUp(colleague) {
    for (let number = 101; number <= 120; number++)
      this.parents.push(await colleague.collect({ tubeQr: codeOf('TUB-', number), volumeMl: 40 }));
  }

  isOnScreen(view: View) {
    return Boolean(view.line(/^(Prepare Sample$|Discard it for good|Discard your work)/));
  }

  leanings(view: View): Leanings {
    return [
      [/^Save preparation$/, 1 + view.listed.length * (view.inCodeField ? 40 : 15)],
      ...LEANINGS,
    ];
  }

  urgeToShow(view: View) {
    return view.control(/^(Scan again|Stay with .*)$/) ? 10 : 45;
  }

  nextCode(view: View) {
    const { random, labels } = this;
    if (random.below(10) < (view.line(/^Scan each new tube$/) ? 1 : 8))
      return random.pick(this.nextParents()).tubeQr;
    if (labels.length > 0 && random.below(4) === 0) return random.pick(labels.slice(-3));
    labels.push(codeOf('TUB-', labels.length + 1));
    return labels.at(-1);
  }

  async colleagueActs(colleague) {
    const { tubeQr, sampleId } = this.random.pick(this.nextParents());
    await colleague.save(colleague.invalidation(sampleId));
    this.invalidated.add(tubeQr);
    return `invalidates ${tubeQr}`;
  }

  presented(code: string) {
    this.presentations.add(code);
  }

  tapped(name: string, view: View) {
    this.presentations.tapped(name, view);
    if (name === 'Save preparation') this.inCodeField = view.inCodeField;
    if (name === 'Finish it')
      for (const parent of this.unsaved.keys()) this.presentations.add(parent);
    if (name === 'Discard') this.unsaved.delete(this.parent);
    if (name === 'Discard it' && view.isSheet)
      this.unsaved.delete(this.parentListing(codesIn(view.lines.join(' '))[0]));
    if (name.startsWith('Remove ')) {
      const [code] = codesIn(name);
      this.unsaved.get(this.parent).delete(code);
      this.presentations.use(code);
      this.tally.add('rows removed');
    }
  }

  check(view: View, onDesk: string[]) {
    const isListing = view.line(/^\d+ new tubes?$/);
    if (view.line(/^(Scan the parent tube|Welcome,)$/)) this.parent = null;
    else if (view.control(/^Prepare another$/)) this.noteSaved();
    else if (isListing) this.noteParent(codesIn(view.line(/ from TUB-\w+$/))[0]);
    else if (view.line(/^Preparation type$/)) this.noteParent(view.line(/^TUB-\w+$/));
    if (isListing) this.presentations.checkList(view.listed, this.unsaved.get(this.parent));
    this.presentations.keepOnly(onDesk);
    this.inCodeField = undefined;
  }

  checkAnswered(code: string, view: View) {
    if (this.isFree(code) && view.line(/^\d+ new tubes?$/)) checkTakenOrAsked(code, view);
  }

  checkRecords() {
    const { samples } = server.tables;
    for (const { id, tubeQr } of samples) {
      const children = samples.filter(({ parentSampleId }) => parentSampleId === id);
      const [found, made] = [children.map((child) => child.tubeQr), this.saved.get(tubeQr) ?? []];
      if (found.length === 0 && this.mayBeRefused(tubeQr)) continue;
      insist(
        found.sort().join() === made.sort().join(),
        `${tubeQr} has the children [${found}], but the person saved [${made}].`,
      );
      if (found.length > 0) this.tally.add('preparations saved');
    }
  }

  private noteParent(code: string | undefined) {
    if (!code || code === this.parent) return;
    insist(
      this.presentations.use(code),
      `${code} became the parent, but was not presented as one.`,
    );
    this.parent = code;
    if (!this.unsaved.has(code)) this.unsaved.set(code, new Set());
  }

  private noteSaved() {
    const { parent, inCodeField } = this;
    if (!parent) return;
    insist(
      !this.isFree(inCodeField),
      `${parent} was Processed with ${inCodeField} in the Code field.`,
    );
    this.saved.set(parent, [...this.unsaved.get(parent)]);
    this.unsaved.delete(parent);
    this.parent = null;
  }

  private nextParents() {
    const isUsed = (code: string) => this.saved.has(code) || this.invalidated.has(code);
    return this.parents.filter(({ tubeQr }) => !isUsed(tubeQr)).slice(0, 3);
  }

  private parentListing(code: string) {
    return [...this.unsaved, ...this.saved].find(([, rows]) => [...rows].includes(code))?.[0];
  }

  private isFree(code: string | undefined) {
    return this.labels.includes(code) && !this.parentListing(code);
  }

  /** The server refuses work on a tube that was invalidated first, and all that builds on it. */
  private mayBeRefused(code: string | undefined) {
    return code && (this.invalidated.has(code) || this.mayBeRefused(this.parentListing(code)));
  }
}
