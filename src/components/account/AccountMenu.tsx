/** The header button that opens the account's sheet. */

import { useState } from 'react';
import { RoundButton } from '../ui';
import { AccountSheet, type AccountSheetProps } from './AccountSheet';

export function AccountMenu({ event }: Pick<AccountSheetProps, 'event'>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <RoundButton icon="person-circle-outline" label="Account" onPress={() => setOpen(true)} />
      {open && <AccountSheet event={event} onClose={() => setOpen(false)} />}
    </>
  );
}
