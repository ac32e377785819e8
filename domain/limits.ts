/** Every stated limit. Input past one of them is refused, never cut short. */

export const LIMITS = {
  raceNumber: 4,
  transponderDigits: 7,
  frameNumber: 20,
  memberNumber: 30,
  name: 80,
  title: 120,
  sponsors: 1000,
  notes: 2000,
  reason: 500,
  email: 254,
  id: 100,
  gateCapacity: 40,
  picksPerMoto: 200,
  classesPerEvent: 1000,
  racersPerEvent: 10_000,
  entriesPerEvent: 10_000,
  motosPerEvent: 5000,
  picksPerEvent: 50_000,
  sightingsPerEvent: 50_000,
  sightingsPerCall: 10_000,
  changesPerCall: 1000,
  staffBodyBytes: 64 * 1024,
  desktopBodyBytes: 32 * 1024 * 1024,
} as const;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
