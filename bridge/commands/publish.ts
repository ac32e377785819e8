/** `bridge publish`: publishes a folder once. The phones' changes are left for `run` to log. */

import { desktopApi } from '../desktopApi';
import { FolderInUse } from '../folder/claim';
import { saveSettings } from '../folder/eventFile';
import { openLedger } from '../folder/ledgerFile';
import { problemLine } from '../sheets/problems';
import { print, printAside, printJson } from '../terminal/print';
import { hasTerminal, putQuestion } from '../terminal/prompts';
import { codeLines, questionLines } from '../terminal/wording';
import { issueCodes } from '../tower/codes';
import type { Question } from '../tower/desk';
import { openTower, type Tower, type TowerOptions } from '../tower/openTower';
import { eventOptions, type EventFlags } from './eventOptions';

async function answer(question: Question, { yes, json }: EventFlags): Promise<void> {
  const agreed = question.choices.find(({ word }) => word === 'yes');
  if (yes && agreed) agreed.choose();
  else if (hasTerminal() && !json) await putQuestion(question);
  else if (agreed)
    printAside([...questionLines(question), 'They stay until you publish with --yes.']);
}

async function publishFrom(tower: Tower, flags: EventFlags) {
  try {
    await tower.turn({ logChanges: false });
    const { questions } = tower.status();
    for (const question of questions) await answer(question, flags);
    if (questions.length > 0) await tower.turn({ logChanges: false });

    const { problems, unwritten, trouble, published } = tower.status();
    printAside([...problems.map(problemLine), ...unwritten]);
    if (trouble) throw trouble;
    if (!published) throw new Error('Nothing was published, since no entry could be read.');
    if (problems.some((problem) => problem.refused)) process.exitCode = 1;
    return await tower.issueCodes();
  } finally {
    tower.close();
  }
}

/** The bridge that has the folder takes up the answers, and keeps the lists published. */
function publishBeside({ link, folder, answers = {}, tell }: TowerOptions) {
  tell('A bridge is already running on this folder, and publishes each save.');
  const settings = saveSettings(folder, answers);
  const { ledger } = openLedger(folder);
  if (ledger.entries.length === 0) throw new Error('It has read no entry yet.');
  return issueCodes(desktopApi(link, ledger.eventId), settings);
}

export async function publishCommand(folder: string, flags: EventFlags): Promise<void> {
  const tell = (line: string) => (flags.json ? printAside : print)([line]);
  const options = { ...(await eventOptions(folder, flags)), tell };
  const codes = await openTower(options).then(
    (tower) => publishFrom(tower, flags),
    (error) => (error instanceof FolderInUse ? publishBeside(options) : Promise.reject(error)),
  );
  const { eventId, joinCode, promoterCode } = codes;
  if (flags.json) printJson({ eventId, joinCode, promoterCode });
  else print(codeLines(codes));
}
