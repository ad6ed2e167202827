import { once } from "node:events";
import type { Server } from "node:http";
import express, { type ErrorRequestHandler } from "express";
import { prettifyError, ZodError } from "zod";
import { messageOf } from "@/contract/wording";
import { apiRoutes } from "./apiRoutes";
import { authRoutes } from "./authRoutes";
import type { Backend } from "./backend";
import { controlRoutes } from "./controlRoutes";

export interface ServerOptions {
	backend: Backend;
	host: string;
	port: number;
	/** The web build, if it is to be served too. */
	webFolder?: string;
}

// Express knows an error handler by its four parameters.
const answerWithMessage: ErrorRequestHandler = (error, _request, response, _next) => {
	if (error instanceof ZodError) response.status(400).json({ message: prettifyError(error) });
	else response.status(error.status ?? 500).json({ message: messageOf(error) });
};

export async function startServer({
	backend,
	host,
	port,
	webFolder,
}: ServerOptions): Promise<Server> {
	const app = express().disable("x-powered-by").disable("etag");
	app.use(["/api", "/control"], (_request, response, next) => {
		// The phones' HTTP stacks cache GETs unless told not to.
		response.set("Cache-Control", "no-store");
		next();
	});
	app.use("/api", authRoutes(backend), apiRoutes(backend));
	app.use("/control", controlRoutes(backend));
	if (webFolder) {
		app.use(["/_expo", "/assets"], (_request, response, next) => {
			// These names hold a hash of the content.
			response.set("Cache-Control", "max-age=31536000, immutable");
			next();
		});
		app.use(express.static(webFolder));
		app.get("/{*route}", (_request, response) =>
			response.sendFile("index.html", { root: webFolder }),
		);
	}
	app.use(answerWithMessage);
	const server = app.listen(port, host);
	await once(server, "listening");
	return server;
}
