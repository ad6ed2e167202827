export const STORAGE_FULL = "The device's storage is full";

/** Each platform has its own words for it, and a browser may put them in the error's name alone. */
export function explainFullStorage(error: Error): never {
	throw /quota|full|space/i.test(`${error.name} ${error.message}`)
		? new Error(STORAGE_FULL)
		: error;
}
