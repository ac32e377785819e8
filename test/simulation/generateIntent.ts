/** Generates a random write that the user's role may make, from the event as the device shows it. */

import { lineup } from '../../domain/lineups';
import { formatName } from '../../domain/names';
import { can, canEditField } from '../../domain/permissions';
import { presence } from '../../domain/records';
import { definitionOf, WRITE_KINDS } from '../../domain/writes';

export const TRANSPONDER_IDS = ['1234567', '2000007', '0000042', '42', '777'];

const WRITE_WEIGHTS = {
  checkIn: 30,
  editRacer: 20,
  markPresence: 20,
  verifyMembership: 9,
  verifyTransponder: 9,
  transferClass: 9,
  submitResult: 6,
};

/** A scorer has one kind of write, which would otherwise outnumber its weight. */
const SCORER_IDLE_PROBABILITY = 0.85;

/** A share of the writes go to a few racers, so that devices often conflict. */
const CONTENDED_RACE_NUMBERS = ['23', '7'];
const CONTENTION_PROBABILITY = 0.4;

function pickEntry(day, random) {
  const entries = [...day.entries.values()];
  if (!random.nextBoolean(CONTENTION_PROBABILITY)) return random.pickItem(entries);
  return random.pickItem(
    entries.filter(({ racerId }) =>
      CONTENDED_RACE_NUMBERS.includes(day.racers.get(racerId).number),
    ),
  );
}

function selectFields(source, fields) {
  return Object.fromEntries(fields.map((field) => [field, source[field]]));
}

/** `operationId` makes text values unique, so that no other write can pass for a lost one. */
const GENERATORS = {
  checkIn: ({ entry, random }) => ({
    targetId: entry.id,
    input: { checkedIn: random.nextBoolean(0.9) ? !entry.checkedIn : entry.checkedIn },
  }),

  editRacer({ racer, role, random, operationId }) {
    const values = {
      bikeBrand: `Bike ${operationId}`,
      frameNumber: `F${operationId}`,
      hometown: `Town ${operationId}`,
      notes: `Note ${operationId}`,
      transponderId: random.pickItem(TRANSPONDER_IDS),
    };
    const editableFields = Object.keys(values).filter((field) => canEditField(role, field));
    const fields = random.shuffleItems(editableFields).slice(0, random.pickItem([1, 2]));
    return {
      targetId: racer.id,
      input: { fields: selectFields(values, fields), seen: selectFields(racer, fields) },
    };
  },

  verifyMembership: ({ entry, racer, random, operationId }) => ({
    targetId: entry.id,
    input: {
      memberNumber: random.pickItem([racer.memberNumber, `M${operationId}`]),
      memberExpiry: random.pickItem(['2025-01-31', '2025-12-31']),
      scannedName: random.pickItem([formatName(racer), `Rider ${operationId}`]),
    },
  }),

  verifyTransponder: ({ entry, random }) => ({
    targetId: entry.id,
    input: { transponderId: random.pickItem(TRANSPONDER_IDS) },
  }),

  transferClass: ({ day, entry, random }) => ({
    targetId: entry.id,
    input: { classId: random.pickItem(day.classes.keys()), override: random.nextBoolean(0.2) },
  }),

  markPresence: ({ day, random }) => ({
    targetId: random.pickItem(day.picks.keys()),
    input: { presence: random.pickItem(presence.options) },
  }),

  submitResult({ day, random }) {
    const motoId = random.pickItem(day.motos.keys());
    const rows = random
      .shuffleItems(lineup(day, motoId))
      .map(({ entryId }, index) => ({ entryId, place: index + 1, flag: 'finished' }));
    return { targetId: motoId, input: { rows } };
  },
};

/** Returns undefined for a read-only role or an idle scorer. */
export function generateIntent({ day, role }, random, operationId) {
  const allowedKinds = WRITE_KINDS.filter((kind) => can(role, definitionOf(kind).ability));
  if (allowedKinds.length === 0) return undefined;
  if (role === 'scorer' && random.nextBoolean(SCORER_IDLE_PROBABILITY)) return undefined;

  const kind = random.pickWeightedKey(selectFields(WRITE_WEIGHTS, allowedKinds));
  const entry = pickEntry(day, random);
  const racer = day.racers.get(entry.racerId);
  return { kind, ...GENERATORS[kind]({ day, role, entry, racer, random, operationId }) };
}
