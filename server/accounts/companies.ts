import { isDeepStrictEqual } from "node:util";
import { z } from "zod";
import {
	CAPTURE_TYPE_NAMES,
	type CaptureType,
	type WeightRule,
	weightRuleSchema,
} from "@/contract/settings";
import { truncate } from "@/contract/wording";
import { scaleRuleFault } from "@/core/codes/scaleLabel";
import type { Queries } from "@/server/database/database";
import type { Tables } from "@/server/database/tables";
import { withNewVersion } from "@/server/database/versions";
import { FieldError, refuse } from "@/server/errors";
import { exportPathSchema } from "@/server/files/names";
import { ID_PATTERN, idSchema, nameSchema } from "@/server/inputs";
import type { AdministratorCaller } from "./callers";
import { captureTypeChangesSchema, changeCaptureTypes } from "./captureTypes";
import { listChanges, record } from "./history";
import { isReseller } from "./permissions";

const usableRuleSchema = weightRuleSchema.strict().superRefine((rule, context) => {
	const fault = scaleRuleFault(rule);
	if (fault) context.addIssue(fault);
});

export const companyChangeSchema = z
	.strictObject({
		name: nameSchema,
		exportPath: exportPathSchema,
		captureTypes: captureTypeChangesSchema,
		weightRules: z.array(usableRuleSchema).max(100),
	})
	.partial();

export const newCompanySchema = companyChangeSchema.extend({ id: idSchema, name: nameSchema });

export interface Company {
	id: string;
	name: string;
	exportPath: string;
	captureTypes: CaptureType[];
	weightRules: WeightRule[];
	catalogueVersion: number;
}

type CompanySettings = Omit<Company, "id" | "catalogueVersion">;

function columnsOf(
	{ name, exportPath, captureTypes, weightRules }: CompanySettings,
	settingsVersion: number,
): Omit<Tables["companies"], "id" | "catalogueVersion"> {
	return {
		name,
		exportPath,
		captureTypes: JSON.stringify(captureTypes),
		weightRules: JSON.stringify(weightRules),
		settingsVersion,
	};
}

export async function findCompany(queries: Queries, id: string): Promise<Company | undefined> {
	if (!ID_PATTERN.test(id)) return undefined;
	const row = await queries
		.selectFrom("companies")
		.select(["id", "name", "exportPath", "captureTypes", "weightRules", "catalogueVersion"])
		.where("id", "=", id)
		.executeTakeFirst();
	if (!row) return undefined;
	return {
		...row,
		captureTypes: JSON.parse(row.captureTypes),
		weightRules: JSON.parse(row.weightRules),
	};
}

/** `status` is 400 where the company is named in a body, and not in the path. */
export async function getCompany(queries: Queries, id: string, status = 404): Promise<Company> {
	const company = await findCompany(queries, id);
	return company ?? refuse(status, `There is no company "${truncate(id, 50)}"`);
}

/** All of them, or those of one administrator. */
export async function listCompanies(
	queries: Queries,
	caller?: AdministratorCaller,
): Promise<Pick<Company, "id" | "name">[]> {
	const all = await queries.selectFrom("companies").select(["id", "name"]).orderBy("id").execute();
	return all.filter(({ id }) => !caller || isReseller(caller) || caller.companyIds.includes(id));
}

/** It starts with all twelve types and an empty catalogue. */
export function createCompany(
	database: Queries,
	{ id, ...given }: z.infer<typeof newCompanySchema>,
	by: string,
): Promise<Company> {
	return withNewVersion(database, async (queries, version) => {
		if (await findCompany(queries, id))
			throw new FieldError("id", `There is a company "${id}" already`, 409);
		const captureTypes = changeCaptureTypes([], given.captureTypes ?? []);
		const settings = { exportPath: "incoming", weightRules: [], ...given, captureTypes };
		await queries
			.insertInto("companies")
			.values({ id, catalogueVersion: version, ...columnsOf(settings, version) })
			.execute();
		await queries
			.insertInto("catalogueVersions")
			.values({ companyId: id, version, lastSeq: 0, itemCount: 0 })
			.execute();
		await record(queries, by, id, `Added the company "${given.name}"`);
		return getCompany(queries, id);
	});
}

function describeChange(before: Company, after: Company): string {
	const types = after.captureTypes.filter(
		(type) => !before.captureTypes.some((was) => isDeepStrictEqual(was, type)),
	);
	return listChanges(
		after.name !== before.name && `the name to "${after.name}"`,
		after.exportPath !== before.exportPath && `the export path to "${after.exportPath}"`,
		...types.map(({ id }) => `the type ${CAPTURE_TYPE_NAMES[id]}`),
		!isDeepStrictEqual(after.weightRules, before.weightRules) && "the scale rules",
	);
}

export function updateCompany(
	database: Queries,
	id: string,
	change: (before: Company) => Partial<CompanySettings>,
	by: string,
): Promise<Company> {
	return withNewVersion(database, async (queries, version) => {
		const before = await getCompany(queries, id);
		const after = { ...before, ...change(before) };
		await queries
			.updateTable("companies")
			.set(columnsOf(after, version))
			.where("id", "=", id)
			.execute();
		const changes = describeChange(before, after);
		if (changes) await record(queries, by, id, `Changed ${changes}`);
		return after;
	});
}

export function changeCompany(
	database: Queries,
	id: string,
	{ captureTypes, ...change }: z.infer<typeof companyChangeSchema>,
	by: string,
): Promise<Company> {
	const changed = (before: Company): Partial<CompanySettings> => ({
		...change,
		...(captureTypes && { captureTypes: changeCaptureTypes(before.captureTypes, captureTypes) }),
	});
	return updateCompany(database, id, changed, by);
}
