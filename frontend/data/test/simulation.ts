// Three phones of a clinic and one of a preparation lab work through a bad day, against the real server.
import { HOUR_MS, MINUTE_MS } from '@csc/domain';
import { expect } from 'vitest';
import { verify } from '../../../backend/src/verify/verify';
import { send } from './box-work';
import { checkCauses, checkNoneSentWithCause } from './cause-checker';
import { checkRestored, checkServer, checkSite, joinFeeds } from './checker';
import { clinicJobs, doAJob, labJobs, type Job } from './commands';
import { collectSentBoxes } from './courier';
import { checkCustody, checkPrivacy } from './custody-checker';
import { Excuses } from './excuses';
import { delaying, failingServer, networks, type Network } from './networks';
import { Phone } from './phone';
import { PhysicalWorld } from './physical';
import { Random } from './random';
import { receive } from './receipt-work';
import { setAside } from './refusal-work';
import { PASSWORD, type TestServer, type TestSite } from './server';
import { Tally } from './tally';
import { checkNoTwinsLeft, checkTruth } from './truth-checker';
import { REASON, unlessRefused, User, type Day } from './user';

const STEPS = 230;
const RESTORES = 'restores during work';

interface Workplace {
  readonly site: TestSite;
  readonly phones: Phone[];
  readonly users: TestSite['tech'][];
  readonly jobs: Job[];
}

export class Simulation {
  readonly phones: Phone[];
  private clinic: Workplace;
  private lab: Workplace;
  private readonly random: Random;
  private readonly day: Day;
  private readonly held: (() => Promise<Response>)[] = [];
  private isAtWork = true;
  private readonly offline = new Set<Phone>();

  constructor(
    private readonly server: TestServer,
    private readonly seed: number,
  ) {
    const random = (this.random = new Random(seed));
    const world = new PhysicalWorld(random, seed);
    const excuses = new Excuses(world);
    this.day = { random, world, excuses, tally: new Tally(), saved: [], misreadings: [] };
    this.phones = [1, 2, 3, 4].map(() => new Phone(server, random.uuid));
  }

  /** Throws if a promise was broken. Otherwise counts what happened. */
  async run() {
    const { phones, random, day } = this;
    await this.addSites();
    try {
      for (const phone of phones) {
        phone.clockErrorMs = random.pick([0, 24, -24]) * HOUR_MS;
        await (await phone.restart()).signIn(this.workplaceOf(phone).site.tech);
        phone.network = this.badNetworkOf(phone);
      }
      const [firstDump, restoreAt] = [random.below(STEPS), random.below(STEPS * 2)];
      let restore;
      for (let step = 0; step < STEPS; step++) {
        if (step === firstDump) restore = await this.server.backUp();
        if (step === restoreAt && restore) await this.restoreWhileAtWork(restore);
        await this.step(this.nextPhone());
      }
      while (this.held.length > 0) await this.deliverLate(0);
      const { counts, feeds, records } = await this.settleAndCheck();
      if (!day.tally.counts[RESTORES]) checkNoneSentWithCause(records);
      await this.restoreOvernight(restore, feeds);

      for (const phone of phones)
        for (const refused of await phone.attention())
          await unlessRefused(() => setAside(new User(phone, day), refused));
      const last = await this.settleAndCheck();
      expect(last.counts.attention, 'items without a way out').toBe(0);
      checkNoTwinsLeft(day, last.records);
      await verify(this.server.db);
      return { ...counts, ...day.tally.counts };
    } finally {
      for (const phone of phones) phone.discard();
    }
  }

  /** Work that nobody knew to hold back may now come first, and what it stands against needs attention. */
  private async restoreWhileAtWork(restore: () => Promise<void>) {
    await restore();
    // Requests on their way end with the server.
    this.held.length = 0;
    this.day.tally.add(RESTORES);
  }

  /** With nothing new in between, every change comes back as it was, with no tap but signing in. */
  private async restoreOvernight(restore: () => Promise<void>, before) {
    const { phones, random, day } = this;
    this.server.wait(MINUTE_MS);
    await restore();
    this.isAtWork = false;
    for (const phone of phones) phone.network = this.badNetworkOf(phone);
    this.offline.clear();
    for (let step = 0; step < 20; step++) {
      const phone = random.pick(phones);
      const email = random.pick(this.workplaceOf(phone).users).email;
      if (phone.state.phase === 'signedOut')
        await unlessRefused(() => phone.access.signIn(email, PASSWORD));
      else if (random.below(5) === 0) await this.killDuring(phone, () => phone.sync());
      else await phone.sync();
      await phone.access.closed();
    }
    while (this.held.length > 0) await this.held.shift()();
    const { feeds } = await this.settleAndCheck();
    day.tally.add('entries sent again overnight', checkRestored(before, feeds));
  }

  private async addSites() {
    const [labPhone, ...phones] = this.phones;
    const clinic = await this.server.addSite(`clinic-${this.seed}`);
    const lab = await this.server.addSite(`lab-${this.seed}`, 'prep_lab');
    const users = [clinic.staff, clinic.tech];
    this.clinic = { site: clinic, phones, users, jobs: clinicJobs(lab.id) };
    this.lab = { site: lab, phones: [labPhone], users: [lab.tech], jobs: labJobs };
  }

  private workplaceOf(phone: Phone) {
    return this.lab.phones.includes(phone) ? this.lab : this.clinic;
  }

  /** The lab has nothing to do until a box is on its way. */
  private nextPhone() {
    const isLabBusy = this.day.world.boxes.some(({ sentWith }) => sentWith);
    return this.random.pick(isLabBusy ? this.phones : this.clinic.phones);
  }

  private badNetworkOf(phone: Phone): Network {
    const workingMeanwhile: Network = async (deliver, url) => {
      const answer = await deliver();
      if (url.includes('/sync/') && this.isAtWork && phone.state.phase === 'active')
        await this.work(phone);
      return answer;
    };
    return (...request) => {
      if (this.offline.has(phone)) return networks.offline();
      const [, network] = this.random.weighted<[number, Network]>([
        [12, networks.good],
        [2, workingMeanwhile],
        [1, networks.offline],
        [2, networks.losingAnswers],
        [1, networks.duplicating],
        [1, delaying(this.held)],
        [0.5, networks.portal],
        [0.5, failingServer(this.server.now)],
      ]);
      return network(...request);
    };
  }

  private async step(phone: Phone) {
    const { random, server, offline } = this;
    const someone = random.pick(this.workplaceOf(phone).users);
    server.wait(random.below(MINUTE_MS));
    await phone.access.tick();
    await phone.access.closed();
    if (phone.state.phase === 'locked') await unlessRefused(() => phone.access.unlock(PASSWORD));
    if (phone.state.phase === 'signedOut') {
      offline.delete(phone);
      return unlessRefused(() => phone.access.signIn(someone.email, PASSWORD));
    }
    if (phone.state.phase !== 'active') return;
    phone.access.touch();

    const [, happening] = random.weighted<[number, () => unknown]>([
      [55, () => this.work(phone)],
      [18, () => phone.sync()],
      [this.hasPackedBox(phone) ? 16 : 0, () => this.send(phone)],
      [this.hasArrival(phone) ? 100 : 0, () => receive(new User(phone, this.day))],
      [4, () => offline.delete(phone) || offline.add(phone)],
      [4, () => this.killDuring(phone, () => phone.sync())],
      [1, () => this.killDuring(phone, () => this.work(phone))],
      [3, () => this.deliverLate(random.below(this.held.length))],
      [2, () => phone.signOut()],
      [2, () => (phone.clockErrorMs += random.pick([-24, -1, 0.2, 3, 24]) * HOUR_MS)],
      [0.7, () => phone.sleep(random.pick([0.5, 4, 13]) * HOUR_MS)],
      [0.5, () => server.endSignInsOf(someone)],
    ]);
    await happening();
    await phone.access.closed();
  }

  private work(phone: Phone) {
    return unlessRefused(() => doAJob(new User(phone, this.day), this.workplaceOf(phone).jobs));
  }

  private hasPackedBox(phone: Phone) {
    const { world } = this.day;
    const boxes = world.boxesAt(this.workplaceOf(phone).site.id);
    return boxes.some((box) => world.tubesIn(box).length > 0);
  }

  private hasArrival(phone: Phone) {
    return this.day.world.boxArrivedAt(this.workplaceOf(phone).site.id) !== undefined;
  }

  private async send(phone: Phone) {
    await unlessRefused(() => send(new User(phone, this.day)));
    const others = this.phones.filter((other) => other !== phone);
    await collectSentBoxes(this.server, this.day, others, 'packedElsewhere');
  }

  private async deliverLate(index: number) {
    await this.held.splice(index, 1)[0]?.();
    await collectSentBoxes(this.server, this.day, this.phones, 'lateSend');
  }

  private async killDuring(phone: Phone, activity: () => Promise<unknown>) {
    let usesLeft = this.random.below(30);
    phone.beforeUse = () => void (usesLeft-- === 0 && phone.kill());
    await activity().catch((error) => (phone.isRunning ? Promise.reject(error) : undefined));
    phone.beforeUse = () => {};
    await phone.restart();
  }

  /** After a restore, one phone's work may wait for another's, and that in turn for the first's. */
  private async syncUntilStill() {
    const stateOf = () => String(this.phones.map(({ status }) => [status.pending, status.missing]));
    for (let last = ''; last !== stateOf();) {
      last = stateOf();
      for (const phone of [...this.phones, ...this.phones]) await phone.sync();
    }
  }

  /** Someone decides to stop waiting, but only for what its own phone has sent again in vain. */
  private async giveUpRefusedResends() {
    const items = (await Promise.all(this.phones.map((phone) => phone.outbox()))).flat();
    const coming = items.filter(({ state }) => state === 'pending');
    const done = new Set(
      this.phones
        .flatMap((phone) => phone.onDisk(`select id from outbox where state = 'confirmed'`))
        .map(({ id }) => id),
    );
    for (const phone of this.phones) {
      const missing = await phone.site.read((sql) =>
        sql.all<never>('select * from missing_entries'),
      );
      const vain = missing.find(
        ({ operation_id }) =>
          !coming.some(({ id }) => id === operation_id) && !done.has(operation_id),
      );
      if (!vain) continue;
      await phone.site.giveUpLost([vain.record_id], REASON);
      this.day.tally.add('records given up after a resend was refused');
      return true;
    }
    return false;
  }

  private async settleAndCheck() {
    const { server, day } = this;
    for (const phone of this.phones) {
      phone.network = networks.good;
      await phone.signOut();
      await phone.signIn(this.workplaceOf(phone).site.tech);
    }
    do await this.syncUntilStill();
    while (await this.giveUpRefusedResends());
    const tally = new Tally();
    const feeds = [];
    for (const workplace of [this.clinic, this.lab]) {
      feeds.push(await workplace.site.feed());
      tally.addAll(await checkSite(server, workplace, feeds.at(-1), day.saved));
      checkPrivacy(workplace.site.id, feeds.at(-1));
    }
    checkServer(feeds);
    const records = joinFeeds(feeds);
    tally.addAll(checkTruth(day, records));
    tally.addAll(checkCustody(day, records));
    tally.addAll(checkCauses(records));
    return { counts: tally.counts, records, feeds };
  }
}
