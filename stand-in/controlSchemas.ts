import { z } from "zod";
import { dateTimeSchema } from "@/contract/accounts";
import { captureTypeSchema, weightRuleSchema } from "@/contract/settings";

const version = z.string().regex(/^\d+(\.\d+)*$/, "Expected a version such as 1.2.0");

export const settingsChangeSchema = z
	.strictObject({
		/** The new list. What an entry leaves out stays as it was. */
		captureTypes: z.array(captureTypeSchema.partial().required({ id: true })),
		weightRules: z.array(weightRuleSchema),
		companyId: z.string(),
		formerCompanyIds: z.array(z.string()),
		licenceValidUntil: dateTimeSchema,
		latestVersion: version,
		minVersion: version,
	})
	.partial();

/** Items pass unchecked, so that the app's handling of bad ones can be tried. */
export const catalogueChangeSchema = z.strictObject({
	items: z.array(z.looseObject({ code: z.string() })).default([]),
	removed: z.array(z.string()).default([]),
});

export const EXPORT_FAULTS = ["refuse", "hang", "html", "dropAnswer", "wrongChecksum"] as const;

export const faultsSchema = z.strictObject({
	/** True is the same as "refuse". */
	exports: z.union([z.boolean(), z.enum(EXPORT_FAULTS)]),
	cataloguePage: z.int().nullable(),
	catalogueDelayMs: z.int().min(0).max(60_000),
	settings: z.boolean(),
	signInHangs: z.boolean(),
	/** Which tokens are refused. A renewal mends "access", and a sign-in "both". */
	expiredTokens: z.enum(["none", "access", "both"]),
});

export type SettingsChange = z.infer<typeof settingsChangeSchema>;
export type Faults = z.infer<typeof faultsSchema>;
