/** The questions that the lists can raise. */

import { dateInWords } from '../../domain/dates';
import { counted } from '../../domain/wording';
import { byId } from '../ledger/ledger';
import { answerWithdrawal, entriesThatAre } from '../ledger/withdrawals';
import { DATE_ORDERS, dateUnder, readingsOf, type DateOrder } from '../lists/expiryDates';
import { programAt, type Desk, type Question } from './desk';

export function dateQuestion(written: string, answer: (order: DateOrder) => void): Question {
  return {
    text: `Which date is the membership expiry ${written}?`,
    details: [],
    choices: DATE_ORDERS.map((order) => ({
      word: order,
      label: dateInWords(dateUnder(order, readingsOf(written)) ?? written),
      choose: () => answer(order),
    })),
  };
}

export function withdrawalQuestion(desk: Desk): Question | undefined {
  const asked = entriesThatAre('queried', desk.book.ledger);
  if (asked.length === 0) return undefined;
  const { entryName } = programAt(desk);
  const onServer = byId(desk.roster?.entries ?? []);
  const checkedIn = asked.filter(({ id }) => onServer.get(id)?.checkedIn);
  const notCheckedIn = asked.filter(({ id }) => !onServer.get(id)?.checkedIn);
  const answer = (yes: boolean) => () => {
    desk.book.amend((ledger) => answerWithdrawal(ledger, asked, yes));
    desk.tell(`${yes ? 'Withdrew' : 'Kept'} ${counted(asked.length, 'entry', 'entries')}.`);
  };
  return {
    text: `Withdraw ${counted(asked.length, 'entry', 'entries')} that the lists no longer have?`,
    // Checked-in entries come first, because a long list is truncated for display.
    details: [
      ...checkedIn.map(({ id }) => `${entryName(id)} (checked in)`),
      ...notCheckedIn.map(({ id }) => entryName(id)),
    ],
    choices: [
      { word: 'no', label: 'No, keep them in the event', choose: answer(false) },
      { word: 'yes', label: 'Yes, withdraw them', choose: answer(true) },
    ],
  };
}
