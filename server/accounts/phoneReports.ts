import { z } from "zod";
import type { Queries } from "@/server/database/database";
import { versionSchema, wholeNumberSchema } from "@/server/inputs";
import type { DeviceCaller } from "./callers";

/** A report that can't be read must not cost a phone its settings. */
const reportSchema = z.object({
	appVersion: versionSchema.nullable().catch(null),
	heldCatalogueVersion: wholeNumberSchema.nullable().catch(null),
});

/** Notes what a phone says that it runs and holds. Most polls have no news, and write nothing. */
export async function noteReport(
	queries: Queries,
	caller: DeviceCaller,
	said: Record<keyof z.infer<typeof reportSchema>, string | undefined>,
): Promise<void> {
	if (said.appVersion === undefined) return;
	const report = reportSchema.parse(said);
	const isKnown =
		report.appVersion === caller.appVersion &&
		report.heldCatalogueVersion === caller.heldCatalogueVersion;
	if (!isKnown)
		await queries.updateTable("devices").set(report).where("id", "=", caller.deviceId).execute();
}
