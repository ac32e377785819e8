/** A phone's own system decodes barcodes, so there is nothing to prepare. */

export async function prepareBarcodes(): Promise<void> {}
