import {
  APP_VERSION_HEADER,
  PASSWORD_ANSWER,
  PASSWORD_PURPOSE,
  Refusal,
  SIGN_IN_ANSWER,
} from '@csc/domain';
import type { SignInAnswer } from '@csc/domain';
import * as v from 'valibot';
import { changePassword, signIn, signOut, verifyPassword } from '../services/sessions';
import { DEVICE, DIRECT_CALL } from './call-fields';
import { bodyOf, signedInPost, type Call, type Endpoint } from './endpoint';
import { BODY_LIMITS } from './read-body';

const limit = BODY_LIMITS.credentials;
const password = v.pipe(v.string(), v.maxLength(1000));

const CREDENTIALS = v.object({
  email: v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(254),
    v.check((email) => !/[\p{Cc}\p{Cs}]/u.test(email), 'a character that no address has'),
    v.toLowerCase(),
  ),
  password,
  ...DEVICE,
  proofRequired: v.pipe(
    v.nullish(v.boolean()),
    v.description(
      `If true, this token carries only operations that have a valid \`proof\`. It needs the header \`${APP_VERSION_HEADER}\`.`,
    ),
  ),
});

export const AUTH_ENDPOINTS: Endpoint[] = [
  {
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Start a session of 12 hours',
    description: 'The fifth wrong password in a row locks the address for 15 minutes.',
    needsToken: false,
    request: CREDENTIALS,
    answer: SIGN_IN_ANSWER,
    refusals: ['wrong_credentials', 'locked', 'too_many_failures', 'app_outdated'],
    async handle(call: Call): Promise<SignInAnswer> {
      const credentials = await bodyOf(call, CREDENTIALS, limit);
      // The 0.1.0 app would go on to save work and signatures that can no longer be accepted.
      if (credentials.proofRequired && !call.header(APP_VERSION_HEADER))
        throw new Refusal('app_outdated');
      return signIn(call.services, credentials, call.address);
    },
  },
  signedInPost(
    {
      path: '/auth/verify-password',
      summary: 'Check a re-entered password',
      description:
        'Five wrong ones in this session lock it, and sign-in, for 15 minutes. The receipt goes ' +
        'into one signature, within ten minutes, to show that the server checked its password.',
      limit,
      request: v.object({
        password,
        purpose: v.nullish(PASSWORD_PURPOSE),
        ...DEVICE,
      }),
      answer: PASSWORD_ANSWER,
      refusals: ['wrong_password', 'locked'],
    },
    ({ services }, caller, body) => verifyPassword(services, caller, body),
  ),
  signedInPost(
    {
      path: '/auth/change-password',
      summary: "Change the caller's password",
      description: "This session goes on, and the user's others end.",
      beforePasswordChange: true,
      forMonitorsToo: true,
      limit,
      request: v.object({ password, newPassword: password, ...DEVICE }),
      refusals: [
        'wrong_password',
        'locked',
        'password_short',
        'password_long',
        'password_common',
        'password_unchanged',
      ],
    },
    ({ services }, caller, body) => changePassword(services, caller, body),
  ),
  signedInPost(
    {
      path: '/auth/sign-out',
      beforePasswordChange: true,
      forMonitorsToo: true,
      summary: 'End the session',
      limit,
      request: v.fallback(v.object(DIRECT_CALL), {}),
      refusals: [],
    },
    ({ services }, caller, body) => signOut(services, caller, body),
  ),
];
