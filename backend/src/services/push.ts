// An upload of a phone's outbox, which must build on the past that the phone has seen.
import { Refusal, type ChainHead, type PushAnswer } from '@csc/domain';
import type { Upload } from './batch/ports';
import { runOperations } from './operations';
import type { Services } from './services';

/** A `witness` numbered 0 has seen nothing. */
export async function push(
  services: Services,
  upload: Upload,
  witness: ChainHead,
): Promise<PushAnswer> {
  const { store } = services;
  const { siteId } = upload;
  // After a restore, what was lost has to go in before what was built on it.
  if (
    witness.number > 0 &&
    (await store.chainAt(siteId, witness.number)).witnessedHash !== witness.hash
  )
    throw new Refusal('past_changed');
  const results = await runOperations(services, upload);
  return { results, chainHead: (await store.chainAt(siteId, 0)).chainHead };
}
