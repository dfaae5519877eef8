import { pipeline } from 'node:stream/promises';
import { Command } from 'commander';
import { locate, withConsole } from '../console/connect';
import { writeWholeFile } from '../console/whole-file';
import { digestText, readDigest, type Heads } from '../verify/digest';
import { describe, verify } from '../verify/verify';
import { withDatabaseOption } from './database-option';
import { withProgress } from './progress';

async function runVerify(options: {
  output?: string;
  against?: string;
  dataDir: string;
}): Promise<void> {
  const { output, against, dataDir } = options;
  const earlier = against === undefined ? {} : await readDigest(against);
  const checked = { entries: 0, records: 0 };
  const run = (): Promise<Heads> =>
    withProgress(
      () => `Checked ${describe(checked)} so far`,
      () => withConsole(locate(dataDir), (db) => verify(db, earlier, checked)),
    );
  if (output === undefined) await run();
  else
    await writeWholeFile(output, async (file) =>
      pipeline([digestText(await run(), new Date())], file),
    );

  console.log(`The trail is whole, and every record equals it: ${describe(checked)}.`);
  if (against !== undefined) console.log(`All that ${against} covers is unchanged.`);
  if (output !== undefined)
    console.log(`Wrote the digest to ${output}. File it away from this server.`);
}

export const verifyCommand = withDatabaseOption(
  new Command('verify')
    .description('check the audit trail and the records, and name the first thing that differs')
    .option('-o, --output <file>', 'write a digest of the trail, to file away from the server')
    .option('--against <file>', 'also check that what an earlier digest covers is unchanged'),
).action(runVerify);
