import type { Pause } from "@/core/ports";
import type { Layers } from "./lookup";
import { isItemRow, type Row } from "./row";
import type { Segment } from "./segment/format";
import type { SegmentWriter } from "./segment/writer";

/** The oldest segment is written anew once the others add this share to it, which bounds the disk. */
const SHARE_OF_OLDEST = 0.25;
/** Any other waits for this many times its rows, so that a row is copied only a few times. */
const MULTIPLE_OF_OTHERS = 3;
/** Each costs every lookup a little. */
const MAX_SEGMENTS = 10;

/** The first of the newest segments that should become one, or null while all is in order. */
export function firstToMerge(segments: readonly Segment[]): number | null {
	let first = segments.length > MAX_SEGMENTS ? MAX_SEGMENTS - 4 : null;
	let newerRows = 0;
	for (let at = segments.length - 1; at >= 0; at--) {
		const { rowCount, digest } = segments[at];
		const isDue = newerRows >= rowCount * (at === 0 ? SHARE_OF_OLDEST : MULTIPLE_OF_OTHERS);
		if (isDue || digest === undefined) first = Math.min(at, first ?? at);
		newerRows += rowCount;
	}
	return first;
}

/** Writes the rows of `layers` that still count. Removals are needed only while older segments remain. */
export async function mergeLayers(
	layers: Layers,
	olderRemain: boolean,
	writer: SegmentWriter,
	pace: Pause,
): Promise<void> {
	// The oldest layer is most of the rows, and replaces none of the others: it stays out of memory.
	// The rest are spread over several maps, since one large one holds the thread each time it grows.
	const maps = Array.from({ length: 128 }, () => new Map<string, number>());
	const lastPositions = (code: string): Map<string, number> =>
		maps[(code.charCodeAt(code.length - 2) * 10 + code.charCodeAt(code.length >> 1)) & 127];
	let position = layers[0].segment.rowCount;
	for (const layer of layers.slice(1)) {
		for await (const rows of layer.runs(pace))
			rows.forEach((row) => lastPositions(row[0]).set(row[0], position++));
	}
	position = 0;
	for (const layer of layers) {
		const keepsRemovals = olderRemain || layer === layers[0];
		const counts = (row: Row): boolean =>
			(lastPositions(row[0]).get(row[0]) ?? 0) <= position++ && (keepsRemovals || isItemRow(row));
		for await (const rows of layer.runs(pace)) await writer.add(rows.filter(counts));
	}
}
