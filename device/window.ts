/** A phone reports no presses of a hardware keyboard, only the text that they make. */
export const reportsKeyPresses = false;

/** Resolves once this is the only running copy of the app, which on a phone it always is. */
export async function claimWindow(_onWait: () => void): Promise<void> {}
