// Packing: the list is the tubes that were presented to a camera in sight, less those taken out.
import type { Random } from '@/data/test/random';
import { server } from '../app';
import type { Hands } from './hands';
import { codeOf, insist, type Job, type Leanings, type Move } from './job';
import { checkTakenOrAsked, Presentations } from './presentations';
import type { Tally } from './tally';
import { codesIn, type View } from './view';

const LEANINGS: Leanings = [
  [/^SHP-.*Open/, 100],
  [/^Central Lab$/, 40],
  [/^Start packing$/, 60],
  [/is out of the box$/, 30],
  [/^(Keep working|Discard)$/, 20],
  [/^(Remove |Undo$)/, 5],
  [/^(Cancel shipment|SHP-|Preparation Lab)/, 0],
];

export class Packing implements Job {
  readonly mailboxes = ['staff', 'tech'];
  readonly tile = /^Shipments$/;
  private readonly presentations: Presentations;
  private readonly tubes: { tubeQr: string; sampleId: string }[] = [];
  private box = new Set<string>();
  private readonly sent = new Set<string>();
  private readonly sentIds = new Set<string>();
  /** Whether these are listed depends on when the phone hears, so only the server's list counts. */
  private readonly invalidated = new Set<string>();
  private inCodeField: string | undefined;

  constructor(
    private readonly random: Random,
    private readonly tally: Tally,
  ) {
    this.presentations = new Presentations(tally);
  }

  async setUp(colleague) {
    for (let number = 1; number <= 30; number++)
      this.tubes.push(await colleague.collect({ tubeQr: codeOf('TUB-', number) }));
  }

  isOnScreen(view: View) {
    return Boolean(
      view.control(/^(New shipment|Start packing|Send shipment|Keep working)$/) ||
      this.isListing(view),
    );
  }

  leanings(view: View): Leanings {
    return [
      [/^New shipment$/, view.control(/^SHP-.*Open/) ? 0 : 100],
      [/^Close and send$/, 1 + view.listed.length * (view.inCodeField ? 15 : 3)],
      [/^Send shipment$/, view.fields.get('Courier reference')?.props.value ? 40 : 2],
      [/^Close$/, view.isSheet ? 12 : 3],
      ...LEANINGS,
    ];
  }

  chores(view: View, hands: Hands): Move[] {
    const field = view.fields.get('Courier reference');
    if (!field) return [];
    return [
      [field.props.value === '' ? 35 : 0, () => hands.fill(field, 'BOX 1')],
      // Tubes go on passing the lens while the sheet hides the camera.
      [25, () => hands.show(this.nextCode())],
    ];
  }

  urgeToShow(view: View) {
    return view.control(/^Scan again$/) ? 10 : 40;
  }

  nextCode() {
    return this.random.pick(this.nextTubes()).tubeQr;
  }

  async colleagueActs(colleague) {
    const { tubeQr, sampleId } = this.random.pick(this.nextTubes());
    await colleague.save(colleague.invalidation(sampleId));
    this.invalidated.add(tubeQr);
    this.box.delete(tubeQr);
    return `invalidates ${tubeQr}`;
  }

  presented(code: string) {
    this.presentations.add(code);
  }

  tapped(name: string, view: View) {
    this.presentations.tapped(name, view);
    if (name === 'Close and send') this.inCodeField = view.inCodeField;
    if (name.startsWith('Remove ')) {
      const [code] = codesIn(name);
      this.box.delete(code);
      this.presentations.use(code);
      this.tally.add('rows removed');
    }
  }

  check(view: View, onDesk: string[]) {
    const { inCodeField, invalidated } = this;
    const justSent = server.tables.shipments.find(
      ({ id, sentAt }) => sentAt && !this.sentIds.has(id),
    );
    if (justSent) this.noteSent(justSent.id);
    else if (this.isListing(view))
      this.presentations.checkList(
        view.listed.filter((code) => !invalidated.has(code)),
        this.box,
      );
    if (view.control(/^Send shipment$/))
      insist(
        !this.isPackable(inCodeField),
        `The box was closed with ${inCodeField} in the Code field.`,
      );
    this.presentations.keepOnly(onDesk);
    this.inCodeField = undefined;
  }

  checkAnswered(code: string, view: View) {
    if (this.isPackable(code) && this.isListing(view)) checkTakenOrAsked(code, view);
  }

  checkRecords() {
    this.checkContents(server.tables.shipments.find(({ status }) => status === 'Open')?.id);
  }

  private noteSent(shipmentId: string) {
    this.checkContents(shipmentId);
    this.box.forEach((code) => this.sent.add(code));
    this.box = new Set();
    this.sentIds.add(shipmentId);
    this.tally.add('shipments sent');
  }

  private checkContents(id: string | undefined) {
    const found = server.tables.samples
      .filter(({ shipmentId }) => shipmentId === id)
      .map(({ tubeQr }) => tubeQr);
    insist(
      found.sort().join() === [...this.box].sort().join(),
      `The shipment lists [${found}], but the box holds [${[...this.box]}].`,
    );
  }

  private isListing(view: View) {
    return !view.isSheet && view.line(/^Close and send$/);
  }

  private nextTubes() {
    const isGone = (code: string) => this.sent.has(code) || this.invalidated.has(code);
    return this.tubes.filter(({ tubeQr }) => !isGone(tubeQr)).slice(0, 6);
  }

  private isPackable(code: string | undefined) {
    return code && ![this.box, this.sent, this.invalidated].some((codes) => codes.has(code));
  }
}
