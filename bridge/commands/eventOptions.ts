/** What `publish` and `run` both start from: the server, the folder and the operator's answers. */

import { existsSync, statSync } from 'node:fs';
import type { Command } from 'commander';
import { checked } from '../../domain/checked';
import { serverAddress } from '../../domain/fields';
import { LIMITS } from '../../domain/limits';
import type { DesktopLink } from '../desktopApi';
import { eventSettings, storedSettings, type EventSettings } from '../folder/eventFile';
import { FILES } from '../folder/layout';
import { askFirstRun } from '../terminal/firstRun';
import { hasTerminal } from '../terminal/prompts';
import type { TowerOptions } from '../tower/openTower';

export interface EventFlags {
  column?: string[];
  setup?: boolean;
  yes?: boolean;
  json?: boolean;
}

export function withListFlags(command: Command): Command {
  return command
    .option(
      '--column <header=use>',
      'what a column holds, such as Additional1=hometown; may be repeated',
      (pair: string, earlier: string[] = []) => [...earlier, pair],
    )
    .option('--dates <order>', 'day-first or month-first, for lists whose dates could be either');
}

export function withEventFlags(command: Command): Command {
  return withListFlags(
    command
      .argument('<folder>', `the event's folder, with its lists in ${FILES.entries}/`)
      .option('--name <name>', "the event's name (default: the folder's)")
      .option('--date <date>', 'its date, as YYYY-MM-DD (default: today)')
      .option('--track <track>', 'where it is held')
      .option(
        '--gate-size <riders>',
        `how many the starting gate holds (default: ${LIMITS.gateCapacity})`,
      ),
  ).option('--setup', "ask the first run's questions again");
}

export function answersIn({ column, ...flags }: EventFlags): Partial<EventSettings> {
  const columns =
    column && Object.fromEntries(column.map((pair) => pair.split(/\s*=\s*(?=[^=]*$)/)));
  return checked(eventSettings.partial(), { ...flags, ...(columns && { columns }) });
}

function readLink(): DesktopLink {
  if (existsSync('.env')) process.loadEnvFile();
  const address = process.env.GATEHAND_URL;
  const key = process.env.GATEHAND_DESKTOP_KEY?.trim();
  if (!address || !key) {
    throw new Error(
      'Set GATEHAND_URL and GATEHAND_DESKTOP_KEY, in the environment or in a .env file in this folder.',
    );
  }
  const server = serverAddress.safeParse(address);
  if (server.error) throw new Error(`GATEHAND_URL: ${server.error.issues[0]?.message}`);
  return { server: server.data, key };
}

export async function eventOptions(
  folder: string,
  flags: EventFlags,
): Promise<Omit<TowerOptions, 'tell'>> {
  if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(
      `There is no folder ${folder}. Make one for the event, with its lists in ${FILES.entries}/ inside it.`,
    );
  }
  const link = readLink();
  const given = answersIn(flags);
  const asks = hasTerminal() && !flags.json && (flags.setup || !storedSettings(folder));
  return {
    link,
    folder,
    answers: asks ? await askFirstRun(folder, given) : given,
    mayPostpone: flags.yes,
  };
}
