/** The bridge's own stated limits. An event's are in `domain/limits`. */

export const BRIDGE_LIMITS = {
  fileMegabytes: 8,
  rowsPerFile: 60_000,
  columnsPerFile: 500,
  rowsAboveHeader: 50,
  listsPerEvent: 1000,
  feedLineLength: 4096,
} as const;
