/** The join code, and who has joined. */

import { useState } from 'react';
import { ROLE_LABELS } from '../../../domain/permissions';
import { counted } from '../../../domain/wording';
import { useShift, useStaff } from '../../hooks';
import { EventScreen } from '../shell/EventScreen';
import { Awaiting, Column, Icon, IconTile, ListRow, Page, SectionLabel, Words } from '../ui';
import { Invitation } from './Invitation';
import { MemberSheet } from './MemberSheet';

export function Staff() {
  const { userId: ownId } = useShift();
  const tools = useStaff();
  const [openId, setOpenId] = useState<string>();
  const { data } = tools;
  const open = data?.staff.find(({ userId }) => userId === openId);

  return (
    <EventScreen title="Staff">
      {data ? (
        <Page gap="snug">
          <SectionLabel title="Join code" />
          <Invitation joinCode={data.joinCode} joinRole={data.joinRole} tools={tools} />
          <SectionLabel title={counted(data.staff.length, 'member')} />
          {data.staff.map(({ userId, displayName, role }) => (
            <ListRow
              key={userId}
              label={`${displayName}, ${ROLE_LABELS[role]}`}
              onPress={() => setOpenId(userId)}
            >
              <IconTile icon={role === 'promoter' ? 'star-outline' : 'person-outline'} />
              <Column fill>
                <Words weight="500">
                  {userId === ownId ? `${displayName} (you)` : displayName}
                </Words>
                <Words size="detail" ink="secondary">
                  {ROLE_LABELS[role]}
                </Words>
              </Column>
              <Icon name="chevron-forward" size={20} ink="faint" />
            </ListRow>
          ))}
        </Page>
      ) : (
        <Awaiting what="the staff" error={tools.error} onRetry={tools.refetch} />
      )}
      {open && <MemberSheet member={open} tools={tools} onClose={() => setOpenId(undefined)} />}
    </EventScreen>
  );
}
