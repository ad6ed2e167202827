import type { Selectable } from "kysely";
import type { Queries } from "@/server/database/database";
import type { Tables } from "@/server/database/tables";
import { FIRST_OF_SESSION } from "./received";

export interface FileFilter {
	ids?: number[];
	captureType?: string;
	deviceId?: string;
	isImported?: boolean;
	from?: number;
	until?: number;
	/** The last id of the page before. */
	before?: number;
}

export interface FoundFile extends Selectable<Tables["files"]> {
	/** Null for a device that has moved to another company. */
	deviceLabel: string | null;
	repeats: string | null;
}

/** Newest first. */
export function findFiles(
	queries: Queries,
	companyId: string,
	{ ids, captureType, deviceId, isImported, from, until, before }: FileFilter,
	count: number,
): Promise<FoundFile[]> {
	let files = queries.selectFrom("files").where("files.companyId", "=", companyId);
	if (ids) files = files.where("files.id", "in", [0, ...ids]);
	if (captureType) files = files.where("captureType", "=", captureType);
	if (deviceId) files = files.where("deviceId", "=", deviceId);
	if (isImported !== undefined)
		files = files.where("importedAt", isImported ? "is not" : "is", null);
	if (from !== undefined) files = files.where("receivedAt", ">=", from);
	if (until !== undefined) files = files.where("receivedAt", "<", until);
	if (before !== undefined) files = files.where("files.id", "<", before);
	return files
		.selectAll()
		.select(FIRST_OF_SESSION)
		.select((select) =>
			select
				.selectFrom("devices")
				.select("label")
				.whereRef("devices.id", "=", "files.deviceId")
				.whereRef("devices.companyId", "=", "files.companyId")
				.as("deviceLabel"),
		)
		.orderBy("files.id", "desc")
		.limit(count)
		.execute();
}
