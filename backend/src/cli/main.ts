import { Command } from 'commander';
import { consoleCommand } from './console';
import { demoCommand } from './demo';
import { exportCommand } from './export';
import { importCommand } from './import';
import { labelsCommand } from './labels';
import { serveCommand } from './serve';
import { verifyCommand } from './verify';

const program = new Command('clinical-sample-collection')
  .description('Sample collection and tracking for clinical trial sites.')
  .addCommand(demoCommand)
  .addCommand(serveCommand)
  .addCommand(consoleCommand)
  .addCommand(importCommand)
  .addCommand(labelsCommand)
  .addCommand(exportCommand)
  .addCommand(verifyCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(Object(error).message);
  process.exitCode = 1;
}
