/** Every field of a racer, by subject. Those that the role can't change are disabled. */

import { Fragment } from 'react';
import type { RacerField } from '../../../domain/fields';
import { can, isCardField, ROLE_LABELS, whyNot } from '../../../domain/permissions';
import { useRaceDay, type RacerForm } from '../../hooks';
import { Field, Notice, SectionLabel } from '../ui';
import { expiryHint, KEYBOARDS } from './keyboards';

interface RacerFieldsProps {
  form: RacerForm;
}

const SECTIONS: Record<string, RacerField[]> = {
  Rider: ['firstName', 'lastName', 'number', 'hometown', 'sponsors', 'notes'],
  Bike: ['bikeBrand', 'frameNumber', 'transponderId'],
  Membership: ['memberNumber', 'memberExpiry'],
};

export function RacerFields({ form }: RacerFieldsProps) {
  const { role } = useRaceDay();

  function extrasOf(field: RacerField) {
    if (isCardField(field) && !can(role, 'seeCards'))
      return { placeholder: 'Hidden from your role' };
    return field === 'memberExpiry' ? { hint: expiryHint(form.propsOf(field).value) } : {};
  }

  return (
    <>
      {!can(role, 'editRacer') && (
        <Notice
          tone="indigo"
          icon="lock-closed-outline"
          title={
            can(role, 'editBike')
              ? `The ${ROLE_LABELS[role]} role can change only the bike brand and frame number.`
              : whyNot(role, 'editBike')
          }
          body="Check-in or the promoter can correct anything here."
        />
      )}
      {Object.entries(SECTIONS).map(([title, fields]) => (
        <Fragment key={title}>
          <SectionLabel title={title} />
          {fields.map((field) => (
            <Field
              key={field}
              autoComplete="off"
              {...KEYBOARDS[field]}
              {...extrasOf(field)}
              {...form.propsOf(field)}
            />
          ))}
        </Fragment>
      ))}
    </>
  );
}
