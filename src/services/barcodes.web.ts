/** Points the browser's barcode decoder at our own copy of it, in place of a CDN's. */

export async function prepareBarcodes(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile } });
}

function locateFile(name: string): string {
  return `/vendor/${name}`;
}
