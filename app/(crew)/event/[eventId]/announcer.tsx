/** Announcer. */

import { AnimatedScreen } from '../../../../src/components/shell/AnimatedScreen';
import { OpenEvent } from '../../../../src/components/shell/OpenEvent';

export default function AnnouncerRoute() {
  return (
    <OpenEvent needs="announce">
      <AnimatedScreen name="Announcer" />
    </OpenEvent>
  );
}
