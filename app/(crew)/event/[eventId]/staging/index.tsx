/** Staging: the race order. */

import { OpenEvent } from '../../../../../src/components/shell/OpenEvent';
import { Staging } from '../../../../../src/components/staging/Staging';

export default function StagingRoute() {
  return (
    <OpenEvent needs="markPresence">
      <Staging />
    </OpenEvent>
  );
}
