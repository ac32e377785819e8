/** `bridge run`: stays connected for the day. */

import { setTimeout as pause } from 'node:timers/promises';
import { lightFormat } from 'date-fns/lightFormat';
import { SECOND } from '../../domain/limits';
import { isRefusal } from '../../domain/refusal';
import { feedAddress } from '../feed/followFeed';
import { bulletins } from '../terminal/bulletins';
import { liveScreen } from '../terminal/liveScreen';
import { plainScreen } from '../terminal/plainScreen';
import { hasTerminal } from '../terminal/prompts';
import { codeLines } from '../terminal/wording';
import { keepRunning } from '../tower/keepRunning';
import { eventOptions, type EventFlags } from './eventOptions';

/** Whatever is still unsent after this is stored, and goes on the next start. */
const LAST_TURN = 3 * SECOND;

export async function runCommand(
  folder: string,
  flags: EventFlags & { rmonitor?: string },
): Promise<void> {
  const rmonitor = flags.rmonitor === undefined ? undefined : feedAddress(flags.rmonitor);
  const options = await eventOptions(folder, flags);
  const screen = hasTerminal() ? liveScreen() : plainScreen();
  const tell = (line: string) => screen.write(`${lightFormat(new Date(), 'HH:mm:ss')}  ${line}`);
  const tower = await keepRunning({ ...options, rmonitor, tell });

  const { trouble } = tower.status();
  if (isRefusal(trouble, 'signed_out')) {
    await tower.stop();
    throw trouble;
  }

  async function tellCodes(): Promise<void> {
    if (!tower.status().published)
      throw new Error('There are no codes until the event is published.');
    codeLines(await tower.issueCodes()).forEach(tell);
  }
  async function quit(): Promise<void> {
    await Promise.race([tower.stop(), pause(LAST_TURN)]);
    process.exit();
  }

  const newsIn = bulletins({ hasLiveStatus: hasTerminal() });
  let codesTold = false;
  function report(): void {
    const status = tower.status();
    newsIn(status).forEach(tell);
    if (codesTold || !status.published) return;
    codesTold = true;
    tellCodes().catch(() => (codesTold = false));
  }
  report();
  tower.afterEachTurn(report);
  screen.attend({ ...tower, tell, tellCodes, quit });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, quit);
}
