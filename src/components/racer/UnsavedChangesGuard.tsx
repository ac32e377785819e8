/** Asks for confirmation before the user leaves a screen that has unsaved input. */

import { useLeaveGuard } from '../../hooks';
import { Confirm, DISCARD_TYPING, Sheet } from '../ui';

interface UnsavedChangesGuardProps {
  enabled: boolean;
}

export function UnsavedChangesGuard({ enabled }: UnsavedChangesGuardProps) {
  const guard = useLeaveGuard(enabled);
  if (!guard.asking) return null;
  return (
    <Sheet title="Leave without saving?" onClose={guard.stay}>
      <Confirm {...DISCARD_TYPING} onCancel={guard.stay} onConfirm={guard.leave} />
    </Sheet>
  );
}
