import type { WireItem } from "@/contract/catalogue";
import type { CaptureType, CaptureTypeId, WeightRule } from "@/contract/settings";
import { grocerItems } from "./grocer";
import { hardwareItems } from "./hardware";

export const DEMO_ACCOUNT = { email: "demo@example.com", password: "demo", pin: "1234" };

export interface DemoCompany {
	id: string;
	name: string;
	captureTypes: CaptureType[];
	weightRules: WeightRule[];
	items: WireItem[];
}

const TYPES: [CaptureTypeId, filePrefix: string, fields: string, allowUnknown: boolean][] = [
	["check", "CHK", "qty note", true],
	["directOrder", "ORD", "qty note", false],
	["labelPick", "LBL", "qty", false],
	["orderProposal", "PRP", "qty note", false],
	["priceChange", "PRC", "note", false],
	["inventory", "INV", "qty note", true],
	["promotion", "PRM", "note expiry", false],
	["competitorPrice", "CMP", "note", true],
	["sale", "SAL", "qty", false],
	["goodsIn", "GIN", "qty lot expiry note", true],
	["goodsOut", "GOT", "qty lot note", false],
	["transfer", "TRF", "qty lot expiry note", false],
];

export function demoCaptureTypes(enabled?: CaptureTypeId[]): CaptureType[] {
	return TYPES.map(([id, filePrefix, fields, allowUnknown]) => ({
		id,
		enabled: enabled?.includes(id) ?? true,
		fields: {
			qty: fields.includes("qty"),
			note: fields.includes("note"),
			lot: fields.includes("lot"),
			expiry: fields.includes("expiry"),
		},
		allowUnknown,
		repeatAdds: true,
		filePrefix,
		// That screen is held up in someone else's shop.
		showCost: id !== "competitorPrice",
	}));
}

/** `items` takes the place of the first company's catalogue. */
export function demoCompanies(items: WireItem[] = grocerItems()): DemoCompany[] {
	return [
		{ id: "grocer", name: "Demo Grocer", captureTypes: demoCaptureTypes(), weightRules: [], items },
		{
			id: "hardware",
			name: "Demo Hardware",
			captureTypes: demoCaptureTypes([
				"check",
				"directOrder",
				"inventory",
				"goodsIn",
				"goodsOut",
				"transfer",
			]),
			weightRules: [],
			items: hardwareItems(),
		},
	];
}
