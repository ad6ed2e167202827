/** The server could not be reached or did not answer in time. */
export class UnreachableError extends Error {}

/** The server answered with an HTTP error. */
export class RefusedError extends Error {
	constructor(
		message: string,
		readonly status: number,
	) {
		super(message);
	}
}

export function messageOf(error: unknown): string {
	return error instanceof Error ? error.message : String(error);
}

/** For a failure that changes nothing for the caller. */
export const ignore = (): void => undefined;
