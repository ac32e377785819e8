/** The address of each screen inside an event. */

export function placesIn(eventId: string) {
  const home = `/event/${eventId}` as const;
  return {
    home,
    entries: `${home}/entries` as const,
    scanner: `${home}/scan` as const,
    entry: (entryId: string) => `${home}/entry/${entryId}` as const,
    membership: (entryId: string) => `${home}/entry/${entryId}/membership` as const,
    cardScan: (entryId: string) => `${home}/entry/${entryId}/card-scan` as const,
    transponder: (entryId: string) => `${home}/entry/${entryId}/transponder` as const,
    transfer: (entryId: string) => `${home}/entry/${entryId}/transfer` as const,
    staging: `${home}/staging` as const,
    gate: (motoId: string) => `${home}/staging/${motoId}` as const,
    announcer: `${home}/announcer` as const,
    scoring: `${home}/scoring` as const,
    scoreSheet: (motoId: string) => `${home}/scoring/${motoId}` as const,
    staff: `${home}/staff` as const,
    progress: `${home}/progress` as const,
    activity: `${home}/activity` as const,
  };
}
