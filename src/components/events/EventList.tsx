/** The user's events, each with how well it is in sync. */

import { router } from 'expo-router';
import { useStore } from 'zustand';
import type { ListedEvent } from '../../../domain/api';
import { dateInWords } from '../../../domain/dates';
import { isDesktopAway } from '../../../domain/heartbeat';
import { ROLE_LABELS } from '../../../domain/permissions';
import { counted, dotted } from '../../../domain/wording';
import { useEvents, useShift, useSyncStatus } from '../../hooks';
import { placesIn } from '../../services/places';
import { isUnsent } from '../../stores/queuedWrite';
import { DESKTOP_AWAY } from '../sync/SyncBanner';
import {
  Awaiting,
  Badge,
  Column,
  Guidance,
  Icon,
  IconTile,
  ListRow,
  Row,
  Words,
  type Status,
} from '../ui';

export function EventList() {
  const { events, fetchedAt, error, refetch } = useEvents();
  const { outbox } = useShift();
  const { offline } = useSyncStatus();
  const writes = useStore(outbox.store, (state) => state.writes);

  function syncOf(event: ListedEvent): Status {
    const pending = writes.filter(
      (queued) => queued.eventId === event.id && isUnsent(queued),
    ).length;
    if (pending > 0)
      return { tone: 'amber', icon: 'time-outline', word: `${counted(pending, 'change')} to send` };
    if (offline) return { tone: 'amber', icon: 'cloud-offline-outline', word: 'No signal' };
    if (fetchedAt === undefined) return { tone: 'faint', icon: 'sync-outline', word: 'Checking' };
    if (isDesktopAway(event.lastDesktopSync, fetchedAt)) return DESKTOP_AWAY;
    return { tone: 'green', icon: 'cloud-done-outline', word: 'In sync' };
  }

  if (!events) return <Awaiting what="your events" error={error} onRetry={refetch} />;
  if (events.length === 0) {
    return (
      <Guidance
        icon="flag-outline"
        title="No events yet"
        body="The desktop program must publish the event first. Then ask the promoter for its join code."
      />
    );
  }
  return events.map((event) => {
    const sync = syncOf(event);
    const when = dotted([dateInWords(event.date), event.track]);
    return (
      <ListRow
        key={event.id}
        label={`${event.name}, ${when}, ${sync.word}`}
        onPress={() => router.push(placesIn(event.id).home)}
      >
        <IconTile icon="flag-outline" />
        <Column fill>
          <Words weight="500">{event.name}</Words>
          <Words size="detail" ink="secondary">
            {when}
          </Words>
          <Row wrap>
            <Badge bare tone="faint" icon="person-outline" word={ROLE_LABELS[event.role]} />
            <Badge bare {...sync} />
          </Row>
        </Column>
        <Icon name="chevron-forward" size={20} ink="faint" />
      </ListRow>
    );
  });
}
