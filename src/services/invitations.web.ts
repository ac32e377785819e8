/** The link that joins an event, and passing it on from a browser. */

export function joinLink(_server: string, code: string): string {
  return `${location.origin}/join/${code}`;
}

export async function shareText(text: string): Promise<string | undefined> {
  // Closing the share sheet rejects too, and is no failure.
  if (navigator.share) return void (await navigator.share({ text }).catch(() => {}));
  if (!navigator.clipboard)
    throw new Error("This browser can't share from here. Show the code instead.");
  await navigator.clipboard.writeText(text);
  return 'Invitation copied';
}
