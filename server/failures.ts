import { routePath } from "hono/route";
import type { ContentfulStatusCode } from "hono/utils/http-status";
import { refusalOf, TooManyTriesError } from "./errors";
import type { Call } from "./http";
import type { Services } from "./services";

/** Logs a route's failure and sets its headers, whether JSON or a page then tells of it. */
export function noteFailure(
	{ log, addressOf }: Services,
	error: unknown,
	call: Call,
): { message: string; status: ContentfulStatusCode } {
	const refusal = refusalOf(error);
	const { message, status } = refusal;
	// The route, and not the address, which may hold a set-up token.
	const route = `${call.req.method} ${routePath(call, -1)}`;
	if (status >= 500 && refusal !== error) log.error({ err: error, route }, message);
	if (status === 401) call.header("WWW-Authenticate", "Bearer");
	if (refusal instanceof TooManyTriesError) {
		call.header("Retry-After", String(refusal.waitSeconds));
		log.warn({ route, address: addressOf(call) }, message);
	}
	return { message, status: status as ContentfulStatusCode };
}
