import { z } from "zod";

/** The body of every refusal. */
export const refusalSchema = z.object({ message: z.string() });

/** An HTTP error with its cause in words: the server throws it to answer so, and the client on that answer. */
export class RefusedError extends Error {
	constructor(
		message: string,
		readonly status: number,
	) {
		super(message);
	}
}
