/** Shows its children once the event in the address is on the device, to a role that may see them. */

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { can, whyNot, type Ability } from '../../../domain/permissions';
import { EventViewContext, FeedContext } from '../../contexts/storeContexts';
import { useOpenEvent } from '../../hooks';
import { placesIn } from '../../services/places';
import { Awaiting, Button, Guidance, Screen } from '../ui';

interface OpenEventProps {
  needs?: Ability;
  children: ReactNode;
}

export function OpenEvent({ needs, children }: OpenEventProps) {
  const { eventId, feed, view, error, retry } = useOpenEvent();
  const { home } = placesIn(eventId);

  if (!view) {
    return (
      <Screen title="Event">
        <Awaiting what="this event" error={error} onRetry={retry} />
      </Screen>
    );
  }
  if (needs && !can(view.role, needs)) {
    return (
      <Screen title="Not for your role" parent={home}>
        <Guidance
          icon="lock-closed-outline"
          title={whyNot(view.role, needs)}
          body="The promoter can change your role."
        >
          <Button title="Go to Home" onPress={() => router.dismissTo(home)} />
        </Guidance>
      </Screen>
    );
  }
  return (
    <FeedContext value={feed}>
      <EventViewContext value={view}>{children}</EventViewContext>
    </FeedContext>
  );
}
