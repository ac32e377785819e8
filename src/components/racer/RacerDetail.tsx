/** Everything about one racer: status and the main action first, then their classes and fields. */

import { router } from 'expo-router';
import { entryCode } from '../../../domain/entryCodes';
import type { Listing } from '../../../domain/entryList';
import { classesLabel, className } from '../../../domain/labels';
import { entriesOf } from '../../../domain/lineups';
import { can } from '../../../domain/permissions';
import { useDeferredMount, usePlaces, useRaceDay, useRacerForm } from '../../hooks';
import { EventScreen } from '../shell/EventScreen';
import { Button, Notice, Page, Panel, QrCode, Row, SectionLabel, Words } from '../ui';
import { CheckInAll } from './CheckInAll';
import { Checks } from './Checks';
import { ClassCard } from './ClassCard';
import { LostEdits } from './LostEdits';
import { RacerFields } from './RacerFields';
import { RiderHeading } from './RiderHeading';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

export function RacerDetail({ entry, racer }: Listing) {
  const { day, role } = useRaceDay();
  const places = usePlaces();
  const form = useRacerForm(racer);
  const isFullyMounted = useDeferredMount();
  const entries = entriesOf(day, racer.id).sort((a, b) =>
    className(day, a.classId).localeCompare(className(day, b.classId)),
  );

  const saveBar = (
    <>
      {form.firstError ? (
        <Words size="detail" weight="500" ink="red">
          Not saved. {form.firstError}
        </Words>
      ) : null}
      <Row>
        <Button grow title="Discard" look="outlined" onPress={form.discard} />
        <Button grow title="Save" icon="checkmark" onPress={form.save} />
      </Row>
    </>
  );

  return (
    <EventScreen
      title="Racer Detail"
      parent={can(role, 'checkIn') ? places.entries : places.home}
      footer={form.unsaved && saveBar}
    >
      <Page>
        <RiderHeading racer={racer} detail={classesLabel(day, racer.id)} />
        {entry.withdrawn && (
          <Notice
            tone="amber"
            icon="remove-circle-outline"
            title={`Withdrawn from ${className(day, entry.classId)}`}
            body="Only the scoring computer can put this entry back."
          />
        )}
        {can(role, 'checkIn') && <CheckInAll racer={racer} />}
        <Panel>
          <Checks entry={entry} racer={racer} />
          {can(role, 'verify') && (
            <Row wrap>
              <Button
                grow
                look="outlined"
                title="Verify membership"
                onPress={() => router.push(places.membership(entry.id))}
              />
              <Button
                grow
                look="outlined"
                title="Scan card"
                onPress={() => router.push(places.cardScan(entry.id))}
              />
              <Button
                grow
                look="outlined"
                title="Verify transponder"
                onPress={() => router.push(places.transponder(entry.id))}
              />
            </Row>
          )}
        </Panel>
        <LostEdits racerId={racer.id} />

        <SectionLabel title="Classes" />
        {entries.map((each) => (
          <ClassCard key={each.id} entry={each} racer={racer} />
        ))}

        {isFullyMounted && (
          <>
            <RacerFields form={form} />
            <SectionLabel title="Entry code" />
            <QrCode text={entryCode(entry.id)} label="This entry's QR code" />
            <Words size="detail" ink="faint" centred>
              Scanning this at the desk finds the rider.
            </Words>
          </>
        )}
      </Page>

      <UnsavedChangesGuard enabled={form.unsaved} />
    </EventScreen>
  );
}
