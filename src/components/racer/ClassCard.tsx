/** One of a racer's classes: its check-in, motos and gate picks, and what can be done with it. */

import { router } from 'expo-router';
import { clockTime } from '../../../domain/dates';
import type { Listing } from '../../../domain/entryList';
import { className, heatLabel } from '../../../domain/labels';
import { can } from '../../../domain/permissions';
import { listEntryMotos } from '../../../domain/staging';
import { dotted } from '../../../domain/wording';
import { useCheckIn, usePlaces, useRaceDay } from '../../hooks';
import { checkInStatus } from '../entries/statuses';
import { Badge, Button, Column, Panel, Row, Words } from '../ui';

export function ClassCard({ entry, racer }: Listing) {
  const { day, role } = useRaceDay();
  const places = usePlaces();
  const checkIn = useCheckIn();
  const name = className(day, entry.classId);
  const status = checkInStatus(entry.checkedIn);
  const starts = listEntryMotos(day, entry.id);
  const action = entry.checkedIn ? 'Undo check-in' : 'Check in';

  return (
    <Panel>
      <Column gap="tight">
        <Row wrap>
          <Words size="title" weight="600">
            {name}
          </Words>
          <Badge
            {...status}
            word={entry.checkedInAt ? `Checked in at ${clockTime(entry.checkedInAt)}` : status.word}
          />
        </Row>
        {starts.map(({ moto, pick }) => (
          <Words key={moto.id} ink="secondary">
            {dotted([
              `Race ${moto.order}`,
              moto.classId !== entry.classId && className(day, moto.classId),
              heatLabel(moto),
              `Gate pick ${pick}`,
            ])}
          </Words>
        ))}
        {starts.length === 0 && <Words ink="faint">Not in a moto yet.</Words>}
      </Column>
      {can(role, 'checkIn') && (
        <Row wrap>
          <Button
            grow
            look="outlined"
            title={action}
            label={`${action}: ${name}`}
            onPress={() => checkIn(racer, [entry], !entry.checkedIn)}
          />
          <Button
            grow
            look="outlined"
            title="Transfer class"
            label={`Transfer class: ${name}`}
            onPress={() => router.push(places.transfer(entry.id))}
          />
        </Row>
      )}
    </Panel>
  );
}
