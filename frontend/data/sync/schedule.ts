// When sync runs by itself: at the start, soon after a save, on a timer, and with backoff.
import type { Sync } from './sync';

/** Long enough for the screen to answer first, and for a run of scans to go up together. */
const AFTER_SAVE_MS = 200;
const EVERY_MS = 30_000;
const WHILE_HELD_MS = 5000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

/** Returns the way to stop. */
export function keepSynced(sync: Sync): () => void {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const runIn = (delayMs: number): void => {
    clearTimeout(timer);
    timer = setTimeout(() => void sync.run(), delayMs);
  };

  const unsubscribe = sync.status.subscribe((status, before) => {
    if (before.running && !status.running) {
      failures = status.problem ? failures + 1 : 0;
      if (failures > 0) runIn(Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS));
      else
        runIn(
          status.pending > status.held ? AFTER_SAVE_MS : status.held > 0 ? WHILE_HELD_MS : EVERY_MS,
        );
    } else if (!status.running && status.revision !== before.revision) {
      runIn(AFTER_SAVE_MS);
    }
  });
  runIn(0);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
