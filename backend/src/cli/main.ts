import { Command } from 'commander';
import { demoCommand } from './demo';

const program = new Command('clinical-sample-collection')
  .description('Sample collection and tracking for clinical trial sites.')
  .addCommand(demoCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(Object(error).message);
  process.exitCode = 1;
}
