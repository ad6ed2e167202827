import express, { type Request, Router } from "express";
import type { WireItem } from "@/contract/catalogue";
import { RefusedError } from "@/contract/refusal";
import type { Backend } from "./backend";
import { controlPage } from "./controlPage";
import { catalogueChangeSchema, faultsSchema, settingsChangeSchema } from "./controlSchemas";

const MAX_CHANGE_SIZE = "64mb";

/** The name counts too, so that no web page can reach these routes through a name of its own. */
function isFromThisMachine({ socket, hostname }: Request): boolean {
	return (
		/^(::1|(::ffff:)?127\.[\d.]+)$/.test(socket.remoteAddress ?? "") &&
		/^(localhost|127\.[\d.]+|\[::1\])$/.test(hostname)
	);
}

export function controlRoutes(backend: Backend): Router {
	return Router()
		.use((request, _response, next) => {
			if (!isFromThisMachine(request))
				throw new RefusedError("The control page answers only its own machine", 403);
			next();
		})
		.use(express.json({ limit: MAX_CHANGE_SIZE }))
		.get("/", (_request, response) => void response.send(controlPage(backend)))
		.get("/exports", (_request, response) => {
			response.json(
				backend.exports().map(({ fileName, companyId, text }) => ({ fileName, companyId, text })),
			);
		})
		.patch("/settings", (request, response) => {
			backend.changeSettings(settingsChangeSchema.parse(request.body));
			response.json(backend.settings());
		})
		.post("/catalogue", (request, response) => {
			const { items, removed } = catalogueChangeSchema.parse(request.body);
			backend.changeCatalogue(items as unknown as WireItem[], removed);
			response.json({ catalogueVersion: backend.company.catalogue.version });
		})
		.patch("/faults", (request, response) => {
			response.json(Object.assign(backend.faults, faultsSchema.partial().parse(request.body)));
		});
}
