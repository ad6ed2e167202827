/** The server could not be reached or did not answer in time. */
export class UnreachableError extends Error {
	constructor(message = "The server can't be reached") {
		super(message);
	}
}

/** A hotspot answers every call with its own page. */
export const NOT_FROM_THE_SERVER =
	"The answer is not from the app's server. Does this network need a sign-in?";

/** For the `catch` of a promise whose failure another caller gets, or that is tried again. */
export const handledElsewhere = (): void => undefined;
