import type { Queries } from "@/server/database/database";
import type { Tables } from "@/server/database/tables";

export type Version = Tables["catalogueVersions"];

/** Undefined for one that this database never published, or no longer keeps. */
export function findVersion(
	queries: Queries,
	companyId: string,
	version: number,
): Promise<Version | undefined> {
	return queries
		.selectFrom("catalogueVersions")
		.selectAll()
		.where((where) => where.and({ companyId, version }))
		.executeTakeFirst();
}

export function latestVersion(queries: Queries, companyId: string): Promise<Version> {
	return queries
		.selectFrom("catalogueVersions")
		.selectAll()
		.where("companyId", "=", companyId)
		.orderBy("version", "desc")
		.limit(1)
		.executeTakeFirstOrThrow();
}

export function versionBefore(
	queries: Queries,
	{ companyId, version }: Pick<Version, "companyId" | "version">,
): Promise<Version | undefined> {
	return queries
		.selectFrom("catalogueVersions")
		.selectAll()
		.where("companyId", "=", companyId)
		.where("version", "<", version)
		.orderBy("version", "desc")
		.limit(1)
		.executeTakeFirst();
}
