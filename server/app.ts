import type { RequestListener } from "node:http";
import { getRequestListener } from "@hono/node-server";
import helmet from "helmet";
import { Hono } from "hono";
import { routePath } from "hono/route";
import type { ContentfulStatusCode } from "hono/utils/http-status";
import { truncate } from "@/contract/wording";
import { getAppInfo } from "./accounts/settings";
import { administratorRoutes } from "./api/administratorRoutes";
import { businessRoutes } from "./api/businessRoutes";
import { companyRoutes } from "./api/companyRoutes";
import { deviceRoutes } from "./api/deviceRoutes";
import { phoneRoutes } from "./api/phoneRoutes";
import { refusalOf, refuse, TooManyTriesError } from "./errors";
import type { Call, Env } from "./http";
import { setUpRoutes } from "./office/setUpRoutes";
import type { Services } from "./services";
import { webAppRoutes } from "./webApp";

export interface AppOptions {
	/** Routes and layers that stand in front of the server's own. */
	front?: Hono<Env>;
	/** The web build, if it is to be served too. */
	webFolder?: string;
}

const setSafetyHeaders = helmet({
	contentSecurityPolicy: {
		useDefaults: false,
		directives: {
			// The web build needs inline styles, WebAssembly and blobs, and may be built for another server.
			defaultSrc: helmet.contentSecurityPolicy.dangerouslyDisableDefaultSrc,
			baseUri: ["'none'"],
			formAction: ["'self'"],
			frameAncestors: ["'none'"],
			objectSrc: ["'none'"],
		},
	},
	strictTransportSecurity: { includeSubDomains: false },
});

function answerFailure({ log, addressOf }: Services, error: unknown, call: Call): Response {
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
	return call.json({ message }, status as ContentfulStatusCode);
}

export function createApp(services: Services, { front, webFolder }: AppOptions): Hono<Env> {
	const app = new Hono<Env>({ strict: false });
	if (front) app.route("/", front);
	for (const routes of [
		phoneRoutes,
		businessRoutes,
		companyRoutes,
		deviceRoutes,
		administratorRoutes,
	])
		app.route("/api", routes(services));
	app.route("/", setUpRoutes(services));
	app.get("/health", async (call) => {
		await getAppInfo(services.database).catch(() =>
			refuse(503, "The server can't reach its database"),
		);
		return call.json({ status: "ok" });
	});
	if (webFolder) app.route("/", webAppRoutes(webFolder));
	return app
		.notFound(({ req }) => refuse(404, `There is no ${req.method} ${truncate(req.path, 200)}`))
		.onError((error, call) => answerFailure(services, error, call));
}

export function listenerOf(app: Hono<Env>): RequestListener {
	const answer = getRequestListener(app.fetch);
	return (request, response) => {
		// The phones' HTTP stacks cache GETs unless told not to.
		response.setHeader("Cache-Control", "no-store");
		setSafetyHeaders(request, response, () => void answer(request, response));
	};
}
