/** A phone reports no presses of a hardware keyboard, only the text that they make. */
export const reportsKeyPresses = false;

/** An input's text lives on the native side, which drops a change from JavaScript if a key came first. */
export const inputsRace = true;

/** Resolves once this is the only running copy of the app, which on a phone it always is. */
export async function claimWindow(_onWait: () => void): Promise<void> {}
