/** The text inside an entry's QR code. */

const PREFIX = 'gatehand://entry/';

export function entryCode(entryId: string): string {
  return `${PREFIX}${entryId}`;
}

export function entryIdIn(scanned: string): string | undefined {
  const code = scanned.trim();
  return code.startsWith(PREFIX) ? code.slice(PREFIX.length) : undefined;
}
