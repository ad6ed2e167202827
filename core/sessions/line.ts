import type { Unit } from "@/contract/catalogue";
import type { Cents, Thousandths } from "@/contract/decimal";
import type { Source } from "@/core/codes/rawRead";
import type { Day } from "@/core/days";

/** It keeps its own description, unit and sale price, so that no change of the catalogue changes it. */
export interface Line {
	seq: number;
	code: string;
	description: string;
	unit: Unit;
	itemKnown: boolean;
	salePrice: Cents | null;
	qty: Thousandths;
	note: string | null;
	lot: string | null;
	expiry: Day | null;
	scannedAt: number;
	source: Source;
}

export type MergeFields = Pick<Line, "code" | "lot" | "expiry">;

export function mergeKey({ code, lot, expiry }: MergeFields): string {
	return lot === null && expiry === null ? code : `${code}\0${lot ?? ""}\0${expiry ?? ""}`;
}

export function isEarlier(line: Line, other: Line): boolean {
	return line.scannedAt === other.scannedAt
		? line.seq < other.seq
		: line.scannedAt < other.scannedAt;
}

export function nameOf(line: Pick<Line, "code" | "description">): string {
	return line.description || line.code;
}
