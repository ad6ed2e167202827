import { z } from "zod";
import { dateTimeSchema } from "./accounts";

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

export const settingsSchema = z.object({
	company: z.object({
		id: z.string().min(1),
		name: z.string(),
		catalogueVersion: z.int(),
		settingsVersion: z.int(),
	}),
	device: z.object({
		id: z.string().min(1),
		companyId: z.string(),
		label: z.string(),
		pinHash: z.string(),
		licenceValidUntil: dateTimeSchema,
		exportTarget: z.object({ kind: z.literal("bucketPath"), path: z.string() }),
		formerCompanyIds: z.array(z.string()).optional(),
	}),
	captureTypes: z.array(captureTypeSchema),
	weightRules: z.array(weightRuleSchema).optional(),
});

export type CaptureType = z.infer<typeof captureTypeSchema>;
export type CaptureTypeId = CaptureType["id"];
export type WeightRule = z.infer<typeof weightRuleSchema>;
export type Settings = z.infer<typeof settingsSchema>;
