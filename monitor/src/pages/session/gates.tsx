import type { User } from '@csc/domain';
import type { ReactElement } from 'react';
import { changePassword, signIn, signOut } from '../../data/session';
import { Gate, type GateField } from './Gate';

const EMAIL: GateField = {
  name: 'email',
  label: 'E-mail',
  autoComplete: 'username',
  rules: { required: 'Enter your e-mail address.' },
};
const PASSWORD: GateField = {
  name: 'password',
  label: 'Password',
  autoComplete: 'current-password',
  rules: { required: 'Enter your password.' },
};

const SIGN_OUT = (
  <button className="button" onClick={signOut}>
    Sign out
  </button>
);

export function SignIn(): ReactElement {
  return (
    <Gate
      title="Study Monitor"
      lead="See where each tube is, and where the time goes."
      fields={[EMAIL, PASSWORD]}
      action="Sign in"
      onSubmit={({ email = '', password = '' }) => signIn(email, password)}
    >
      <small>
        Forgotten your password? Ask the study’s administrator. Site staff and technicians{' '}
        <a href="/">open the app</a>.
      </small>
    </Gate>
  );
}

export function Locked({ user }: { user: User }): ReactElement {
  return (
    <Gate
      title="Page Locked"
      lead={`The session of ${user.displayName} was idle, or has ended. Enter the password to go on.`}
      fields={[PASSWORD]}
      action="Unlock"
      onSubmit={({ password = '' }) => signIn(user.email, password)}
    >
      {SIGN_OUT}
    </Gate>
  );
}

export function FirstPassword(): ReactElement {
  const fields: GateField[] = [
    { ...PASSWORD, label: 'Present password' },
    {
      name: 'chosen',
      label: 'New password',
      autoComplete: 'new-password',
      rules: { required: 'Choose a password.' },
    },
    {
      name: 'again',
      label: 'New password again',
      autoComplete: 'new-password',
      rules: { validate: (again, { chosen }) => again === chosen || 'The two passwords differ.' },
    },
  ];
  return (
    <Gate
      title="Choose a Password"
      lead="Someone else set your password. Choose your own, of at least 12 characters."
      fields={fields}
      action="Change password"
      onSubmit={({ password = '', chosen = '' }) => changePassword(password, chosen)}
    >
      {SIGN_OUT}
    </Gate>
  );
}
