/** What can be done for one rider on the gate. */

import { router } from 'expo-router';
import { useState } from 'react';
import { plateAndName } from '../../../domain/names';
import type { Presence } from '../../../domain/records';
import type { GateRider } from '../../../domain/staging';
import { useLeaveGuard, usePlaces, usePresence, useRacerForm } from '../../hooks';
import { Column, Confirm, DISCARD_TYPING, MenuItem, Sheet } from '../ui';
import { BikeForm } from './BikeForm';

interface PickMenuProps {
  rider: GateRider;
  onClose: () => void;
}

export function PickMenu({ rider, onClose }: PickMenuProps) {
  const places = usePlaces();
  const markRiders = usePresence();
  const form = useRacerForm(rider.racer);
  const [chosenStep, setStep] = useState<'menu' | 'bike' | 'discard'>('menu');
  // A browser's Back leaves the screen under the sheet, without calling the sheet's `onClose`.
  const leaveGuard = useLeaveGuard(form.unsaved);
  const step = leaveGuard.asking ? 'leave' : chosenStep;

  function mark(presence: Presence) {
    onClose();
    markRiders([rider], presence);
  }

  function openRacer() {
    onClose();
    router.push(places.entry(rider.entry.id));
  }

  return (
    <Sheet
      title={plateAndName(rider.racer)}
      onClose={form.unsaved ? () => setStep('discard') : onClose}
    >
      {step === 'menu' && (
        <Column>
          <MenuItem icon="checkbox-outline" title="Mark present" onPress={() => mark('present')} />
          <MenuItem
            icon="close-circle-outline"
            title="Mark no-show"
            onPress={() => mark('noShow')}
          />
          {rider.pick.presence !== 'unknown' && (
            <MenuItem
              icon="square-outline"
              title="Clear the mark"
              onPress={() => mark('unknown')}
            />
          )}
          <MenuItem
            icon="build-outline"
            title="Edit bike brand/frame number"
            onPress={() => setStep('bike')}
          />
          <MenuItem icon="person-outline" title="Open racer" onPress={openRacer} />
        </Column>
      )}
      {step === 'bike' && <BikeForm form={form} onDone={onClose} />}
      {step === 'discard' && (
        <Confirm {...DISCARD_TYPING} onCancel={() => setStep('bike')} onConfirm={onClose} />
      )}
      {step === 'leave' && (
        <Confirm {...DISCARD_TYPING} onCancel={leaveGuard.stay} onConfirm={leaveGuard.leave} />
      )}
    </Sheet>
  );
}
