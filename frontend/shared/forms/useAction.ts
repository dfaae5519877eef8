import { useCallback, useRef, useState } from 'react';

export interface Action<Args extends unknown[]> {
  /** Ignored while it is already running, so a double tap acts once. */
  readonly run: (...args: Args) => void;
  readonly busy: boolean;
  /** What the last run threw, or null. */
  readonly error: unknown;
  readonly reset: () => void;
}

export function useAction<Args extends unknown[] = []>(
  work: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const isRunning = useRef(false);
  const [state, setState] = useState<{ busy: boolean; error: unknown }>({
    busy: false,
    error: null,
  });
  const finish = (error: unknown): void => {
    isRunning.current = false;
    setState({ busy: false, error });
  };
  return {
    ...state,
    reset: useCallback(
      () => setState((last) => (last.error ? { ...last, error: null } : last)),
      [],
    ),
    run(...args) {
      if (isRunning.current) return;
      isRunning.current = true;
      setState({ busy: true, error: null });
      work(...args).then(() => finish(null), finish);
    },
  };
}
