/** An installed app already starts without a network. */

export async function prepareOfflineStart(): Promise<void> {}
