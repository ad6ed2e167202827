import type { CaptureType, CaptureTypeId } from "@/contract/settings";

export const CAPTURE_TYPE_PURPOSES: Record<CaptureTypeId, string> = {
	check: "Check the shelf: scan an item to see its price",
	directOrder: "Order from the supplier: scan an item",
	labelPick: "Ask for shelf labels: scan each item that needs one",
	orderProposal: "Propose an order: scan what is running low",
	priceChange: "Change prices: scan an item",
	inventory: "Count the stock: scan an item",
	promotion: "Put items on offer: scan one",
	competitorPrice: "Note a competitor's prices: scan an item",
	sale: "Record a sale: scan each item sold",
	goodsIn: "Book in a delivery: scan an item",
	goodsOut: "Book goods out: scan an item",
	transfer: "Move goods to another place: scan an item",
};

export function allowsZero(id: CaptureTypeId): boolean {
	return id === "check" || id === "inventory";
}

/** The CSV has no price column. */
export function noteIsPrice(id: CaptureTypeId): boolean {
	return id === "priceChange" || id === "promotion" || id === "competitorPrice";
}

export function takesPrice({ id, fields }: CaptureType): boolean {
	return fields.note && noteIsPrice(id);
}

export function leadsWithPrice(id: CaptureTypeId): boolean {
	return id === "check" || id === "labelPick" || noteIsPrice(id);
}
