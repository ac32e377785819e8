/** The bridge's command line. */

import { program } from 'commander';
import { publishFolder } from './publishFolder';

program.name('bridge').description("Connects a track's scoring computer to Gatehand.");

program
  .command('publish')
  .description('Publish the event in a folder, once.')
  .argument('<folder>')
  .option('--name <name>', "the event's name")
  .option('--date <date>', 'its date, as YYYY-MM-DD')
  .option('--track <track>', 'where it is held')
  .option('--json', 'print the result as JSON')
  .action(async (folder: string, { json, ...details }) => {
    const server = process.env.GATEHAND_URL;
    const key = process.env.GATEHAND_DESKTOP_KEY;
    if (!server || !key) throw new Error('Set GATEHAND_URL and GATEHAND_DESKTOP_KEY.');
    const { codes } = await publishFolder({ server, key }, folder, details);
    console.log(
      json
        ? JSON.stringify(codes)
        : `Join code: ${codes.joinCode}\nPromoter's code: ${codes.promoterCode}`,
    );
  });

await program.parseAsync().catch((error: Error) => program.error(error.message));
