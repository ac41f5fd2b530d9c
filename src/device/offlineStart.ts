/** An installed app has all its files with it. */
export function prepareOfflineStart(): void {}
