import type { CaptureType } from "@/core/account/settings";
import type { Unit } from "@/core/catalogue/item";
import type { ScaleLabel } from "@/core/codes/scaleLabel";
import { divideRounded, ONE, type Thousandths } from "@/core/decimal";
import { MAX_QTY } from "./fields";
import type { Match } from "./match";
import { INVALID_CODE, type ItemResolution } from "./resolve";

export const UNKNOWN_ITEM = "Item not in catalogue";

/** Why saving a read would be a guess, and what the operator can do about it. */
export interface Doubt {
	why: string;
	needs: "quantity" | "saveLine" | "choice" | "anotherRead";
}

export interface Assessment {
	unit: Unit;
	/** What the label says: pieces, kilograms or packs. */
	labelledQty: Thousandths | null;
	/** What one counts for, when the quantity counts packs. */
	pack: Thousandths | null;
	doubts: Doubt[];
}

interface Labelled {
	qty: Thousandths | null;
	isWeight?: boolean;
	/** Why the label's quantity can't be used. */
	fault?: string;
}

function scaleQuantity(
	{ kind, value, decimals }: ScaleLabel,
	{ item }: Match,
	type: CaptureType,
): Labelled {
	const amount = divideRounded(value * ONE, 10 ** decimals);
	if (kind === "price") {
		return item.salePrice === 0
			? { qty: null, fault: "The label gives a price, but the item has no sale price" }
			: { qty: divideRounded(value * 100 * ONE, item.salePrice * 10 ** decimals), isWeight: true };
	}
	if ((kind === "weight") === (item.unit === "kg"))
		return { qty: amount, isWeight: kind === "weight" };
	const fault =
		kind === "weight" && type.fields.qty
			? "The label gives a weight, but the item is counted in pieces"
			: undefined;
	return { qty: null, fault };
}

function labelledQuantity(
	{ gs1, scale }: ItemResolution,
	match: Match | null,
	unit: Unit,
	type: CaptureType,
): Labelled {
	if (scale && match) return scaleQuantity(scale, match, type);
	if (unit === "kg" && gs1?.weight !== undefined) return { qty: gs1.weight, isWeight: true };
	const countsUnits = unit === "pc" || Boolean(match?.pack);
	return { qty: countsUnits ? (gs1?.count ?? null) : null };
}

/** `match` is null while the item is unknown or not yet chosen. */
export function assess(
	resolution: ItemResolution,
	match: Match | null,
	type: CaptureType,
): Assessment {
	const { gs1, matches } = resolution;
	const unit = match?.item.unit ?? (gs1?.weight === undefined ? "pc" : "kg");
	const labelled = labelledQuantity(resolution, match, unit, type);
	const pack = labelled.isWeight ? null : (match?.pack ?? null);
	const doubts: Doubt[] = [];
	const askForQuantity = (why: string): number =>
		doubts.push({ why, needs: type.fields.qty ? "quantity" : "saveLine" });

	if (!match && matches.length > 0)
		doubts.push({ why: `${matches.length} items share this code`, needs: "choice" });
	else if (!match)
		doubts.push({ why: UNKNOWN_ITEM, needs: type.allowUnknown ? "saveLine" : "anotherRead" });
	if (resolution.wrongCheckDigit) doubts.push({ why: INVALID_CODE, needs: "saveLine" });
	if (gs1?.runsOn)
		doubts.push({
			why: "The label's fields seem to have run together. Check them",
			needs: "saveLine",
		});

	const isUsable =
		labelled.qty !== null && labelled.qty > 0 && totalOf(labelled.qty, pack) <= MAX_QTY;
	if (labelled.fault) askForQuantity(labelled.fault);
	else if (labelled.qty === 0) askForQuantity("The label's value is zero");
	else if (labelled.qty !== null && !isUsable) askForQuantity("The label's quantity is too large");
	else if (!isUsable && unit === "kg" && !pack && type.fields.qty)
		askForQuantity("This item is counted by weight");
	return { unit, labelledQty: isUsable ? labelled.qty : null, pack, doubts };
}

export function totalOf(qty: Thousandths | null, pack: Thousandths | null): Thousandths {
	return pack === null ? (qty ?? ONE) : divideRounded((qty ?? ONE) * pack, ONE);
}

const WAYS_OUT: Record<Doubt["needs"], string> = {
	quantity: "Type the quantity.",
	saveLine: "Save line counts it anyway.",
	choice: "Choose one.",
	anotherRead: "Only catalogue items count here.",
};

export function formatDoubt({ why, needs }: Doubt): string {
	return `${why}. ${WAYS_OUT[needs]}`;
}
