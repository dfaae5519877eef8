// Who is using the phone: sign-in, the idle lock, expiry and sign-out.
import { definitionOf, IDLE_LOCK_MS, instantOf, MINUTE_MS, Refusal } from '@csc/domain';
import type { Changes, PasswordPurpose, SignInAnswer } from '@csc/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Api } from '../api';
import { Clock } from '../clock';
import { newIdOn, readJson, type Device } from '../device/ports';
import type { LocalCommand } from '../site';
import type { Sync } from '../sync/sync';
import { passwordChanger } from './password-changer';
import { LockedOut, PasswordGuard } from './password-guard';
import { OpenSession, type Credentials, type PasswordEvidence } from './open-session';
import { nextState, type Ending, type AccessEvent, type AccessState } from './state';
import { UnsentWork } from './unsent-work';

const CREDENTIALS = 'credentials';
const LAST_TOUCH = 'last-touch';
const DEVICE_ID = 'device-id';
/** So that a phone left on that screen does not let the next person choose the password. */
const FIRST_PASSWORD_MS = 5 * MINUTE_MS;

export interface FirstPassword {
  change(newPassword: string): Promise<void>;
  cancel(): void;
}

/** No scan can be judged until the first page has brought the studies. */
function untilStudiesKnown(sync: Sync): Promise<void> {
  if (sync.status.getState().reference.sites.length > 0) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = sync.status.subscribe(({ reference, running }) => {
      if (running && reference.sites.length === 0) return;
      unsubscribe();
      resolve();
    });
    void sync.run();
  });
}

/** It starts no timer: whoever runs it calls `tick` now and then, and keeps the site synced. */
export class Access {
  readonly state: StoreApi<AccessState> = createStore<AccessState>(() => ({ phase: 'starting' }));
  readonly clock: Clock;
  readonly unsent: UnsentWork;
  readonly newId: () => string;
  private readonly device: Device;
  private deviceId = '';
  private current: OpenSession | null = null;
  private closing: Promise<void> = Promise.resolve();
  private lastTouchMs = 0;
  private hasSigned = false;

  constructor(device: Device) {
    this.device = device;
    this.clock = new Clock(device);
    this.unsent = new UnsentWork(device);
    this.newId = () => newIdOn(device);
  }

  async start(): Promise<void> {
    const { settings, secrets, apiUrl } = this.device;
    try {
      await this.clock.load();
      await this.unsent.load();
      const knownId = await settings.getItem(DEVICE_ID);
      // iOS keeps the keychain of an app that was removed.
      if (knownId === null) await secrets.removeItem(CREDENTIALS);
      this.deviceId = knownId ?? this.device.randomUuid();
      await settings.setItem(DEVICE_ID, this.deviceId);
      this.lastTouchMs = (await readJson<number>(settings, LAST_TOUCH)) ?? -Infinity;
      const credentials = await readJson<Credentials>(secrets, CREDENTIALS);
      if (credentials?.apiUrl !== apiUrl) return this.dispatch({ type: 'ended', ending: null });
      this.enter(await OpenSession.open(this.surroundings(), credentials), credentials);
      await this.endIfExpired();
    } catch (error) {
      this.dispatch({ type: 'storageFailed', cause: String(error) });
    }
  }

  /** If someone else set the password, nothing opens until its user has changed it. */
  async signIn(email: string, password: string): Promise<FirstPassword | null> {
    const { device, clock, deviceId } = this;
    const api = new Api(device, clock);
    const guard = new PasswordGuard(device.settings, clock, email);
    // The server's time may show that a lock is over although the app did not run meanwhile.
    await guard.checkOpen('server').catch(async (error) => {
      if (!(error instanceof LockedOut)) throw error;
      await api.learnTime();
      await guard.checkOpen('server');
    });
    const body = {
      email,
      password,
      deviceId,
      deviceTime: clock.stamp().deviceTime,
      proofRequired: true,
    };
    const answer = await api.post<SignInAnswer>('/auth/sign-in', body).catch(async (error) => {
      throw await guard.failed(error);
    });
    await guard.passed();
    const signedIn = new Api(device, clock, answer.token);
    const signOut = (): Promise<unknown> => signedIn.post('/auth/sign-out', { deviceId });
    if (answer.user.role === 'admin') {
      await signOut();
      throw new Refusal('console_only');
    }
    if (answer.user.role === 'monitor') {
      device.openMonitorPages?.(answer);
      if (device.openMonitorPages) return null;
      await signOut();
      throw new Refusal('monitor_only');
    }
    if (!answer.mustChangePassword) return this.begin(answer, password).then(() => null);

    const lapsesAt = clock.read().atMostMs + FIRST_PASSWORD_MS;
    const change = passwordChanger(signedIn, deviceId, password);
    return {
      cancel: () => void signOut().catch(() => undefined),
      change: async (newPassword) => {
        if (clock.read().atMostMs > lapsesAt) throw new Refusal('session_ended');
        await change(newPassword);
        await this.begin(answer, newPassword);
      },
    };
  }

  private async begin({ signingKey, ...answer }: SignInAnswer, password: string): Promise<void> {
    const { device } = this;
    const credentials = { ...answer, apiUrl: device.apiUrl, hashSecret: device.randomUuid() };
    await this.closing;
    const session = await OpenSession.open(this.surroundings(), credentials).catch((error) => {
      this.dispatch({ type: 'storageFailed', cause: String(error) });
      throw error;
    });
    await device.secrets.setItem(CREDENTIALS, JSON.stringify(credentials));
    await untilStudiesKnown(session.site.sync);
    await this.restartIdleTime();
    this.enter(session, credentials);
    session.passwords.store(password, signingKey);
  }

  /** Throws a `Refusal`, which is `LockedOut` once locked. */
  checkPassword(password: string, purpose: PasswordPurpose): Promise<PasswordEvidence> {
    return this.inSession((session) => session.checkPassword(password, purpose));
  }

  changePassword(password: string, newPassword: string): Promise<void> {
    return this.inSession((session) => session.changePassword(password, newPassword));
  }

  /** The first signature since the app was opened or unlocked takes the e-mail address too. */
  get isFirstSigning(): boolean {
    return !this.hasSigned;
  }

  /** Saves a command that is a signature, once its author has been checked. */
  async sign({ name, payload }: LocalCommand, password: string, email = ''): Promise<Changes> {
    const { signing } = definitionOf(name);
    if (!signing) throw new Error(`${name} is not a signature.`);
    const state = this.state.getState();
    if ('user' in state && this.isFirstSigning && email.trim().toLowerCase() !== state.user.email)
      throw new Refusal('wrong_signer', { name: state.user.displayName }, 'email');
    const { receipt = null, signingKey } = await this.checkPassword(password, signing);
    if (!this.current) throw new Refusal('session_ended');
    const command = { name, payload: { ...payload, passwordReceipt: receipt } } as LocalCommand;
    const changes = await this.current.site.saveSigned(command, signingKey);
    this.hasSigned = true;
    return changes;
  }

  async unlock(password: string): Promise<void> {
    await this.checkPassword(password, 'unlock');
    await this.restartIdleTime();
    this.dispatch({ type: 'unlocked' });
  }

  /** Unsent work stays, and goes up now if it can or with the next user of this site. */
  async signOut(): Promise<void> {
    // A full disk must not keep anyone signed in.
    const payload = { wasLocked: this.state.getState().phase === 'locked' };
    await this.current?.site.save({ name: 'session.sign_out', payload }).catch(() => undefined);
    await this.end('signedOut');
  }

  /** Resolves once the last sign-in has finished with its database. */
  closed(): Promise<void> {
    return this.closing;
  }

  idleMs(): number {
    return this.clock.read().atMostMs - this.lastTouchMs;
  }

  /** The user did something. A touch that comes too late locks the app instead. */
  touch(): void {
    if (this.idleMs() >= IDLE_LOCK_MS) this.dispatch({ type: 'wentIdle' });
    else this.lastTouchMs = this.clock.read().atMostMs;
  }

  /** Locks or ends the session if that is due, and stores the time for a restart to count from. */
  async tick(): Promise<void> {
    const state = this.state.getState();
    if (state.phase === 'starting' || state.phase === 'unavailable') return;
    if (this.idleMs() >= IDLE_LOCK_MS) this.dispatch({ type: 'wentIdle' });
    await this.endIfExpired();
    await this.saveTimes();
  }

  private async inSession<T>(work: (session: OpenSession) => Promise<T>): Promise<T> {
    await this.endIfExpired();
    if (!this.current) throw new Refusal('session_ended');
    return work(this.current).catch(async (error) => {
      if (error instanceof Refusal && error.code === 'session_ended') await this.endAsTold();
      throw error;
    });
  }

  private isExpired(): boolean {
    const state = this.state.getState();
    return (
      this.current !== null &&
      'expiresAt' in state &&
      this.clock.read().latestNow >= state.expiresAt
    );
  }

  /** The clock may only have been set forward, so the app locks and asks the server the time. */
  private async endIfExpired(): Promise<void> {
    if (!this.isExpired()) return;
    this.dispatch({ type: 'wentIdle' });
    await new Api(this.device, this.clock).learnTime();
    if (this.isExpired()) await this.end('expired');
  }

  private async endAsTold(): Promise<void> {
    if (this.current) await this.end(this.isExpired() ? 'expired' : 'endedByServer');
  }

  private surroundings(): Parameters<typeof OpenSession.open>[0] {
    return { device: this.device, clock: this.clock, deviceId: this.deviceId, unsent: this.unsent };
  }

  private dispatch(event: AccessEvent): void {
    this.hasSigned = false;
    this.state.setState((state) => nextState(state, event), true);
  }

  private restartIdleTime(): Promise<void> {
    this.lastTouchMs = this.clock.read().atMostMs;
    return this.saveTimes();
  }

  private async saveTimes(): Promise<void> {
    await this.clock.save();
    await this.device.settings.setItem(LAST_TOUCH, JSON.stringify(this.lastTouchMs));
  }

  private enter(session: OpenSession, { user, siteName, expiresAt }: Credentials): void {
    const { site } = session;
    this.current = session;
    site.sync.status.subscribe(({ problem }) => {
      if (problem !== 'session_ended' || this.current !== session) return;
      // Credentials that could not be erased are dead, and the next start learns that again.
      this.endAsTold().catch(() => undefined);
    });
    const signedIn = { user, siteName, expiresAt: instantOf(expiresAt), site };
    this.dispatch({ type: 'opened', signedIn, isIdle: this.idleMs() >= IDLE_LOCK_MS });
  }

  private async end(ending: Ending): Promise<void> {
    const session = this.current;
    this.current = null;
    const erased = this.device.secrets.removeItem(CREDENTIALS);
    // Whatever fails here, the outbox keeps its items for the next sign-in.
    if (session) this.closing = session.close(ending === 'signedOut').catch(() => undefined);
    await erased.finally(() => this.dispatch({ type: 'ended', ending }));
  }
}
