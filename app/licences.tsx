/** Third-party licences. */

import { LicenceList } from '../src/components/about/LicenceList';
import { Screen, SectionLabel, Toolbar } from '../src/components/ui';

export default function LicencesRoute() {
  return (
    <Screen title="Third-party licences">
      <Toolbar>
        <SectionLabel title="Gatehand is built with" />
      </Toolbar>
      <LicenceList />
    </Screen>
  );
}
