/** Staging: the race order. */

import { AnimatedScreen } from '../../../../../src/components/shell/AnimatedScreen';
import { OpenEvent } from '../../../../../src/components/shell/OpenEvent';

export default function StagingRoute() {
  return (
    <OpenEvent needs="markPresence">
      <AnimatedScreen name="Staging" />
    </OpenEvent>
  );
}
