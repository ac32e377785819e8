/** Transfer Class. */

import { OpenEntry } from '../../../../../../src/components/racer/OpenEntry';
import { OpenEvent } from '../../../../../../src/components/shell/OpenEvent';
import { TransferClass } from '../../../../../../src/components/transfer/TransferClass';

export default function TransferClassRoute() {
  return (
    <OpenEvent needs="transfer">
      <OpenEntry screen={TransferClass} />
    </OpenEvent>
  );
}
