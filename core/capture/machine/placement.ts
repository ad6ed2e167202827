import type { Thousandths } from "@/contract/decimal";
import type { CaptureType } from "@/contract/settings";
import { noteIsPrice } from "@/core/capture/captureTypes";
import { type FieldValues, lengthOf, MAX_NOTE_LENGTH } from "@/core/capture/fields/fields";
import { MAX_QTY, totalOf } from "@/core/capture/fields/quantity";
import { lineCodeOf } from "@/core/capture/resolution";
import type { Line } from "@/core/sessions/line";
import type { PendingLines } from "./pendingLines";
import type { Read } from "./state";

export const MAX_LINES = 50_000;
const NOTE_JOINER = " / ";

/** Where a read went: the line as it was before, if there was one, and as it became. */
export interface Placement {
	before: Line | null;
	after: Line;
}

export function contributedQty({ assessment }: Read, { qty }: FieldValues): Thousandths {
	return totalOf(qty ?? assessment.labelledQty, assessment.pack);
}

/** What one read contributes, as a line that has no seq yet. */
function contributionOf(read: Read, values: FieldValues): Line {
	const item = read.match?.item;
	return {
		seq: 0,
		code: lineCodeOf(read.resolution, read.match),
		description: item?.description ?? "",
		unit: read.assessment.unit,
		itemKnown: item !== undefined,
		salePrice: item?.salePrice ?? null,
		qty: contributedQty(read, values),
		note: values.note,
		lot: values.lot,
		expiry: values.expiry,
		scannedAt: read.at,
		source: read.raw.source,
	};
}

function mergedNote(
	earlier: string | null,
	later: string | null,
	type: CaptureType,
): string | null {
	if (earlier === null || later === null || noteIsPrice(type.id)) return later ?? earlier;
	const framed = (note: string): string => NOTE_JOINER + note + NOTE_JOINER;
	return framed(earlier).includes(framed(later)) ? earlier : earlier + NOTE_JOINER + later;
}

function merged(line: Line, contribution: Line, type: CaptureType): Line | null {
	const qty = line.qty + contribution.qty;
	const note = mergedNote(line.note, contribution.note, type);
	const fits = qty <= MAX_QTY && (note === null || lengthOf(note) <= MAX_NOTE_LENGTH);
	return fits ? { ...line, qty, note, scannedAt: contribution.scannedAt } : null;
}

function joined(lines: PendingLines, contribution: Line, type: CaptureType): Placement | null {
	const before = type.repeatAdds ? lines.lastLike(contribution) : null;
	const after = before && merged(before, contribution, type);
	return after && { before, after };
}

export function joinsLine(
	lines: PendingLines,
	read: Read,
	values: FieldValues,
	type: CaptureType,
): boolean {
	return joined(lines, contributionOf(read, values), type) !== null;
}

/** Puts a read into a line. `ownSeq` is the one that it had before, if it has had a line of its own. */
export function place(
	lines: PendingLines,
	read: Read,
	values: FieldValues,
	type: CaptureType,
	ownSeq: number | null,
): Placement {
	const contribution = contributionOf(read, values);
	const placement = joined(lines, contribution, type) ?? { before: null, after: contribution };
	if (!placement.before) contribution.seq = ownSeq ?? lines.newSeq();
	lines.putLine(placement.after.seq, placement.after);
	return placement;
}

export function takeBack(lines: PendingLines, { before, after }: Placement): void {
	lines.putLine(after.seq, before);
}
