import { z } from "zod";
import type { Queries } from "@/server/database/database";
import { withNewVersion } from "@/server/database/versions";
import { refuse } from "@/server/errors";
import { idSchema } from "@/server/inputs";
import { getCompany } from "./companies";
import {
	type Device,
	type DeviceKey,
	formerCompanyIdsOf,
	hashPin,
	NO_CREDENTIALS,
	pinSchema,
	updateDevice,
} from "./devices";
import { record } from "./history";

export const moveSchema = z.strictObject({ companyId: idSchema, pin: pinSchema });

/** The caller raises the device's settings version. */
export async function setFormerCompanies(
	queries: Queries,
	deviceId: string,
	companyIds: string[],
): Promise<void> {
	await queries.deleteFrom("formerCompanies").where("deviceId", "=", deviceId).execute();
	for (const companyId of new Set(companyIds)) {
		await getCompany(queries, companyId, 400);
		await queries.insertInto("formerCompanies").values({ deviceId, companyId }).execute();
	}
}

/** Its phones stay signed in. The old company's people know its PIN, QR code and password, so those end. */
export async function moveDevice(
	database: Queries,
	from: DeviceKey,
	{ companyId, pin }: z.infer<typeof moveSchema>,
	by: string,
): Promise<Device> {
	if (companyId === from.companyId) refuse(400, "The device is in that company already");
	await getCompany(database, companyId, 400);
	const { kind } = await database
		.selectFrom("installation")
		.select("kind")
		.executeTakeFirstOrThrow();
	const columns = {
		...(kind === "live" && NO_CREDENTIALS),
		companyId,
		pinHash: await hashPin(pin),
		captureTypeIds: null,
		heldCatalogueVersion: null,
	};
	return updateDevice(database, from, columns, async (queries) => {
		const formers = [...(await formerCompanyIdsOf(queries, from.deviceId)), from.companyId];
		const others = formers.filter((id) => id !== companyId);
		await setFormerCompanies(queries, from.deviceId, others);
		await record(queries, by, from.companyId, `Moved the device ${from.deviceId} away`);
		await record(queries, by, companyId, `Moved the device ${from.deviceId} here`);
	});
}

/** The devices that have left, and may still send this company the files that they made for it. */
export function listFormerDevices(queries: Queries, companyId: string): Promise<{ id: string }[]> {
	return queries
		.selectFrom("formerCompanies")
		.select("deviceId as id")
		.where("companyId", "=", companyId)
		.orderBy("deviceId")
		.execute();
}

export function endFormerDevice(database: Queries, key: DeviceKey, by: string): Promise<void> {
	return withNewVersion(database, async (queries, settingsVersion) => {
		const ended = await queries
			.deleteFrom("formerCompanies")
			.where((where) => where.and(key))
			.returning("deviceId")
			.executeTakeFirst();
		if (!ended) refuse(404, "This company has no such former device");
		await record(
			queries,
			by,
			key.companyId,
			`Ended the uploads of the former device ${key.deviceId}`,
		);
		await queries
			.updateTable("devices")
			.set({ settingsVersion })
			.where("id", "=", key.deviceId)
			.execute();
	});
}
