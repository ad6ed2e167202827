import { z } from "zod";
import {
	CAPTURE_TYPE_IDS,
	type CaptureType,
	type CaptureTypeId,
	captureTypeSchema,
} from "@/contract/settings";
import { nameSchema } from "@/server/inputs";

const DEFAULTS: Record<CaptureTypeId, [filePrefix: string, fields: string, allowUnknown: boolean]> =
	{
		check: ["CHK", "qty note", true],
		directOrder: ["ORD", "qty note", false],
		labelPick: ["LBL", "qty", false],
		orderProposal: ["PRP", "qty note", false],
		priceChange: ["PRC", "note", false],
		inventory: ["INV", "qty note", true],
		promotion: ["PRM", "note expiry", false],
		competitorPrice: ["CMP", "note", true],
		sale: ["SAL", "qty", false],
		goodsIn: ["GIN", "qty lot expiry note", true],
		goodsOut: ["GOT", "qty lot note", false],
		transfer: ["TRF", "qty lot expiry note", false],
	};

const { fields, repeatAdds } = captureTypeSchema.shape;

/** An entry has no defaults, since what it leaves out stays as it was. */
export const captureTypeChangesSchema = z
	.array(
		z
			.strictObject({
				...captureTypeSchema.shape,
				fields: fields.strict().partial(),
				repeatAdds: repeatAdds.unwrap(),
				filePrefix: nameSchema,
			})
			.partial()
			.required({ id: true }),
	)
	.refine(
		(changes) => new Set(changes.map(({ id }) => id)).size === changes.length,
		"Expected each type only once",
	);

type CaptureTypeChange = z.infer<typeof captureTypeChangesSchema>[number];

function defaultCaptureType(id: CaptureTypeId): CaptureType {
	const [filePrefix, used, allowUnknown] = DEFAULTS[id];
	return {
		id,
		enabled: true,
		fields: {
			qty: used.includes("qty"),
			note: used.includes("note"),
			lot: used.includes("lot"),
			expiry: used.includes("expiry"),
		},
		allowUnknown,
		repeatAdds: true,
		filePrefix,
		// That screen is held up in someone else's shop.
		showCost: id !== "competitorPrice",
	};
}

/** The types that `ids` lists, each as it was or else as it starts, with its changes. */
export function changeCaptureTypes(
	before: CaptureType[],
	changes: CaptureTypeChange[],
	ids: readonly CaptureTypeId[] = CAPTURE_TYPE_IDS,
): CaptureType[] {
	return ids.map((id) => {
		const type = before.find((each) => each.id === id) ?? defaultCaptureType(id);
		const change = changes.find((each) => each.id === id);
		return { ...type, ...change, fields: { ...type.fields, ...change?.fields } };
	});
}
