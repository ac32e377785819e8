/** The join code, large enough to read across a table, with its QR code. */

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { JoinCodeReply } from '../../../domain/api';
import { joinRole as joinRoles, type JoinRole } from '../../../domain/joinCodes';
import { ROLE_LABELS } from '../../../domain/permissions';
import { useRaceDay, useShift, useToasts, type StaffTools } from '../../hooks';
import { joinLink, shareText } from '../../services/invitations';
import { Badge, Button, Column, Confirm, Options, Panel, QrCode, Row, Sheet, Words } from '../ui';
import { roleChoices } from './roleChoices';

interface InvitationProps extends JoinCodeReply {
  tools: StaffTools;
}

export function Invitation({ joinCode, joinRole, tools }: InvitationProps) {
  const { event } = useRaceDay().day;
  const toasts = useToasts();
  const link = joinLink(useShift().server, joinCode);
  const [nextRole, setNextRole] = useState<JoinRole>();
  const close = () => setNextRole(undefined);

  function share() {
    shareText(`Join the crew of ${event.name} on Gatehand with the code ${joinCode}: ${link}`).then(
      (told) => told && toasts.confirm(told),
      toasts.fail,
    );
  }

  return (
    <Panel>
      <Column gap="tight" style={styles.code}>
        <Words selectable size="headline" weight="700" style={styles.spaced}>
          {joinCode}
        </Words>
        <Badge tone="indigo" icon="person-add-outline" word={`Joins as ${ROLE_LABELS[joinRole]}`} />
      </Column>
      <QrCode text={link} label="A QR code that joins this event" />
      <Row wrap>
        <Button
          grow
          title="Regenerate"
          icon="refresh-outline"
          look="outlined"
          onPress={() => setNextRole(joinRole)}
        />
        <Button grow title="Share" icon="share-outline" onPress={share} />
      </Row>
      {nextRole && (
        <Sheet title="The new code joins as" onClose={close}>
          <Options
            stacked
            label="Role"
            choices={roleChoices(joinRoles.options)}
            chosen={nextRole}
            onChoose={setNextRole}
          />
          <Confirm
            body={`${joinCode} stops working. Everyone who has joined stays.`}
            action="Make a new code"
            busy={tools.busy}
            onCancel={close}
            onConfirm={() => tools.regenerate(nextRole, close)}
          />
        </Sheet>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  code: { alignItems: 'center' },
  spaced: { letterSpacing: 6 },
});
