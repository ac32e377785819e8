/** Card Scan. */

import { OpenEntry } from '../../../../../../src/components/racer/OpenEntry';
import { OpenEvent } from '../../../../../../src/components/shell/OpenEvent';
import { CardScan } from '../../../../../../src/components/verify/CardScan';

export default function CardScanRoute() {
  return (
    <OpenEvent needs="verify">
      <OpenEntry screen={CardScan} />
    </OpenEvent>
  );
}
