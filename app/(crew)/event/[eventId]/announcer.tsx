/** Announcer. */

import { Announcer } from '../../../../src/components/announcer/Announcer';
import { OpenEvent } from '../../../../src/components/shell/OpenEvent';

export default function AnnouncerRoute() {
  return (
    <OpenEvent needs="announce">
      <Announcer />
    </OpenEvent>
  );
}
