// Changes a password that someone else set, also when the answer to an earlier try was lost.
import { Refusal } from '@csc/domain';
import { isUndecided, type Api } from '../api';

export function passwordChanger(
  api: Api,
  deviceId: string,
  given: string,
): (newPassword: string) => Promise<void> {
  let password = given;
  let unanswered: string | null = null;

  /** While the given one stands, this is refused unchecked, and counts as no wrong password. */
  const isInForce = (tried: string): Promise<boolean> =>
    api.post('/auth/verify-password', { password: tried, purpose: 'unlock', deviceId }).then(
      () => true,
      (error) => {
        if (error instanceof Refusal && error.code === 'password_change_required') return false;
        throw error;
      },
    );

  return async (newPassword) => {
    if (unanswered !== null && (await isInForce(unanswered))) password = unanswered;
    unanswered = null;
    if (password !== given && password === newPassword) return;
    try {
      await api.post('/auth/change-password', { password, newPassword, deviceId });
      password = newPassword;
    } catch (error) {
      if (isUndecided(error) && password === given) unanswered = newPassword;
      throw error;
    }
  };
}
