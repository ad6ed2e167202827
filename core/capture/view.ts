import type { Item, Unit } from "@/core/catalogue/item";
import type { Thousandths } from "@/core/decimal";
import type { ActiveRead } from "./activeRead";
import { totalOf } from "./assess";
import type { InputTexts } from "./draft";
import type { FieldErrors } from "./fields";
import { formatNumber, formatQuantity } from "./line";

/** The three sounds, each with its vibration. */
export type Signal = "saved" | "waiting" | "problem";

export interface Card {
	code: string;
	/** Null for an unknown item, and until one of `choices` is chosen. */
	item: Item | null;
	choices: Item[];
	/** What the read adds, such as "2 × 12 = 24"; null when that is not yet known. */
	added: string | null;
	/** Null until the read is stored. */
	lineTotal: string | null;
	/** Both figures are what the typed fields will make of the read. */
	isChanging: boolean;
}

export interface Messages {
	problem: string | null;
	waiting: string | null;
	remark: string | null;
	errors: FieldErrors;
}

export const NO_MESSAGES: Messages = { problem: null, waiting: null, remark: null, errors: {} };

export interface CaptureView extends Messages {
	card: Card | null;
	texts: InputTexts;
	/** What an empty quantity field stands for. */
	qtyHint: string;
	canUndo: boolean;
}

function formatAdded(qty: Thousandths | null, pack: Thousandths | null, unit: Unit): string {
	const total = formatQuantity(totalOf(qty, pack), unit);
	return pack === null
		? `+${total}`
		: `${formatNumber(totalOf(qty, null))} × ${formatNumber(pack)} = ${total}`;
}

/** `pending` is what has been typed for a stored read, but not yet applied. */
export function cardOf(read: ActiveRead, pending?: Pick<ActiveRead, "values" | "placement">): Card {
	const { resolution, match, assessment } = read;
	const { values, placement } = pending ?? read;
	const { unit, pack } = assessment;
	const isKnown = placement !== null || values.qty !== null;
	return {
		code: resolution.code,
		item: match?.item ?? null,
		choices: match ? [] : resolution.matches.map(({ item }) => item),
		added: isKnown ? formatAdded(values.qty, pack, unit) : null,
		lineTotal: placement && formatQuantity(placement.after.qty, unit),
		isChanging: pending !== undefined,
	};
}

export function qtyHintOf(read: ActiveRead | null): string {
	if (read && read.values.qty !== null) return formatNumber(read.values.qty);
	return read?.assessment.doubts.some(({ needs }) => needs === "quantity") ? "" : "1";
}
