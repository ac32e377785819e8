/** Staff. */

import { OpenEvent } from '../../../../src/components/shell/OpenEvent';
import { Staff } from '../../../../src/components/staff/Staff';

export default function StaffRoute() {
  return (
    <OpenEvent needs="manageStaff">
      <Staff />
    </OpenEvent>
  );
}
