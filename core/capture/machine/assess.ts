import type { Unit } from "@/contract/catalogue";
import { divideRounded, ONE, type Thousandths } from "@/contract/decimal";
import type { CaptureType } from "@/contract/settings";
import { formatCount, truncate } from "@/contract/wording";
import { MAX_QTY, totalOf } from "@/core/capture/fields/quantity";
import type { Match } from "@/core/capture/match";
import {
	acceptanceKey,
	INVALID_CODE,
	type ItemResolution,
	type Likely,
	lineCodeOf,
	NOT_IN_CATALOGUE,
} from "@/core/capture/resolution";
import type { ScaleLabel } from "@/core/codes/scaleLabel";
import type { PendingLines } from "./pendingLines";

/** Why saving a read would be a guess, and what the operator can do about it. */
export interface HoldReason {
	why: string;
	needs:
		| "choice"
		| "quantity"
		| "saveLine"
		/** A yes to the item that is offered, which Save line also gives. */
		| "yes"
		| "numberOrSaveLine"
		/** A yes or no to what was typed ahead. */
		| "owner"
		| "anotherRead"
		| "retry";
}

export interface Assessment {
	unit: Unit;
	/** What the label says: pieces, kilograms or packs. */
	labelledQty: Thousandths | null;
	/** What one counts for, when the quantity counts packs. */
	pack: Thousandths | null;
	/** Set for a serial number that is new to the session. */
	serialKey: string | null;
	/** Set for a likely form that the operator has yet to accept. */
	acceptance: string | null;
	holds: HoldReason[];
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
		return !item.salePrice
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
	{ gs1, scale, likely }: ItemResolution,
	match: Match | null,
	unit: Unit,
	type: CaptureType,
): Labelled {
	if (scale && match) return scaleQuantity(scale, match, type);
	if (unit === "kg" && gs1?.weight !== undefined) return { qty: gs1.weight, isWeight: true };
	// The label of an unlisted case counts cases, of nobody knows what size.
	const countsUnits = !likely?.isCase && (unit === "pc" || Boolean(match?.pack));
	return { qty: countsUnits ? (gs1?.count ?? null) : null };
}

function itemHold(
	{ code, matches }: ItemResolution,
	type: CaptureType,
	lines: PendingLines,
): HoldReason | null {
	if (matches.length > 0)
		return { why: `${formatCount(matches.length)} items share this code`, needs: "choice" };
	if (type.allowUnknown && lines.countsAsUnknown(code)) return null;
	return {
		why: NOT_IN_CATALOGUE,
		needs: type.allowUnknown ? "numberOrSaveLine" : "anotherRead",
	};
}

function offerHold({ reason, isCase }: Likely, { item }: Match, asksPieces: boolean): HoldReason {
	const name = truncate(item.description || item.code, 30);
	return asksPieces
		? {
				why: `This seems to be a case of ${name}. Type the ${item.unit === "kg" ? "weight" : "number of pieces"}`,
				needs: "quantity",
			}
		: { why: `Is this ${isCase ? "a case of " : ""}${name}? ${reason}`, needs: "yes" };
}

function quantityHoldReason(
	labelled: Labelled,
	isUsable: boolean,
	needsWeight: boolean,
): string | undefined {
	if (labelled.fault) return labelled.fault;
	if (labelled.qty === 0) return "The label's value is zero";
	if (labelled.qty !== null && !isUsable) return "The label's quantity is too large";
	return !isUsable && needsWeight ? "This item is counted by weight" : undefined;
}

/** `match` is null while the item is unknown or not yet chosen. */
export function assess(
	resolution: ItemResolution,
	match: Match | null,
	type: CaptureType,
	lines: PendingLines,
): Assessment {
	const { gs1, likely } = resolution;
	const unit = match?.item.unit ?? (gs1?.weight === undefined ? "pc" : "kg");
	const labelled = labelledQuantity(resolution, match, unit, type);
	const pack = labelled.isWeight || likely?.isCase ? null : (match?.pack ?? null);
	const isUsable =
		labelled.qty !== null && labelled.qty > 0 && totalOf(labelled.qty, pack) <= MAX_QTY;
	const serialKey = gs1?.serial ? `${lineCodeOf(resolution, match)} ${gs1.serial}` : null;
	const isRepeat = serialKey !== null && lines.countsSerial(serialKey);

	const holds: HoldReason[] = [];
	const aboutItem = match ? null : itemHold(resolution, type, lines);
	if (aboutItem) holds.push(aboutItem);
	const asksPieces = Boolean(match && likely?.isCase && type.fields.qty && !isUsable);
	const offered = match && likely && !asksPieces ? acceptanceKey(likely, match.item.code) : null;
	const acceptance = offered && !lines.stored.hasAccepted(offered) ? offered : null;
	if (acceptance || asksPieces) holds.push(offerHold(likely!, match!, asksPieces));
	if (resolution.wrongCheckDigit) holds.push({ why: INVALID_CODE, needs: "saveLine" });
	if (isRepeat)
		holds.push({ why: `Serial number ${gs1!.serial} is already counted`, needs: "saveLine" });
	// A lot that may hold the next field too has to be looked at, whatever the quantity.
	if (gs1?.runsOn && (gs1.lot || !gs1.lostCount))
		holds.push({
			why: "The label's fields seem to have run together. Check them",
			needs: "saveLine",
		});
	const why = quantityHoldReason(labelled, isUsable, unit === "kg" && !pack && type.fields.qty);
	if (gs1?.lostCount) holds.push({ why: "The label's count can't be read", needs: "quantity" });
	else if (why && !asksPieces)
		holds.push({ why, needs: type.fields.qty ? "quantity" : "saveLine" });
	return {
		unit,
		labelledQty: isUsable ? labelled.qty : null,
		pack,
		serialKey: isRepeat ? null : serialKey,
		acceptance,
		holds,
	};
}
