/** The licences of the libraries in Gatehand. `npm run assets` writes the list. */

export interface Licence {
  packages: string[];
  text: string;
}

export async function loadLicences(): Promise<Licence[]> {
  return (await import('../generated/licences.json')).default;
}
