import type { RequestListener } from "node:http";
import { getRequestListener } from "@hono/node-server";
import helmet from "helmet";
import { Hono } from "hono";
import { truncate } from "@/contract/wording";
import { getAppInfo } from "./accounts/settings";
import { administratorRoutes } from "./api/administratorRoutes";
import { businessRoutes } from "./api/businessRoutes";
import { companyRoutes } from "./api/companyRoutes";
import { deviceRoutes } from "./api/deviceRoutes";
import { importRoutes } from "./api/importRoutes";
import { phoneRoutes } from "./api/phoneRoutes";
import { refuse } from "./errors";
import { noteFailure } from "./failures";
import type { Env } from "./http";
import { officeRoutes } from "./office/routes";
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

export function createApp(services: Services, { front, webFolder }: AppOptions): Hono<Env> {
	const app = new Hono<Env>({ strict: false });
	if (front) app.route("/", front);
	for (const routes of [
		phoneRoutes,
		businessRoutes,
		importRoutes,
		companyRoutes,
		deviceRoutes,
		administratorRoutes,
	])
		app.route("/api", routes(services));
	app.route("/", officeRoutes(services));
	app.get("/health", async (call) => {
		await getAppInfo(services.database).catch(() =>
			refuse(503, "The server can't reach its database"),
		);
		return call.json({ status: "ok" });
	});
	if (webFolder) app.route("/", webAppRoutes(webFolder));
	return app
		.notFound(({ req }) => refuse(404, `There is no ${req.method} ${truncate(req.path, 200)}`))
		.onError((error, call) => {
			const { message, status } = noteFailure(services, error, call);
			return call.json({ message }, status);
		});
}

export function listenerOf(app: Hono<Env>): RequestListener {
	const answer = getRequestListener(app.fetch);
	return (request, response) => {
		// The phones' HTTP stacks cache GETs unless told not to.
		response.setHeader("Cache-Control", "no-store");
		setSafetyHeaders(request, response, () => void answer(request, response));
	};
}
