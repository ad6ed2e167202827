import { formatNumber, formatQuantity } from "@/contract/amounts";
import type { Thousandths } from "@/contract/decimal";
import { pluralise } from "@/contract/wording";
import type { Line } from "./line";

export interface Totals {
	lines: number;
	pieces: Thousandths;
	kilograms: Thousandths;
}

export function totalsOfLines(lines: Iterable<Line>): Totals {
	const totals = { lines: 0, pieces: 0, kilograms: 0 };
	for (const { unit, qty } of lines) {
		totals.lines++;
		totals[unit === "kg" ? "kilograms" : "pieces"] += qty;
	}
	return totals;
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
