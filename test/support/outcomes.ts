/** Counts how calls that were made side by side ended: `ok`, or the code of the refusal. */

export async function outcomes(calls) {
  const counts = {};
  for (const { status, reason } of await Promise.allSettled(calls)) {
    const outcome = status === 'fulfilled' ? 'ok' : (reason.code ?? reason.message);
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export function times(count, make) {
  return Array.from({ length: count }, (_, index) => make(index));
}
