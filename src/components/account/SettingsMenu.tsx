/** The three-dot menu: theme, text size and the pages about the app. */

import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { useSettings } from '../../hooks';
import { Column, MenuItem, Options, RoundButton, SectionLabel, Sheet } from '../ui';

const THEMES = [
  { value: 'light', title: 'Light' },
  { value: 'dark', title: 'Dark' },
  { value: 'system', title: 'System' },
] as const;

const TEXT_SIZES = [
  { value: 'standard', title: 'Standard' },
  { value: 'large', title: 'Large' },
  { value: 'largest', title: 'Largest' },
] as const;

export function SettingsMenu() {
  const settings = useSettings();
  const [open, setOpen] = useState(false);

  function visit(page: Href) {
    setOpen(false);
    router.push(page);
  }

  return (
    <>
      <RoundButton icon="ellipsis-horizontal" label="Settings" onPress={() => setOpen(true)} />
      {open && (
        <Sheet anchored title="Settings" onClose={() => setOpen(false)}>
          <Column gap="snug">
            <SectionLabel title="Theme" />
            <Options
              label="Theme"
              choices={THEMES}
              chosen={settings.theme}
              onChoose={(theme) => settings.changeSettings({ theme })}
            />
            <SectionLabel title="Text size" />
            <Options
              label="Text size"
              choices={TEXT_SIZES}
              chosen={settings.textSize}
              onChoose={(textSize) => settings.changeSettings({ textSize })}
            />
          </Column>
          <Column>
            <MenuItem
              icon="information-circle-outline"
              title="About"
              onPress={() => visit('/about')}
            />
            <MenuItem
              icon="shield-checkmark-outline"
              title="Privacy"
              onPress={() => visit('/privacy')}
            />
            <MenuItem
              icon="document-text-outline"
              title="Third-party licences"
              onPress={() => visit('/licences')}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
}
