import type { LikelyForm } from "@/core/codes/forms";
import type { Gs1Label } from "@/core/codes/gs1/label";
import type { ScaleLabel } from "@/core/codes/scaleLabel";
import type { Match } from "./match";

export const INVALID_CODE = "Invalid code, scan again";
export const NOT_IN_CATALOGUE = "Item not in catalogue";

/** Why a read's item is only offered. */
export interface Likely extends Pick<LikelyForm, "name" | "reason" | "isCase"> {
	/** A yes holds for every item, not only for this one. */
	isLayout?: boolean;
	/** What the read is if it is not that item. */
	otherwise: ItemResolution | Refusal;
}

/** A read that names an item. It has no match if the item is unknown, and several if they share the code. */
export interface ItemResolution {
	kind: "item";
	code: string;
	matches: Match[];
	/** The catalogue spells the code just so. */
	isExact?: boolean;
	likely?: Likely;
	gs1?: Gs1Label;
	scale?: ScaleLabel;
	wrongCheckDigit?: boolean;
	/** Neither a catalogue code, a GTIN nor GS1 data. */
	isPlainText?: boolean;
}

export interface Refusal {
	kind: "refused";
	code: string;
	why: string;
	isPlainText?: boolean;
}

/** What a read means, once the catalogue has been asked. */
export type Resolution =
	| ItemResolution
	/** A label with a lot, an expiry or a quantity, but no item. */
	| { kind: "details"; code: string; gs1: Gs1Label }
	| Refusal;

/** The code that the read's line gets. */
export function lineCodeOf(resolution: ItemResolution, match: Match | null): string {
	return match?.item.code ?? resolution.code;
}

export function namesCatalogueItem(resolution: Resolution): resolution is ItemResolution {
	return resolution.kind === "item" && resolution.matches.length > 0 && !resolution.wrongCheckDigit;
}

export function isPlainText(resolution: Resolution): boolean {
	return resolution.kind !== "details" && resolution.isPlainText === true;
}

/** What a session records once the operator has said yes to a likely form. */
export function acceptanceKey(
	{ name, isLayout }: Pick<Likely, "name" | "isLayout">,
	itemCode = "",
): string {
	return isLayout ? name : `${name} ${itemCode}`;
}
