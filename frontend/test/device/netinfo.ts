const listeners = new Set();
let online = true;

const state = () => ({
  type: online ? 'wifi' : 'none',
  isConnected: online,
  isInternetReachable: online,
});

export const configure = () => {};
export const fetch = async () => state();
export const refresh = fetch;

export function addEventListener(listener) {
  listeners.add(listener);
  // As on a phone, a new listener hears the current state.
  listener(state());
  return () => listeners.delete(listener);
}

export default { addEventListener, configure, fetch, refresh };

export const network = {
  isOnline: () => online,
  setOnline(value) {
    online = value;
    listeners.forEach((listener) => listener(state()));
  },
  forgetListeners: () => listeners.clear(),
};
