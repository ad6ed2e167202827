import type { CaptureType } from "@/core/account/settings";
import { formatCount } from "@/core/format";
import { noteIsPrice } from "./captureTypes";
import { lengthOf, MAX_NOTE_LENGTH, MAX_QTY } from "./fields";
import type { Line } from "./line";
import type { Change } from "./log";
import type { Sheet } from "./sheet";

export const MAX_LINES = 50_000;
const NOTE_JOINER = " / ";

/** What one read contributes. */
export type Share = Omit<Line, "seq">;

/** Where a share went: the line as it was before, if there was one, and as it became. */
export interface Placement {
	before: Line | null;
	after: Line;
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

function merged(line: Line, share: Share, type: CaptureType): Line | null {
	const qty = line.qty + share.qty;
	const note = mergedNote(line.note, share.note, type);
	const fits = qty <= MAX_QTY && lengthOf(note ?? "") <= MAX_NOTE_LENGTH;
	return fits ? { ...line, qty, note, scannedAt: share.scannedAt } : null;
}

/** Where a share goes, once the read's earlier placement, if it has one, has been taken back. */
export function place(
	sheet: Sheet,
	share: Share,
	type: CaptureType,
	earlier: Placement | null,
): Placement {
	const seqs = type.repeatAdds ? sheet.seqsLike(share).slice(-2) : [];
	const before = seqs
		.map((seq) => (seq === earlier?.after.seq ? earlier.before : sheet.line(seq)!))
		.filter((line) => line !== null)
		.pop();
	const after = before && merged(before, share, type);
	if (after) return { before, after };
	if (earlier && !earlier.before)
		return { before: null, after: { ...share, seq: earlier.after.seq } };
	if (!earlier && sheet.lineCount >= MAX_LINES) {
		throw new Error(`a session holds ${formatCount(MAX_LINES)} lines. Send it and start a new one`);
	}
	return { before: null, after: { ...share, seq: sheet.nextSeq } };
}

export function takeBack({ before, after }: Placement): Change {
	return before ? { kind: "line", line: before } : { kind: "dropLine", seq: after.seq };
}
