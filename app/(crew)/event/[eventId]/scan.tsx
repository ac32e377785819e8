/** The scanner on Race Entries. */

import { Scanner } from '../../../../src/components/scanning/Scanner';
import { OpenEvent } from '../../../../src/components/shell/OpenEvent';

export default function ScannerRoute() {
  return (
    <OpenEvent needs="checkIn">
      <Scanner />
    </OpenEvent>
  );
}
