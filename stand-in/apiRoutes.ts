import { setTimeout as sleep } from "node:timers/promises";
import express, { type Request, Router } from "express";
import { z } from "zod";
import { CHECKSUM_HEADER } from "@/contract/exports";
import { COMPANY_HEADER, PATHS } from "@/contract/paths";
import { RefusedError } from "@/contract/refusal";
import type { Backend } from "./backend";

const MAX_EXPORT_SIZE = "64mb";

const querySchema = z.object({
	since: z.coerce.number().int().min(0).default(0),
	page: z.coerce.number().int().min(1).default(1),
});
const exportParamsSchema = z.object({
	fileName: z.string().regex(/^[\w-][\w.-]{0,200}$/, "Expected letters, digits, _, - and ."),
});

export function apiRoutes(backend: Backend): Router {
	const companyOf = (request: Request): string =>
		decodeURIComponent(request.get(COMPANY_HEADER) ?? backend.company.id);

	return Router()
		.get(PATHS.settings, (request, response) => {
			if (backend.faults.settings) throw new RefusedError("Settings are unavailable", 503);
			const settings = backend.settings();
			const { id, settingsVersion } = settings.company;
			const isKnown =
				companyOf(request) === id && querySchema.parse(request.query).since === settingsVersion;
			if (isKnown) response.status(304).end();
			else response.json(settings);
		})
		.get(PATHS.catalogue, async (request, response) => {
			const { since, page } = querySchema.parse(request.query);
			if (backend.faults.catalogueDelayMs > 0) await sleep(backend.faults.catalogueDelayMs);
			if (page === backend.faults.cataloguePage)
				throw new RefusedError(`Catalogue page ${page} is unavailable`, 503);
			const { id, catalogue } = backend.company;
			response.json({
				companyId: id,
				...catalogue.page(companyOf(request) === id ? since : 0, page),
			});
		})
		.put(
			`${PATHS.exports}/:fileName`,
			express.raw({ type: () => true, limit: MAX_EXPORT_SIZE }),
			(request, response) => {
				const fault = backend.faults.exports;
				if (fault === true || fault === "refuse")
					throw new RefusedError("The file store is unavailable", 503);
				if (fault === "hang") return;
				if (fault === "html")
					return void response.send("<!doctype html><h1>Sign in to this network</h1>");
				const { fileName } = exportParamsSchema.parse(request.params);
				backend.storeExport(
					companyOf(request),
					fileName,
					request.body ?? Buffer.alloc(0),
					request.get(CHECKSUM_HEADER) ?? "",
				);
				if (fault === "dropAnswer") request.socket.destroy();
				else response.status(204).end();
			},
		)
		.get(`${PATHS.exports}/:fileName/meta`, (request, response) => {
			const stored = backend.storedExport(
				companyOf(request),
				exportParamsSchema.parse(request.params).fileName,
			);
			if (!stored) throw new RefusedError("The server has no such file", 404);
			const checksum =
				backend.faults.exports === "wrongChecksum" ? "0".repeat(64) : stored.checksum;
			response.json({ size: stored.size, checksum });
		})
		.get(PATHS.appInfo, (_request, response) => void response.json(backend.appInfo))
		.use((request) => {
			throw new RefusedError(`There is no ${request.method} ${request.path}`, 404);
		});
}
