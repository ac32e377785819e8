/** Changes one member's role, or removes them. */

import { useState } from 'react';
import type { StaffMember } from '../../../domain/api';
import { ROLES } from '../../../domain/records';
import { useShift, type StaffTools } from '../../hooks';
import { Button, Confirm, Options, Sheet } from '../ui';
import { roleChoices } from './roleChoices';

interface MemberSheetProps {
  member: StaffMember;
  tools: StaffTools;
  onClose: () => void;
}

export function MemberSheet({ member, tools, onClose }: MemberSheetProps) {
  const { userId } = useShift();
  const [role, setRole] = useState(member.role);
  const [removing, setRemoving] = useState(false);

  if (removing) {
    return (
      <Sheet title={`Remove ${member.displayName}?`} onClose={onClose}>
        <Confirm
          destructive
          body="They lose access at once, and any changes still waiting on their phone are refused. The join code is replaced too, so that they can't come back with it."
          action="Remove"
          busy={tools.busy}
          onCancel={() => setRemoving(false)}
          onConfirm={() => tools.remove(member.userId, onClose)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={member.displayName} onClose={onClose}>
      <Options stacked label="Role" choices={roleChoices(ROLES)} chosen={role} onChoose={setRole} />
      <Button
        title="Change role"
        disabled={role === member.role}
        busy={tools.busy}
        onPress={() => tools.changeRole(member.userId, role, onClose)}
      />
      {member.userId !== userId && (
        <Button
          title="Remove from the staff"
          look="destructive"
          onPress={() => setRemoving(true)}
        />
      )}
    </Sheet>
  );
}
