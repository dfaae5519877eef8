import { attempt, IDLE_LOCK_MS, parseCode, Refusal } from '@csc/domain';
import type { RefusalCode, ScanJudge } from '@csc/domain';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useSession, useSite } from '@/data/hooks';
import { Queue } from '@/data/queue';
import { vibrateAccepted, vibrateRefused } from './feedback';
import { LEAVES_AFTER_MS, Sightings } from './sightings';

/** How long codes count as seen at once. Android reports one code a frame, so it needs several. */
const TOGETHER_MS = Platform.OS === 'android' ? 200 : 10;

/** A neighbour refused for one of these is plainly not the label that the user means. */
const BYSTANDERS: readonly RefusalCode[] = [
  'code_malformed',
  'code_unknown_prefix',
  'code_is_subject',
  'code_is_tube',
  'code_is_shipment',
  'code_taken',
  'code_repeated',
];

export interface Scan {
  /** In its clean form, if it has one. */
  readonly code: string;
  readonly typed: boolean;
}

export interface ScannerRules<T> {
  judge: ScanJudge<T>;
  /** May throw, and the code is then shown as refused. */
  onAccept: (value: T, scan: Scan) => void | Promise<void>;
  /** Return true to take over, as with an offer. No code seen beside this one is then accepted. */
  onRefuse?: (refusal: Refusal, scan: Scan) => boolean | Promise<boolean>;
  /** Codes from the step before, which raise nothing while they merely stay in view. */
  carried?: readonly string[];
  /** Offers a carried code that is still in view with these words, where it may well be meant. */
  carriedQuestion?: string;
}

export type Outcome =
  | { readonly kind: 'accepted'; readonly scan: Scan }
  | { readonly kind: 'refused'; readonly scan: Scan; readonly error: unknown }
  | { readonly kind: 'several'; readonly codes: readonly string[] };

export interface ScannerControls {
  readonly outcome: Outcome | null;
  /** A carried code that the camera has seen and passed over. */
  readonly lingering: string | null;
  readonly cameraStarted: () => void;
  readonly see: (raw: string) => void;
  /** Judges one code that the user typed or chose. */
  readonly submit: (raw: string, typed: boolean) => Promise<Outcome | null>;
  readonly scanAgain: () => void;
}

export function useScanner<T>(rules: ScannerRules<T>): ScannerControls {
  const session = useSession();
  const { clock } = session;
  const site = useSite();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [sightings] = useState(() => new Sightings(rules.carried ?? []));
  const [lingering, setLingering] = useState<{ code: string } | null>(null);
  const [queue] = useState(() => new Queue());
  const gathered = useRef<string[]>([]);
  const latest = useRef<ScannerRules<T> | null>(rules);
  useLayoutEffect(() => {
    latest.current = rules;
  });
  useEffect(() => () => void (latest.current = null), []);

  // An offer to use a code must not outlast its sight.
  useEffect(() => {
    if (!lingering) return;
    const timer = setTimeout(() => setLingering(null), LEAVES_AFTER_MS);
    return () => clearTimeout(timer);
  }, [lingering]);

  const cameraStarted = useCallback(() => {
    sightings.cameraStarted(clock.now());
    setOutcome((last) => (last?.kind === 'accepted' ? last : null));
  }, [sightings, clock]);

  async function decideAmong(scans: Scan[]): Promise<Outcome | null> {
    const judge = latest.current?.judge;
    if (!judge) return null;
    const judged = await Promise.all(
      scans.map(async (scan) => ({ scan, value: await site.scan(scan.code, judge) })),
    );
    const good: { scan: Scan; value: T }[] = [];
    const bad: { scan: Scan; error: Refusal }[] = [];
    for (const { scan, value } of judged) {
      if (!(value instanceof Refusal)) good.push({ scan, value });
      else if (await latest.current?.onRefuse?.(value, scan)) return null;
      else bad.push({ scan, error: value });
    }
    const [first] = good;
    if (!first) return bad[0] ? { kind: 'refused', ...bad[0] } : null;
    const rivals = [...good, ...bad.filter(({ error }) => !BYSTANDERS.includes(error.code))];
    if (rivals.length > 1) return { kind: 'several', codes: rivals.map(({ scan }) => scan.code) };
    if (!latest.current) return null;
    await latest.current.onAccept(first.value, first.scan);
    return { kind: 'accepted', scan: first.scan };
  }

  function handle(raws: string[], typed: boolean): Promise<Outcome | null> {
    const scans = raws.map((raw) => {
      const code = attempt(() => parseCode(raw));
      return { code: code instanceof Refusal ? raw : code, typed };
    });
    return queue.run(async () => {
      // Locks the app if that is overdue.
      if (session.idleMs() >= IDLE_LOCK_MS) session.touch();
      if (!latest.current || session.state.getState().phase !== 'active') return null;
      const next = await decideAmong(scans).catch((error): Outcome => ({
        kind: 'refused',
        scan: scans[0] as Scan,
        error,
      }));
      if (next?.kind === 'accepted') {
        // This is work, even with no hand on the screen. A stray label in view is not.
        session.touch();
        vibrateAccepted();
      } else vibrateRefused();
      setLingering(null);
      setOutcome(next);
      return next;
    });
  }

  return {
    outcome,
    lingering: lingering?.code ?? null,
    cameraStarted,
    submit: (raw, typed) => handle([raw], typed),
    see(raw) {
      if (outcome?.kind === 'several') return;
      if (!sightings.isNew(raw, clock.now())) {
        if (rules.carriedQuestion && sightings.isCarried(raw)) setLingering({ code: raw });
        return;
      }
      if (gathered.current.push(raw) > 1) return;
      setTimeout(() => void handle(gathered.current.splice(0), false), TOGETHER_MS);
    },
    scanAgain() {
      if (outcome?.kind === 'several') sightings.forget(outcome.codes);
      setOutcome(null);
    },
  };
}
