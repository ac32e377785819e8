/** Manual Scoring: the list of motos. */

import { ManualScoring } from '../../../../../src/components/scoring/ManualScoring';
import { OpenEvent } from '../../../../../src/components/shell/OpenEvent';

export default function ManualScoringRoute() {
  return (
    <OpenEvent needs="submitResult">
      <ManualScoring />
    </OpenEvent>
  );
}
