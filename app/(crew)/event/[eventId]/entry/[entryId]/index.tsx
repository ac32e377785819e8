/** Racer Detail, which every role can open. */

import { OpenEntry } from '../../../../../../src/components/racer/OpenEntry';
import { RacerDetail } from '../../../../../../src/components/racer/RacerDetail';
import { OpenEvent } from '../../../../../../src/components/shell/OpenEvent';

export default function RacerDetailRoute() {
  return (
    <OpenEvent>
      <OpenEntry screen={RacerDetail} />
    </OpenEvent>
  );
}
