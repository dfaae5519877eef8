export const session = {
  wordmark: 'Sample Collection',
  tagline: 'Every trial tube on the right subject, with or without signal.',
  email: 'E-mail',
  emailRequired: 'Enter your e-mail address.',
  passwordRequired: 'Enter your password.',
  signIn: 'Sign in',
  ending: {
    expired: 'Your 12-hour session is over. Sign in again; unsent work is kept.',
    endedByServer: 'Your session has ended. Sign in again; unsent work is kept.',
  },
  noServer: 'This build has no HTTPS server address. Ask your administrator for one that has.',
  version: 'Version {{version}}',
  locked: 'App Locked',
  lockedWhy: '{{name}}, enter your password to go on. This works without signal.',
  unlock: 'Unlock',
  unavailable: 'Data Unavailable',
  unavailableWhy:
    'The data on this device could not be opened. If the app is open in another tab or window, close that one. Otherwise free some storage. Nothing was deleted.',
} as const;
