/** event.json: the operator's answers about the event and its lists. */

import { basename, join, resolve } from 'node:path';
import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';
import { checked } from '../../domain/checked';
import { publishRequest } from '../../domain/desktop/api';
import { LIMITS } from '../../domain/limits';
import { LIFE_EXPIRY } from '../../domain/membership';
import { columnUse } from '../lists/columnUses';
import { dateOrder, dateUnder, isInDoubt, readingsOf } from '../lists/expiryDates';
import { FILES, FOLDER_FORMAT } from './layout';
import { readStored, replaceFile } from './storedFiles';

const GATE_SIZES = `The gate size is a whole number from 1 to ${LIMITS.gateCapacity}.`;

/** Any spelling that can be read only one way. */
const eventDate = z
  .string('The event date must be text.')
  .refine(
    (typed) => !isInDoubt(readingsOf(typed)),
    'That date could be day-first or month-first. Write its month in words.',
  )
  .overwrite((typed) => dateUnder(undefined, readingsOf(typed))?.replace(LIFE_EXPIRY, '') ?? typed)
  .pipe(publishRequest.shape.date);

export const eventSettings = z.object({
  name: publishRequest.shape.name,
  date: eventDate,
  track: publishRequest.shape.track,
  gateSize: z.coerce
    .number(GATE_SIZES)
    .int(GATE_SIZES)
    .min(1, GATE_SIZES)
    .max(LIMITS.gateCapacity, GATE_SIZES),
  dates: dateOrder.optional(),
  columns: z.record(z.string(), columnUse),
});

export type EventSettings = z.infer<typeof eventSettings>;

export const today = () => lightFormat(new Date(), 'yyyy-MM-dd');

/** Nothing before the first run. */
export function storedSettings(folder: string): Partial<EventSettings> | undefined {
  return readStored(join(folder, FILES.event), eventSettings.partial());
}

/** `given` over the stored answers, over the defaults. */
export function settingsFor(folder: string, given: Partial<EventSettings> = {}): EventSettings {
  const stored = storedSettings(folder);
  return checked(eventSettings, {
    name: basename(resolve(folder)),
    date: today(),
    track: '',
    gateSize: LIMITS.gateCapacity,
    ...stored,
    ...given,
    columns: { ...stored?.columns, ...given.columns },
  });
}

export function saveSettings(folder: string, given: Partial<EventSettings>): EventSettings {
  const settings = settingsFor(folder, given);
  if (JSON.stringify(settings) !== JSON.stringify(storedSettings(folder))) {
    const text = JSON.stringify({ format: FOLDER_FORMAT, ...settings }, null, 2);
    replaceFile(join(folder, FILES.event), `${text}\n`);
  }
  return settings;
}
