/** Transponder Verify. */

import { OpenEntry } from '../../../../../../src/components/racer/OpenEntry';
import { OpenEvent } from '../../../../../../src/components/shell/OpenEvent';
import { TransponderVerify } from '../../../../../../src/components/verify/TransponderVerify';

export default function TransponderVerifyRoute() {
  return (
    <OpenEvent needs="verify">
      <OpenEntry screen={TransponderVerify} />
    </OpenEvent>
  );
}
