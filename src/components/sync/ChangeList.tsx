/** The device's changes that are waiting, stuck or refused, each with its reason. */

import { clockTime } from '../../../domain/dates';
import { counted } from '../../../domain/wording';
import { useChanges } from '../../hooks';
import {
  Button,
  Column,
  Guidance,
  IconTile,
  ListRow,
  Notice,
  Row,
  SectionLabel,
  Words,
} from '../ui';

const MOST_LISTED = 100;

export function ChangeList() {
  const { unreadable, returned, setAside, waiting, ...act } = useChanges();

  if (!unreadable && returned.length + setAside.length + waiting.length === 0) {
    return (
      <Guidance
        icon="checkmark-done-outline"
        title="Nothing is waiting"
        body="Every change from this device has reached the server. Without a signal, your changes are kept here and sent in order when it returns."
      />
    );
  }

  return (
    <>
      {unreadable && (
        <Notice
          tone="red"
          icon="alert-circle-outline"
          title="Some saved changes can't be read"
          body="They are still on this device, untouched. If reading them again doesn't help, update Gatehand."
        >
          <Button title="Read again" look="outlined" onPress={act.reload} />
        </Notice>
      )}

      {returned.length > 0 && <SectionLabel title="Refused" />}
      {returned.slice(0, MOST_LISTED).map((queued) => (
        <Notice
          key={queued.write.id}
          tone="red"
          icon="close-circle-outline"
          title={queued.label}
          body={queued.reason}
        >
          <Button title="Dismiss" look="outlined" onPress={() => act.discard(queued)} />
        </Notice>
      ))}
      {returned.length > 1 && (
        <Button title={`Dismiss all ${returned.length}`} look="plain" onPress={act.dismissAll} />
      )}

      {setAside.length > 0 && <SectionLabel title="Set aside" />}
      {setAside.map((queued) => (
        <Notice
          key={queued.write.id}
          tone="amber"
          icon="pause-circle-outline"
          title={queued.label}
          body={
            queued.state === 'setAside'
              ? queued.reason
              : 'Waits for the change above to the same record.'
          }
        >
          <Row>
            {queued.state === 'setAside' && (
              <Button grow title="Retry" look="outlined" onPress={() => act.retry(queued)} />
            )}
            <Button grow title="Discard" look="destructive" onPress={() => act.discard(queued)} />
          </Row>
        </Notice>
      ))}

      {waiting.length > 0 && (
        <>
          <SectionLabel title={`${counted(waiting.length, 'change')} waiting to send`} />
          <Button
            title="Send now"
            icon="cloud-upload-outline"
            look="outlined"
            onPress={act.sendNow}
          />
        </>
      )}
      {waiting.slice(0, MOST_LISTED).map(({ write, label }) => (
        <ListRow key={write.id} label={label}>
          <IconTile icon="time-outline" />
          <Column fill>
            <Words weight="500">{label}</Words>
            <Words size="detail" ink="faint">
              Saved on this device at {clockTime(write.at)}
            </Words>
          </Column>
        </ListRow>
      ))}
      {waiting.length > MOST_LISTED && (
        <Words ink="faint" centred>
          and {waiting.length - MOST_LISTED} more
        </Words>
      )}
    </>
  );
}
