import { promisify } from "node:util";
import { gunzip } from "node:zlib";
import { Hono } from "hono";
import { accepts } from "hono/accepts";
import { z } from "zod";
import { deviceQrSchema, loginSchema, refreshTokenSchema } from "@/contract/accounts";
import {
	APP_VERSION_HEADER,
	CATALOGUE_VERSION_HEADER,
	COMPANY_HEADER,
	PATHS,
} from "@/contract/paths";
import type { DeviceCaller } from "@/server/accounts/callers";
import { noteReport } from "@/server/accounts/phoneReports";
import { getAppInfo, settingsOf } from "@/server/accounts/settings";
import { renewAccess, signInByPassword, signInByQr } from "@/server/accounts/signIns";
import { fileNameSchema } from "@/server/files/names";
import {
	checkMaySendTo,
	type FileKey,
	MAX_FILE_BYTES,
	metaOf,
	storeUpload,
} from "@/server/files/uploads";
import { type Call, type Env, readBytes, readJson } from "@/server/http";
import { percentEncodedSchema, wholeNumberSchema } from "@/server/inputs";
import type { Services } from "@/server/services";
import { letOthersRun } from "@/server/turns";
import { authoriser } from "./authorise";
import { readUploadHeaders } from "./uploadHeaders";

const querySchema = z.object({
	since: wholeNumberSchema.default(0),
	page: wholeNumberSchema.pipe(z.number().min(1, "Pages count from 1")).default(1),
	at: wholeNumberSchema.optional(),
});
const companyHeaderSchema = z.object({ [COMPANY_HEADER]: percentEncodedSchema });

const unpack = promisify(gunzip);

/** The company that the call is for: by default, the device's own. */
function companyNamed(call: Call, caller: DeviceCaller): string {
	const named = call.req.header(COMPANY_HEADER) ?? caller.companyId;
	if (named === caller.companyId) return named;
	return companyHeaderSchema.parse({ [COMPANY_HEADER]: named })[COMPANY_HEADER];
}

/** Another company's versions say nothing of this one's. */
function versionsAsked(call: Call, caller: DeviceCaller): z.infer<typeof querySchema> {
	const query = querySchema.parse(call.req.query());
	return companyNamed(call, caller) === caller.companyId ? query : { since: 0, page: query.page };
}

export function phoneRoutes({
	database,
	authorise,
	pages,
	log,
	onUpload,
	addressOf,
}: Services): Hono<Env> {
	// Downloads can keep the server fully busy, so they give way to polls and uploads.
	const authoriseInTurn = authoriser(database, { waitForTurn: letOthersRun });

	async function fileNamed(call: Call): Promise<FileKey & { deviceId: string }> {
		const caller = await authorise(call, "device");
		const companyId = companyNamed(call, caller);
		await checkMaySendTo(database, caller, companyId);
		const name = fileNameSchema.parse(call.req.param("fileName"));
		return { companyId, name, deviceId: caller.deviceId };
	}

	return new Hono<Env>()
		.post(PATHS.login, async (call) => {
			const login = await readJson(call, loginSchema);
			return call.json(await signInByPassword(database, login, addressOf(call)));
		})
		.post(PATHS.deviceLogin, async (call) =>
			call.json(await signInByQr(database, await readJson(call, deviceQrSchema))),
		)
		.post(PATHS.refreshToken, async (call) => {
			const { refreshToken } = await readJson(call, refreshTokenSchema);
			return call.json(await renewAccess(database, refreshToken));
		})
		.get(PATHS.settings, async (call) => {
			const caller = await authorise(call, "device");
			await noteReport(database, caller, {
				appVersion: call.req.header(APP_VERSION_HEADER),
				heldCatalogueVersion: call.req.header(CATALOGUE_VERSION_HEADER),
			}).catch((err) => log.warn({ err }, "A device's versions could not be noted"));
			if (versionsAsked(call, caller).since === caller.settingsVersion) return call.body(null, 304);
			return call.json(await settingsOf(database, caller.deviceId));
		})
		.get(PATHS.catalogue, async (call) => {
			const caller = await authoriseInTurn(call, "device");
			const page = await pages.pageFor(caller, versionsAsked(call, caller));
			const encoding = accepts(call, {
				header: "Accept-Encoding",
				supports: ["gzip"],
				default: "",
			});
			const headers = {
				"Content-Type": "application/json; charset=utf-8",
				Vary: "Accept-Encoding",
			};
			if (!encoding) return new Response(await unpack(page), { headers });
			return new Response(page, { headers: { ...headers, "Content-Encoding": encoding } });
		})
		.put(`${PATHS.exports}/:fileName{.+}`, async (call) => {
			const upload = { ...(await fileNamed(call)), ...readUploadHeaders(call) };
			await storeUpload(database, { ...upload, bytes: await readBytes(call, MAX_FILE_BYTES) });
			onUpload();
			return call.body(null, 204);
		})
		.get(`${PATHS.exports}/:fileName/meta`, async (call) => {
			const file = await fileNamed(call);
			return call.json(await metaOf(database, file, file.deviceId));
		})
		.get(PATHS.appInfo, async (call) => {
			await authorise(call, "signedIn");
			return call.json(await getAppInfo(database));
		});
}
