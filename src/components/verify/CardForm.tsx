/** A card's details to confirm, correct or type. Confirming saves them and returns to the racer. */

import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import type { Card } from '../../../domain/cards/card';
import { doubtAbout, recordCard } from '../../../domain/cards/cardHolders';
import type { CardText } from '../../../domain/cards/cardText';
import type { Listing } from '../../../domain/entryList';
import { RACER_FIELD_LABELS } from '../../../domain/fields';
import type { Racer } from '../../../domain/records';
import { useCardForm, usePlaces, useRaceDay, useSubmit } from '../../hooks';
import { expiryHint, KEYBOARDS } from '../racer/keyboards';
import { UnsavedChangesGuard } from '../racer/UnsavedChangesGuard';
import { Button, Chip, Field, Row } from '../ui';

interface CardFormProps extends Listing {
  /** What the camera read. Without it the form starts from what is on file. */
  read?: CardText;
}

export function CardForm({ entry, racer, read }: CardFormProps) {
  const { day } = useRaceDay();
  const racerPath = usePlaces().entry(entry.id);
  const submit = useSubmit();
  const [isSaved, setIsSaved] = useState(false);
  // The racer at the first edit, so that a value saved elsewhere since then is reported as a conflict.
  const [seenRacer, setSeenRacer] = useState<Racer>();

  // Navigation waits for the render that disables the guard.
  useEffect(() => {
    if (isSaved) router.dismissTo(racerPath);
  }, [isSaved, racerPath]);

  async function save(card: Card) {
    if (await submit([recordCard(card, seenRacer ?? racer, entry)], { message: 'Card saved' })) {
      setIsSaved(true);
    }
  }

  const { typed, isEdited, errors, change, confirm } = useCardForm(read ?? racer, save);
  if (isEdited && !seenRacer) setSeenRacer(racer);
  const fieldOf = (field: 'memberNumber' | 'memberExpiry') => ({
    ...KEYBOARDS[field],
    label: RACER_FIELD_LABELS[field],
    value: typed[field],
    error: errors[field],
    onChangeText: (text: string) => change(field, text),
  });

  return (
    <>
      <Field
        {...fieldOf('memberNumber')}
        hint={typed.memberNumber && doubtAbout(day, typed, racer)}
      />
      {read && read.numbers.length > 1 && (
        <Row wrap>
          {read.numbers.map((number) => (
            <Chip
              key={number}
              title={number}
              chosen={number === typed.memberNumber}
              onPress={() => change('memberNumber', number)}
            />
          ))}
        </Row>
      )}
      <Field {...fieldOf('memberExpiry')} hint={expiryHint(typed.memberExpiry)} />
      <Field
        label="Name on the card"
        hint="Compared with the racer's name. Leave it empty to skip that."
        autoCapitalize="words"
        value={typed.scannedName}
        onChangeText={(text) => change('scannedName', text)}
      />
      <Button large title="Confirm card" icon="checkmark" onPress={confirm} />
      <UnsavedChangesGuard enabled={isEdited && !isSaved} />
    </>
  );
}
