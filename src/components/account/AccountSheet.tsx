/** Renaming, leaving the open event, signing out and deleting the account. */

import { useState } from 'react';
import type { RaceEvent } from '../../../domain/records';
import { counted } from '../../../domain/wording';
import { useAccount } from '../../hooks';
import { Button, Column, Confirm, Field, MenuItem, Sheet } from '../ui';

export interface AccountSheetProps {
  /** The open event, which the user may leave. */
  event?: RaceEvent;
  onClose: () => void;
}

type Step = 'menu' | 'rename' | 'leave' | 'signOut' | 'delete';

export function AccountSheet({ event, onClose }: AccountSheetProps) {
  const { name, unsent, busy, error, ...account } = useAccount();
  const [step, setStep] = useState<Step>('menu');
  const [typedName, setTypedName] = useState(name);

  function backToMenu() {
    account.clearError();
    setStep('menu');
  }

  const rename = () => account.rename(typedName, backToMenu);
  const asking = { busy, error, destructive: true, onCancel: backToMenu };
  const unsentWill = (fate: string) =>
    unsent > 0 ? `${counted(unsent, 'unsent change')} will ${fate}. ` : '';
  const titles: Record<Step, string> = {
    menu: name,
    rename: 'Change your name',
    leave: `Leave ${event?.name}?`,
    signOut: 'Sign out?',
    delete: 'Delete your account?',
  };

  return (
    <Sheet anchored title={titles[step]} onClose={onClose}>
      {step === 'menu' && (
        <Column>
          <MenuItem
            icon="create-outline"
            title="Change your name"
            onPress={() => setStep('rename')}
          />
          {event && (
            <MenuItem
              icon="walk-outline"
              title="Leave this event"
              onPress={() => setStep('leave')}
            />
          )}
          <MenuItem icon="log-out-outline" title="Sign out" onPress={() => setStep('signOut')} />
          <MenuItem
            destructive
            icon="trash-outline"
            title="Delete account"
            onPress={() => setStep('delete')}
          />
        </Column>
      )}
      {step === 'rename' && (
        <>
          <Field
            autoFocus
            label="Your name"
            autoCapitalize="words"
            value={typedName}
            error={error}
            onChangeText={setTypedName}
            onSubmitEditing={rename}
          />
          <Button title="Save" busy={busy} onPress={rename} />
        </>
      )}
      {step === 'leave' && event && (
        <Confirm
          {...asking}
          body={`${unsentWill('be refused')}You will need the join code to come back.`}
          action="Leave"
          onConfirm={() => account.leave(event.id)}
        />
      )}
      {step === 'signOut' && (
        <Confirm
          {...asking}
          body={`${unsentWill('wait on this device until you sign in here again')}Your events are wiped from it, and signing in again needs a signal.`}
          action="Sign out"
          onConfirm={account.signOut}
        />
      )}
      {step === 'delete' && (
        <Confirm
          {...asking}
          body={`${unsentWill('be lost')}You leave every event, and your name comes off the changes that you made. This can't be undone.`}
          action="Delete account"
          onConfirm={account.deleteAccount}
        />
      )}
    </Sheet>
  );
}
