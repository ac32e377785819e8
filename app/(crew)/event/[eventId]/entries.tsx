/** Race Entries. */

import { RaceEntries } from '../../../../src/components/entries/RaceEntries';
import { OpenEvent } from '../../../../src/components/shell/OpenEvent';

export default function RaceEntriesRoute() {
  return (
    <OpenEvent needs="checkIn">
      <RaceEntries />
    </OpenEvent>
  );
}
