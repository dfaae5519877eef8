export const account = {
  email: 'E-mail',
  password: 'Password',
  signing: 'You sign as {{name}}. Meaning: {{meaning}}.',
  meaning: {
    invalidate: 'invalidation',
    hold: 'not to be tested',
    lift_hold: 'the hold is lifted',
    dispose: 'disposal',
  },
  passwordToSign: 'Enter your password.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  lockedOut: 'Too many wrong passwords. Sign-in is locked for {{left}}.',
  minutes_one: '{{count}} minute',
  minutes_other: '{{count}} minutes',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutUnsent_one:
    '{{count}} item has not reached the server. It stays on this phone under your name, and goes up when anyone signs in.',
  signOutUnsent_other:
    '{{count}} items have not reached the server. They stay on this phone under your name, and go up when anyone signs in.',
  signOutUnsaved:
    'Not saved yet: {{codes}}, from subject {{number}}. It stays on this phone, for the next user to finish.',
  signOutOffline: 'You are offline. Nobody can sign in on this phone until it has a connection.',
  signOutAnyway: 'Sign out anyway',
} as const;
