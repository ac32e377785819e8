/** Tells a user which events they have been removed from, and what that cost. */

import { counted } from '../../../domain/wording';
import { useRemovals } from '../../hooks';
import { Button, Notice } from '../ui';

export function RemovalNotices() {
  const { removals, dismiss } = useRemovals();
  return removals.map(({ eventId, name, byChoice, refused }) => (
    <Notice
      key={eventId}
      tone="amber"
      icon="person-remove-outline"
      title={
        name
          ? `You ${byChoice ? 'left' : 'were removed from'} ${name}`
          : 'You are not on the staff of that event'
      }
      body={`${refused > 0 ? `${counted(refused, 'unsent change was', 'unsent changes were')} refused. ` : ''}To work it, ask the promoter for the join code.`}
    >
      <Button title="Dismiss" look="outlined" onPress={() => dismiss(eventId)} />
    </Notice>
  ));
}
