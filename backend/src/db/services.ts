// The services of a real server, on its database.
import { hashPassword, passwordMatches } from '../services/bcrypt';
import { FailureLimit } from '../services/failure-limit';
import { Seals } from '../services/seals';
import type { Services } from '../services/services';
import { sqlStore } from './sql-store';
import type { Database } from './tables';

export async function servicesOn(db: Database, now: () => number): Promise<Services> {
  const { secret } = await db.selectFrom('installation').select('secret').executeTakeFirstOrThrow();
  return {
    store: sqlStore(db),
    now,
    passwordMatches,
    hashPassword,
    seals: new Seals(secret),
    failureLimit: new FailureLimit(),
  };
}
