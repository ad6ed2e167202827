import { Hono } from "hono";
import { accepts } from "hono/accepts";
import type { ZodType } from "zod";
import {
	changeDevice,
	createDevice,
	type DeviceChange,
	deviceChangeSchema,
	issueQr,
	listDevices,
	newDeviceSchema,
	revokeDevice,
} from "@/server/accounts/devices";
import {
	endFormerDevice,
	listFormerDevices,
	moveDevice,
	moveSchema,
} from "@/server/accounts/moves";
import { permitDeviceChange } from "@/server/accounts/permissions";
import { barcodeSvg } from "@/server/barcodes";
import { type Call, type Env, readJson } from "@/server/http";
import type { Services } from "@/server/services";

const SVG = "image/svg+xml";

/** For managing devices. What a device itself calls is in phoneRoutes. */
export function deviceRoutes({ database, authorise }: Services): Hono<Env> {
	async function readChange<T extends DeviceChange>(
		call: Call,
		schema: ZodType<T>,
	): Promise<[T, by: string]> {
		const caller = await authorise(call, "manageCompany");
		const change = await readJson(call, schema);
		permitDeviceChange(caller, change);
		return [change, caller.email];
	}

	return new Hono<Env>()
		.basePath("/companies/:companyId")
		.get("/devices", async (call) => {
			await authorise(call, "manageCompany");
			return call.json(await listDevices(database, call.req.param("companyId")));
		})
		.post("/devices", async (call) => {
			const [device, email] = await readChange(call, newDeviceSchema);
			return call.json(
				await createDevice(database, call.req.param("companyId"), device, email),
				201,
			);
		})
		.patch("/devices/:deviceId", async (call) => {
			const [change, email] = await readChange(call, deviceChangeSchema);
			return call.json(await changeDevice(database, call.req.param(), change, email));
		})
		.post("/devices/:deviceId/qr", async (call) => {
			const { email } = await authorise(call, "manageCompany");
			const qr = await issueQr(database, call.req.param(), email);
			if (!accepts(call, { header: "Accept", supports: [SVG], default: "" })) return call.json(qr);
			return call.body(barcodeSvg("qrcode", JSON.stringify(qr)), 200, {
				"Content-Type": SVG,
			});
		})
		.post("/devices/:deviceId/revoke", async (call) => {
			const { email } = await authorise(call, "manageCompany");
			return call.json(await revokeDevice(database, call.req.param(), email));
		})
		.post("/devices/:deviceId/move", async (call) => {
			const { email } = await authorise(call, "reseller");
			const move = await readJson(call, moveSchema);
			return call.json(await moveDevice(database, call.req.param(), move, email));
		})
		.get("/former-devices", async (call) => {
			await authorise(call, "manageCompany");
			return call.json(await listFormerDevices(database, call.req.param("companyId")));
		})
		.delete("/former-devices/:deviceId", async (call) => {
			const { email } = await authorise(call, "manageCompany");
			await endFormerDevice(database, call.req.param(), email);
			return call.body(null, 204);
		});
}
