// How the person touches the phone and the labels. The job hears of everything that they meant.
import { act, fireEvent } from '@testing-library/react-native';
import type { Random } from '@/data/test/random';
import { Desk } from './desk';
import type { Job } from './job';
import type { Tally } from './tally';
import { View } from './view';

const MOST_ON_DESK = 3;
/** A label that is out of view for less than this was never seen to leave. */
const AWAY_MS = 2000;
const GLANCE_MS = 450;
const SENDS_CODE_BOX = /^(Use this code|Save preparation|Change type|Close and send)$/;

/** Shared by all runs, as the app remembers the last tap's place between them. */
let taps = 0;

export class Hands {
  readonly story: string[] = [];
  readonly desk = new Desk((code, intent) => {
    const view = View.now();
    const isWatching = view.hasCamera && this.job.isOnScreen(view);
    if (isWatching) this.job.presented(code, intent);
    return isWatching;
  });
  private readonly takenAt = new Map<string, number>();
  private lastSent: string | null = null;

  constructor(
    private readonly job: Job,
    private readonly random: Random,
    private readonly tally: Tally,
  ) {}

  async wait(ms = GLANCE_MS): Promise<View> {
    await this.desk.pass(ms);
    const view = View.now();
    this.job.check(view, this.desk.codes);
    return view;
  }

  /** At times the finger bounces, onto whatever has appeared in that place. */
  async tap({ name, element }, view: View): Promise<View> {
    this.story.push(`taps "${name}"`);
    if (SENDS_CODE_BOX.test(name) && view.inCodeField)
      this.job.presented(view.inCodeField, 'typed');
    this.job.tapped(name, view);
    const nativeEvent = { pageX: 100, pageY: 100 * ++taps };
    await this.touch(element, nativeEvent);
    if (this.random.below(4) === 0) {
      await this.desk.pass(150 + this.random.below(200));
      const { controls } = View.now();
      const alike = controls.filter((one) => one.name.split(' ')[0] === name.split(' ')[0]);
      const under = this.random.pick(alike.length > 0 ? alike : controls);
      this.story.push(`  and bounces onto "${under?.name}"`);
      this.tally.add('double taps');
      if (under) await this.touch(under.element, nativeEvent);
    }
    return this.wait();
  }

  async fill(field, text: string): Promise<void> {
    await act(async () => {
      fireEvent(field, 'touchStart');
      fireEvent.changeText(field, text);
    });
  }

  /** A barcode reader adds to what the box holds and sends it. A person may forget to send. */
  async typeCode(code: string, view: View): Promise<void> {
    const opener = view.control(/^Type the code$/);
    const box = (opener ? await this.tap(opener, view) : view).fields.get('Code');
    if (!box) return;
    const isReader = box.props.value === this.lastSent && this.random.below(2) === 0;
    const isSent = isReader || this.random.below(2) === 0;
    const text = isReader ? box.props.value + code : code;
    this.story.push(`types ${text}${isSent ? ' and Enter' : ' and leaves it in the Code field'}`);
    await this.fill(box, text);
    this.lastSent = isSent ? code : null;
    if (!isSent) return this.tally.add('codes left in the box');
    this.job.presented(code, 'typed');
    await act(async () => fireEvent(box, 'submitEditing'));
    this.job.checkAnswered(code, await this.wait());
  }

  async show(code: string): Promise<void> {
    const before = await this.makeRoomFor(code);
    const isLeft = this.random.below(5) < 3;
    this.story.push(`shows ${code}${isLeft ? ', and leaves it lying' : ''}`);
    this.desk.put(code, 'shown');
    const after = await this.wait();
    if (before.hasCamera && this.job.isOnScreen(before)) this.job.checkAnswered(code, after);
    if (isLeft) this.tally.add('labels left in view');
    else this.takeAway(code);
  }

  async putDown(code: string): Promise<void> {
    await this.makeRoomFor(code);
    this.story.push(`puts ${code} down in view, meaning nothing`);
    this.desk.put(code, 'left');
  }

  clear(code: string): void {
    this.story.push(`takes ${code} away`);
    this.takeAway(code);
  }

  cover(): Promise<unknown> {
    const { codes } = this.desk;
    const covered = this.random.below(2) === 0 ? codes : [this.random.pick(codes)];
    const ms = 500 + this.random.below(2500);
    this.story.push(`covers ${covered.join(' ')} for ${ms} ms`);
    this.desk.cover(covered, ms);
    return this.wait(this.random.below(2) === 0 ? ms + GLANCE_MS : GLANCE_MS);
  }

  private takeAway(code: string): void {
    this.desk.take(code);
    this.takenAt.set(code, Date.now());
  }

  private makeRoomFor(code: string): Promise<View> {
    const { codes } = this.desk;
    if (codes.includes(code)) this.clear(code);
    else if (codes.length >= MOST_ON_DESK) this.clear(codes[0]);
    return this.wait((this.takenAt.get(code) ?? 0) + AWAY_MS - Date.now());
  }

  private async touch(element, nativeEvent): Promise<void> {
    await act(async () => {
      fireEvent(element, 'touchStart');
      fireEvent.press(element, { nativeEvent, timeStamp: Date.now() });
    });
  }
}
