/** Check-in progress by class. */

import { Progress } from '../../../../src/components/oversight/Progress';
import { OpenEvent } from '../../../../src/components/shell/OpenEvent';

export default function ProgressRoute() {
  return (
    <OpenEvent needs="oversee">
      <Progress />
    </OpenEvent>
  );
}
