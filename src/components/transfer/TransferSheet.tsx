/** Confirms a transfer, with the choice of division and the promoter's override. */

import { useState } from 'react';
import type { Listing } from '../../../domain/entryList';
import { className } from '../../../domain/labels';
import { plateAndName } from '../../../domain/names';
import { can } from '../../../domain/permissions';
import type { TransferChoice } from '../../../domain/transfers';
import { listed } from '../../../domain/wording';
import { usePlaces, useRaceDay, useSubmit } from '../../hooks';
import { Confirm, goBack, Notice, Options, Sheet } from '../ui';
import { gatesLabel } from './ClassRow';

interface TransferSheetProps extends Listing {
  choice: TransferChoice;
  onClose: () => void;
}

export function TransferSheet({
  entry,
  racer,
  choice: { raceClass, divisions },
  onClose,
}: TransferSheetProps) {
  const { day, role } = useRaceDay();
  const places = usePlaces();
  const submit = useSubmit();
  const [picked, setPicked] = useState<string>();
  const division =
    divisions.find(({ target }) => target.id === picked) ??
    divisions.find(({ full }) => !full) ??
    divisions[0];
  const override = division?.full && can(role, 'overfillGate');
  const rider = plateAndName(racer);
  const picks = division
    ? ` They pick last in ${listed(division.motos.map((moto) => `race ${moto.order}`))}.`
    : '';

  async function transfer() {
    const input = {
      classId: raceClass.id,
      motoId: divisions.length > 1 ? division?.target.id : undefined,
      override,
    };
    if (
      await submit([{ kind: 'transferClass', targetId: entry.id, input }], {
        message: `${rider} moved to ${raceClass.name}`,
      })
    ) {
      onClose();
      goBack(places.entry(entry.id));
    }
  }

  return (
    <Sheet title={`Transfer to ${raceClass.name}?`} onClose={onClose}>
      {divisions.length > 1 && (
        <Options
          stacked
          label="Division"
          chosen={division?.target.id}
          onChoose={setPicked}
          choices={divisions.map((each) => ({
            value: each.target.id,
            title: `Division ${each.target.division}`,
            detail: gatesLabel(each, raceClass.gateCapacity),
          }))}
        />
      )}
      {division?.full && (
        <Notice
          tone="amber"
          icon="warning-outline"
          title={gatesLabel(division, raceClass.gateCapacity)}
          body={`An override puts ${division.riders + 1} riders on it.`}
        />
      )}
      <Confirm
        body={`${rider} leaves ${className(day, entry.classId)}.${picks}`}
        action={override ? 'Override and transfer' : 'Transfer'}
        destructive={override}
        onCancel={onClose}
        onConfirm={transfer}
      />
    </Sheet>
  );
}
