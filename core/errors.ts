/** The server could not be reached or did not answer in time. Any other error is an answer. */
export class UnreachableError extends Error {}

export function messageOf(error: unknown): string {
	return error instanceof Error ? error.message : String(error);
}
