import type { CaptureTypeId } from "@/core/account/settings";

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

export function allowsZero(id: CaptureTypeId): boolean {
	return id === "check" || id === "inventory";
}

/** The CSV has no price column. */
export function noteIsPrice(id: CaptureTypeId): boolean {
	return id === "priceChange" || id === "promotion" || id === "competitorPrice";
}
