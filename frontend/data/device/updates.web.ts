// The service worker, which lets the web build start with no signal.
import { HOUR_MS } from '@csc/domain';
import { Workbox } from 'workbox-window';
import { createStore, type StoreApi } from 'zustand/vanilla';

export const updates: StoreApi<{ install: (() => void) | null }> = createStore(() => ({
  install: null,
}));

// Browsers offer service workers only over HTTPS and on this computer.
if (!__DEV__ && 'serviceWorker' in navigator) {
  const worker = new Workbox('/service-worker.js');
  worker.addEventListener('waiting', () => {
    const install = (): void => {
      worker.addEventListener('controlling', () => location.reload());
      worker.messageSkipWaiting();
    };
    updates.setState({ install });
  });
  // With no signal these fail, and the version at hand goes on.
  worker.register().catch(() => undefined);
  setInterval(() => worker.update().catch(() => undefined), HOUR_MS);
}

/** Unasked, a browser may clear a site's data, and unsent work with it. */
export function keepStorage(): void {
  void navigator.storage?.persist();
}
