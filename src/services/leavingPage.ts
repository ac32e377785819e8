/** On a phone every way back goes through the router, which asks by itself. */

export function guardPage(_onBack: () => void): () => void {
  return () => {};
}
