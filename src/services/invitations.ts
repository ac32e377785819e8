/** The link that joins an event, and passing it on. */

import { Share } from 'react-native';

/** It opens the browser app, so a volunteer needs nothing installed. */
export function joinLink(server: string, code: string): string {
  return `${server}/join/${code}`;
}

/** Resolves to what the user should be told, if anything. */
export async function shareText(message: string): Promise<string | undefined> {
  await Share.share({ message });
  return undefined;
}
