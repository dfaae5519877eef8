import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { Client, signIn, startServer } from '../support';
import { emptyLocation, temporaryDirectory } from '../support/backend';

const SUBJECTS_A_BATCH = 100;
const directory = temporaryDirectory();

/** Each subject makes three tubes and six entries, in operations that write several rows. */
function batchOf(tech: Client) {
  return Array.from({ length: SUBJECTS_A_BATCH }).flatMap(() => {
    const subject = tech.registration();
    const tube = tech.collection(subject.payload.subjectId);
    return [subject, tube, tech.preparation(tube.payload.sampleId, [1, 1])];
  });
}

test('a server killed mid-batch again and again loses nothing acknowledged and keeps no half', async () => {
  const location = await emptyLocation(directory);
  let server = await startServer(location);
  onTestFinished(() => server.stop('SIGKILL'));
  let tech = await signIn(server, 'tech');
  let batches = 0;

  for (const shareOfBatch of [0.3, 0.5, 0.7, 0.9]) {
    const started = performance.now();
    await tech.push(...batchOf(tech));
    batches++;
    const killed = setTimeout((performance.now() - started) * shareOfBatch).then(() =>
      server.stop('SIGKILL'),
    );
    let unanswered = batchOf(tech);
    while (await tech.push(...unanswered).catch(() => null)) {
      batches++;
      unanswered = batchOf(tech);
    }
    await killed;
    server = await startServer(location);
    tech = new Client(server, tech.session);

    const { subjects, samples, auditEntries } = await tech.pull();
    expect([batches * SUBJECTS_A_BATCH, (batches + 1) * SUBJECTS_A_BATCH]).toContain(
      subjects.length,
    );
    // A tube that changed may come on two pages.
    expect(new Set(samples.map(({ id }) => id)).size).toBe(subjects.length * 3);
    expect(auditEntries).toHaveLength(subjects.length * 6 + 1);
    expect(new Set(await tech.verdicts(...unanswered))).toEqual(new Set(['ok']));
    expect((await tech.pull()).subjects).toHaveLength(++batches * SUBJECTS_A_BATCH);
  }
}, 300_000);
