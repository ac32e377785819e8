/** The header button, and its sheet, for how gate picks are shown. */

import { useState } from 'react';
import { formatName, NAME_FORMATS, type NameFormat } from '../../../domain/names';
import { useSettings } from '../../hooks';
import { Options, RoundButton, SectionLabel, Sheet, Toggle } from '../ui';

const EXAMPLE = { firstName: 'Jo', lastName: 'Smith' };

const TITLES: Record<NameFormat, string> = {
  firstLast: 'First Last',
  lastFirst: 'Last, First',
  last: 'Last',
  initialLast: 'First initial + Last',
};

export function StagingSettings() {
  const { nameFormat, showFrameNumber, changeSettings } = useSettings();
  const [open, setOpen] = useState(false);
  return (
    <>
      <RoundButton icon="options-outline" label="Staging settings" onPress={() => setOpen(true)} />
      {open && (
        <Sheet anchored title="Staging settings" onClose={() => setOpen(false)}>
          <SectionLabel title="Name format" />
          <Options
            stacked
            label="Name format"
            choices={NAME_FORMATS.map((value) => ({
              value,
              title: TITLES[value],
              detail: formatName(EXAMPLE, value),
            }))}
            chosen={nameFormat}
            onChoose={(chosen) => changeSettings({ nameFormat: chosen })}
          />
          <Toggle
            title="Show frame number"
            on={showFrameNumber}
            onChange={(on) => changeSettings({ showFrameNumber: on })}
          />
        </Sheet>
      )}
    </>
  );
}
