export const session = {
  wordmark: 'Sample Collection',
  tagline: 'Every trial tube on the right subject, with or without signal.',
  email: 'E-mail',
  emailRequired: 'Enter your e-mail address.',
  password: 'Password',
  passwordRequired: 'Enter your password.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  signIn: 'Sign in',
  lockedOut: 'Too many wrong passwords. Sign-in is locked for {{left}}.',
  minutes_one: '{{count}} minute',
  minutes_other: '{{count}} minutes',
  ending: {
    expired: 'Your 12-hour session is over. Sign in again; unsent work is kept.',
    endedByServer: 'Your session has ended. Sign in again; unsent work is kept.',
  },
  noServer: 'This build has no HTTPS server address. Ask your administrator for one that has.',
  version: 'Version {{version}}',
  locked: 'App Locked',
  lockedWhy: '{{name}}, enter your password to go on. This works without signal.',
  unlock: 'Unlock',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutUnsent_one:
    '{{count}} item has not reached the server. It stays on this phone under your name, and goes up when anyone from this site signs in.',
  signOutUnsent_other:
    '{{count}} items have not reached the server. They stay on this phone under your name, and go up when anyone from this site signs in.',
  signOutUnsaved:
    'Not saved yet: {{codes}}, from subject {{number}}. It stays on this phone, for the next user to finish.',
  signOutOffline: 'You are offline. Nobody can sign in on this phone until it has a connection.',
  signOutAnyway: 'Sign out anyway',
  unavailable: 'Data Unavailable',
  unavailableWhy:
    'The data on this device could not be opened. If the app is open in another tab or window, close that one. Otherwise free some storage. Nothing was deleted.',
} as const;
