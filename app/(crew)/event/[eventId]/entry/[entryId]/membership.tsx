/** Verify Membership. */

import { OpenEntry } from '../../../../../../src/components/racer/OpenEntry';
import { OpenEvent } from '../../../../../../src/components/shell/OpenEvent';
import { MembershipVerify } from '../../../../../../src/components/verify/MembershipVerify';

export default function MembershipVerifyRoute() {
  return (
    <OpenEvent needs="verify">
      <OpenEntry screen={MembershipVerify} />
    </OpenEvent>
  );
}
