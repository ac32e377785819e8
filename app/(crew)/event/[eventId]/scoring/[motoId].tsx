/** Manual Scoring: one moto. */

import { AnimatedScreen } from '../../../../../src/components/shell/AnimatedScreen';
import { OpenEvent } from '../../../../../src/components/shell/OpenEvent';

export default function ScoreSheetRoute() {
  return (
    <OpenEvent needs="submitResult">
      <AnimatedScreen name="ScoreSheet" />
    </OpenEvent>
  );
}
