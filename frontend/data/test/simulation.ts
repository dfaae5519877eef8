// Three phones of one clinic work through a bad day, against the real server.
import { HOUR_MS, MINUTE_MS, Refusal } from '@csc/domain';
import { expect } from 'vitest';
import { checkOutcome, type SavedAction } from './checker';
import { Commands, recordsOn } from './commands';
import { delaying, failingServer, networks, type Network } from './networks';
import { Phone } from './phone';
import { Random } from './random';
import { PASSWORD, type TestServer, type TestSite } from './server';

const STEPS = 150;

export class Simulation {
  readonly phones: Phone[];
  readonly saved: SavedAction[] = [];
  private clinic: TestSite;
  private readonly random: Random;
  private readonly commands: Commands;
  private readonly held: (() => Promise<Response>)[] = [];
  private readonly offline = new Set<Phone>();

  constructor(
    private readonly server: TestServer,
    private readonly seed: number,
  ) {
    this.random = new Random(seed);
    this.commands = new Commands(this.random, seed);
    this.phones = [1, 2, 3].map(() => new Phone(server, this.random.uuid));
  }

  /** Throws if a promise was broken. Otherwise says what became of the saved actions. */
  async run() {
    const { phones, random } = this;
    this.clinic = await this.server.addSite(`clinic-${this.seed}`);
    try {
      for (const phone of phones) {
        phone.clockErrorMs = random.pick([0, 24, -24]) * HOUR_MS;
        await (await phone.restart()).signIn(this.clinic.tech);
        phone.network = this.badNetworkOf(phone);
      }
      for (let step = 0; step < STEPS; step++) await this.step(random.pick(phones));
      for (const deliver of this.held) await deliver();
      const outcome = await this.settleAndCheck();

      for (const phone of phones)
        for (const { item } of await phone.attention())
          await unlessRefused(() => phone.site.setAside(item.id, 'Simulated'));
      expect((await this.settleAndCheck()).attention, 'items without a way out').toBe(0);
      return outcome;
    } finally {
      for (const phone of phones) phone.discard();
    }
  }

  private badNetworkOf(phone: Phone): Network {
    const workingMeanwhile: Network = async (deliver, url) => {
      const answer = await deliver();
      if (url.includes('/sync/') && phone.state.phase === 'active') await this.work(phone);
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
    const { random, server, offline, clinic } = this;
    const someone = random.pick([clinic.staff, clinic.tech]);
    server.wait(random.below(MINUTE_MS));
    await phone.session.tick();
    await phone.session.closed();
    if (phone.state.phase === 'locked') await unlessRefused(() => phone.session.unlock(PASSWORD));
    if (phone.state.phase === 'signedOut') {
      offline.delete(phone);
      return unlessRefused(() => phone.session.signIn(someone.email, PASSWORD));
    }
    if (phone.state.phase !== 'active') return;
    phone.session.touch();

    const [, happening] = random.weighted<[number, () => unknown]>([
      [55, () => this.work(phone)],
      [18, () => phone.sync()],
      [3, () => this.send(phone)],
      [4, () => offline.delete(phone) || offline.add(phone)],
      [4, () => this.killDuring(phone, () => phone.sync())],
      [1, () => this.killDuring(phone, () => this.work(phone))],
      [3, () => this.held.splice(random.below(this.held.length), 1)[0]?.()],
      [2, () => phone.signOut()],
      [2, () => (phone.clockErrorMs += random.pick([-24, -1, 0.2, 3, 24]) * HOUR_MS)],
      [0.7, () => phone.sleep(random.pick([0.5, 4, 13]) * HOUR_MS)],
      [0.5, () => server.endSignInsOf(someone)],
    ]);
    await happening();
    await phone.session.closed();
  }

  private async work(phone: Phone) {
    const refused = this.random.pick(await phone.attention());
    if (refused && this.random.below(3) === 0)
      return unlessRefused(() => this.commands.resolve(phone, refused.item));
    const { site } = phone;
    const command = await this.commands.any(phone, 'central-lab');
    await unlessRefused(async () => {
      const { entries } = await site.save(command);
      this.saved.push({ id: entries[0].operationId, userId: site.actor.id, phone, ...command });
    });
  }

  private async send(phone: Phone) {
    const tubes = await recordsOn(phone, 'sample');
    const packed = tubes.filter(({ status }) => status === 'InShipment');
    const shipmentId = this.random.pick(packed)?.shipmentId;
    const payload = { shipmentId, courierRef: 'BOX 1' };
    if (shipmentId) await unlessRefused(() => phone.site.call({ name: 'shipment.send', payload }));
  }

  private async killDuring(phone: Phone, activity: () => Promise<unknown>) {
    let usesLeft = this.random.below(30);
    phone.beforeUse = () => void (usesLeft-- === 0 && phone.kill());
    await activity().catch((error) => (phone.isRunning ? Promise.reject(error) : undefined));
    phone.beforeUse = () => {};
    await phone.restart();
  }

  private async settleAndCheck() {
    for (const phone of this.phones) {
      phone.network = networks.good;
      await phone.signOut();
      await phone.signIn(this.clinic.tech);
    }
    for (const phone of this.phones) await phone.sync();
    return checkOutcome(this.server, this.clinic, this.phones, this.saved);
  }
}

async function unlessRefused(action: () => Promise<unknown>) {
  await action().catch((error) => (error instanceof Refusal ? undefined : Promise.reject(error)));
}
