/** The libraries in Gatehand, grouped by licence. A tap shows the licence's text. */

import { useState } from 'react';
import { useBundle } from '../../hooks';
import { loadLicences, type Licence } from '../../services/licences';
import { Awaiting, Column, Icon, ListRow, LongList, Panel, Words } from '../ui';

export function LicenceList() {
  const { data: licences, error, retry } = useBundle('licences', loadLicences);
  const [open, setOpen] = useState<Licence>();

  if (!licences) return <Awaiting what="the licences" error={error} onRetry={retry} />;
  return (
    <LongList
      items={licences}
      keyOf={({ packages }) => packages.join()}
      renderRow={(licence) => (
        <Column gap="snug">
          <ListRow
            label={licence.packages.join(', ')}
            onPress={() => setOpen(licence === open ? undefined : licence)}
          >
            <Column fill>
              <Words size="detail" weight="500" numberOfLines={licence === open ? undefined : 2}>
                {licence.packages.join(', ')}
              </Words>
            </Column>
            <Icon name={licence === open ? 'chevron-up' : 'chevron-down'} size={20} ink="faint" />
          </ListRow>
          {licence === open && (
            <Panel>
              <Words selectable size="detail" ink="secondary">
                {licence.text}
              </Words>
            </Panel>
          )}
        </Column>
      )}
    />
  );
}
