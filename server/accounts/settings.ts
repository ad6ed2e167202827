import { z } from "zod";
import type { AppInfo } from "@/contract/accounts";
import type { Settings } from "@/contract/settings";
import { atomically, type Queries } from "@/server/database/database";
import { exportTargetOf } from "@/server/files/names";
import { versionSchema } from "@/server/inputs";
import { DEVICE_SETTINGS_VERSION } from "./callers";
import { getCompany } from "./companies";
import { formerCompanyIdsOf } from "./devices";
import { listChanges, record } from "./history";

export const appInfoChangeSchema = z
	.strictObject({ latestVersion: versionSchema, minVersion: versionSchema })
	.partial();

/** The version is read first, so a change that falls between these queries is sent again. */
export async function settingsOf(queries: Queries, deviceId: string): Promise<Settings> {
	const { captureTypeIds, settingsVersion, ...device } = await queries
		.selectFrom("devices")
		.innerJoin("companies", "companies.id", "devices.companyId")
		.select(["devices.id", "companyId", "label", "pinHash", "licenceValidUntil", "captureTypeIds"])
		.select(DEVICE_SETTINGS_VERSION)
		.where("devices.id", "=", deviceId)
		.executeTakeFirstOrThrow();
	const company = await getCompany(queries, device.companyId);
	const { id, name, catalogueVersion, captureTypes, weightRules } = company;
	const shown: string[] | null = captureTypeIds === null ? null : JSON.parse(captureTypeIds);
	return {
		company: { id, name, catalogueVersion, settingsVersion },
		device: {
			...device,
			exportTarget: { kind: "bucketPath", path: exportTargetOf(company) },
			formerCompanyIds: await formerCompanyIdsOf(queries, deviceId),
		},
		captureTypes: captureTypes.map((type) => ({
			...type,
			enabled: type.enabled && (shown?.includes(type.id) ?? true),
		})),
		weightRules,
	};
}

export function getAppInfo(queries: Queries): Promise<AppInfo> {
	return queries
		.selectFrom("installation")
		.select(["latestAppVersion as latestVersion", "minAppVersion as minVersion"])
		.executeTakeFirstOrThrow();
}

export function changeAppInfo(
	database: Queries,
	{ latestVersion, minVersion }: z.infer<typeof appInfoChangeSchema>,
	by: string,
): Promise<AppInfo> {
	const changes = listChanges(
		latestVersion && `latest ${latestVersion}`,
		minVersion && `minimum ${minVersion}`,
	);
	return atomically(database, async (queries) => {
		if (changes) {
			await queries
				.updateTable("installation")
				.set({ latestAppVersion: latestVersion, minAppVersion: minVersion })
				.execute();
			await record(queries, by, null, `Changed the app's versions: ${changes}`);
		}
		return getAppInfo(queries);
	});
}
