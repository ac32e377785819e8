/** The icon, word and colour of each state of a result. */

import type { ResultStanding } from '../../../domain/scoring/standing';
import type { Status } from '../ui';

export const RESULT_STATE: Record<ResultStanding['state'], Status> = {
  unscored: { icon: 'ellipse-outline', word: 'Not scored', tone: 'faint' },
  draft: { icon: 'create-outline', word: 'Draft', tone: 'amber' },
  waiting: { icon: 'time-outline', word: 'Waiting to send', tone: 'amber' },
  submitted: { icon: 'paper-plane-outline', word: 'Submitted', tone: 'indigo' },
  accepted: { icon: 'checkmark-circle', word: 'Accepted', tone: 'green' },
  superseded: { icon: 'swap-vertical-outline', word: 'Superseded', tone: 'faint' },
  rejected: { icon: 'close-circle', word: 'Rejected', tone: 'red' },
  refused: { icon: 'close-circle', word: 'Refused', tone: 'red' },
};
