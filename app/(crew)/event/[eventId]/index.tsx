/** Home. */

import { Home } from '../../../../src/components/events/Home';
import { OpenEvent } from '../../../../src/components/shell/OpenEvent';

export default function HomeRoute() {
  return (
    <OpenEvent>
      <Home />
    </OpenEvent>
  );
}
