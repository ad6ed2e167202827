import { z } from "zod";
import { dateTimeSchema } from "./accounts";
import { idSchema, readableOf, spareTextSchema } from "./lenient";

export const CAPTURE_TYPE_IDS = [
	"check",
	"directOrder",
	"labelPick",
	"orderProposal",
	"priceChange",
	"inventory",
	"promotion",
	"competitorPrice",
	"sale",
	"goodsIn",
	"goodsOut",
	"transfer",
] as const;

export const CAPTURE_TYPE_NAMES: Record<CaptureTypeId, string> = {
	check: "Check",
	directOrder: "Direct order",
	labelPick: "Labels",
	orderProposal: "Order proposal",
	priceChange: "Price change",
	inventory: "Inventory",
	promotion: "Promotion",
	competitorPrice: "Competitor price",
	sale: "Sale",
	goodsIn: "Goods in",
	goodsOut: "Goods out",
	transfer: "Transfer",
};

export const captureTypeSchema = z.object({
	id: z.enum(CAPTURE_TYPE_IDS),
	enabled: z.boolean(),
	fields: z.object({ qty: z.boolean(), note: z.boolean(), lot: z.boolean(), expiry: z.boolean() }),
	allowUnknown: z.boolean(),
	repeatAdds: z.boolean().default(true),
	filePrefix: z.string(),
	/** Both are shown unless they are false. */
	showStock: z.boolean().optional(),
	showCost: z.boolean().optional(),
});

const wholeNumber = (least: number, most: number): z.ZodInt =>
	z.int(`Expected a whole number from ${least} to ${most}`).min(least).max(most);

export const weightRuleSchema = z.object({
	prefixes: z.array(z.string().regex(/^\d{2,3}$/, "Expected a prefix of 2 or 3 digits")).optional(),
	itemDigits: wholeNumber(1, 9).optional(),
	valueKind: z.enum(["weight", "price", "count"]),
	decimals: wholeNumber(0, 5).optional(),
	valueDigits: wholeNumber(1, 7).optional(),
});

/** The phone reads its stored settings again, and the mark has to outlive that. */
const keptWeightRuleSchema = weightRuleSchema.extend({ isUnreadable: z.literal(true).optional() });

/** Were a rule that can't be read just left out, the default one would take its prices for weights. */
function readWeightRule(value: unknown): WeightRule {
	const prefixes = z.object({ prefixes: z.array(idSchema) }).safeParse(value).data?.prefixes;
	return (
		keptWeightRuleSchema.safeParse(value).data ?? {
			prefixes,
			valueKind: "weight",
			isUnreadable: true,
		}
	);
}

/** Only what the app can't do without may void the settings, since a licence change comes with them. */
export const settingsSchema = z.object({
	company: z.object({
		id: idSchema,
		name: spareTextSchema,
		catalogueVersion: z.int(),
		settingsVersion: z.int(),
	}),
	device: z.object({
		id: idSchema,
		companyId: spareTextSchema,
		label: spareTextSchema,
		pinHash: spareTextSchema,
		licenceValidUntil: dateTimeSchema,
		exportTarget: z
			.object({ kind: z.literal("bucketPath"), path: z.string() })
			.catch({ kind: "bucketPath", path: "" }),
		formerCompanyIds: readableOf(idSchema).optional().catch(undefined),
	}),
	captureTypes: readableOf(captureTypeSchema),
	weightRules: z
		.unknown()
		.transform((rules) => [rules].flat().filter(Boolean).map(readWeightRule))
		.optional(),
});

export type CaptureType = z.infer<typeof captureTypeSchema>;
export type CaptureTypeId = CaptureType["id"];
export type WeightRule = z.infer<typeof keptWeightRuleSchema>;
export type Settings = z.infer<typeof settingsSchema>;
