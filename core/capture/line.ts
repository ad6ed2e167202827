import type { Unit } from "@/core/catalogue/item";
import type { Source } from "@/core/codes/rawRead";
import type { Day } from "@/core/days";
import { formatDecimal, ONE, type Thousandths } from "@/core/decimal";
import { pluralise, formatCount } from "@/core/format";

/** It keeps its own description and unit, so that no change of the catalogue changes it. */
export interface Line {
	seq: number;
	code: string;
	description: string;
	unit: Unit;
	itemKnown: boolean;
	qty: Thousandths;
	note: string | null;
	lot: string | null;
	expiry: Day | null;
	scannedAt: number;
	source: Source;
}

/** A read, or a change to one, that is in no line: an entry of the "not counted" list. */
export interface Miss {
	id: number;
	what: string;
	why: string;
	/** Still on screen for the operator to decide. It is stored so that a kill can't lose it. */
	waiting: boolean;
}

export interface Totals {
	lines: number;
	pieces: Thousandths;
	kilograms: Thousandths;
	notCounted: number;
}

export const NO_TOTALS: Totals = { lines: 0, pieces: 0, kilograms: 0, notCounted: 0 };

export function formatNumber(qty: Thousandths): string {
	if (qty % ONE === 0) return formatCount(qty / ONE);
	const [whole, fraction] = formatDecimal(qty, 3).split(".");
	return `${formatCount(whole)}.${fraction.replace(/0+$/, "")}`;
}

export function formatQuantity(qty: Thousandths, unit: Unit): string {
	return unit === "kg" ? `${formatDecimal(qty, 3)} kg` : formatNumber(qty);
}

export function nameOf(line: Pick<Line, "code" | "description">): string {
	return line.description || line.code;
}

export function formatTotals({ lines, pieces, kilograms }: Totals): string {
	const weight = formatQuantity(kilograms, "kg");
	const sum = formatNumber(pieces + kilograms);
	const total =
		kilograms === 0
			? sum
			: pieces === 0
				? weight
				: `${sum} (${formatNumber(pieces)} pc, ${weight})`;
	return `${pluralise(lines, "line")} · total ${total}`;
}
