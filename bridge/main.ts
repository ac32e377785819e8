/** The bridge's command line. */

import { program } from 'commander';
import { withEventFlags, withListFlags } from './commands/eventOptions';
import { publishCommand } from './commands/publish';
import { readCommand } from './commands/read';
import { runCommand } from './commands/run';
import { printAside } from './terminal/print';
import { troubleLine } from './terminal/wording';

program.name('bridge').description("Connects a track's scoring computer to Gatehand.");

withEventFlags(program.command('run'))
  .description('Stay connected for the day.')
  .option('--rmonitor <host:port>', "the scoring program's RMonitor feed")
  .option('--yes', 'let an event that has been raced move to a later date')
  .action(runCommand);

withEventFlags(program.command('publish'))
  .description('Publish the event in a folder, once.')
  .option('--yes', 'agree to withdrawals, removed gate picks and a later date')
  .option('--json', 'print the result as JSON')
  .action(publishCommand);

withListFlags(program.command('read'))
  .description('Show how an entry list is understood.')
  .argument('<file>')
  .option('--json', 'print the entries and problems as JSON')
  .action(readCommand);

await program.parseAsync().catch((error: Error) => {
  printAside([troubleLine(error)]);
  process.exitCode = 1;
});
