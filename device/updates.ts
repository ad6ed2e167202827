/** Resolves once the newest version that the device holds is running. A phone's store sees to that. */
export async function runNewestVersion(): Promise<void> {}

/** Fetches the app, so that it opens offline. A phone has it installed. */
export async function fetchNewestVersion(): Promise<void> {}
