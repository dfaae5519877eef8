import { createStore, type StoreApi } from 'zustand/vanilla';

/** `install` is set while a newer version waits. On a phone, the app store does that. */
export const updates: StoreApi<{ install: (() => void) | null }> = createStore(() => ({
  install: null,
}));

/** A phone never clears an app's data by itself. */
export function keepStorage(): void {}
