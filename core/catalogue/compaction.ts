import { codeHash } from "@/core/codes/codeKey";
import type { Pause } from "@/core/ports";
import type { Layers } from "./lookup";
import { isItemRow, type Row } from "./row";
import type { Segment } from "./segmentFormat";
import type { SegmentWriter } from "./segmentWriter";

/** Each segment is kept this many times as large as all newer ones, so there are only a few. */
const SIZE_RATIO = 4;
/** Few enough for the phone to decode within a frame. */
const ROWS_PER_RUN = 256;

/** The first of the newest segments that should become one, or null while all is in order. */
export function firstToMerge(segments: readonly Segment[]): number | null {
	let first: number | null = null;
	let newerRows = 0;
	for (let at = segments.length - 1; at >= 0; at--) {
		const { rowCount, hasPlainSpellings } = segments[at];
		if (newerRows * SIZE_RATIO >= rowCount || !hasPlainSpellings) first = at;
		newerRows += rowCount;
	}
	return first;
}

/** Runs of rows, each with a position for its first row that rises through all the layers. */
async function* runsOf(
	layers: Layers,
	from: number,
	pace: Pause,
): AsyncGenerator<[Row[], number, number]> {
	let position = 0;
	for (const [layer, reader] of layers.entries()) {
		for (let first = 0; layer >= from && first < reader.segment.rowCount; first += ROWS_PER_RUN) {
			await pace();
			yield [await reader.rows(first, ROWS_PER_RUN), position + first, layer];
		}
		position += reader.segment.rowCount;
	}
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
	const maps = Array.from({ length: 32 }, () => new Map<string, number>());
	const lastPositions = (code: string): Map<string, number> => maps[codeHash(code) >>> 27];
	for await (const [rows, position] of runsOf(layers, 1, pace)) {
		rows.forEach((row, at) => lastPositions(row[0]).set(row[0], position + at));
	}
	for await (const [rows, position, layer] of runsOf(layers, 0, pace)) {
		const keepsRemovals = olderRemain || layer === 0;
		await writer.add(
			rows.filter(
				(row, at) =>
					(lastPositions(row[0]).get(row[0]) ?? 0) <= position + at &&
					(keepsRemovals || isItemRow(row)),
			),
		);
	}
}
