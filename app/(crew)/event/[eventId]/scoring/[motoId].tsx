/** Manual Scoring: one moto. */

import { ScoreSheet } from '../../../../../src/components/scoring/ScoreSheet';
import { OpenEvent } from '../../../../../src/components/shell/OpenEvent';

export default function ScoreSheetRoute() {
  return (
    <OpenEvent needs="submitResult">
      <ScoreSheet />
    </OpenEvent>
  );
}
