/** The change log. */

import { Activity } from '../../../../src/components/oversight/Activity';
import { OpenEvent } from '../../../../src/components/shell/OpenEvent';

export default function ActivityRoute() {
  return (
    <OpenEvent needs="oversee">
      <Activity />
    </OpenEvent>
  );
}
