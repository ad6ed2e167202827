import type { Pause } from "@/core/ports";
import type { Layers } from "./lookup";
import { isItemRow, type Row } from "./row";
import { fileCount, ROWS_PER_FILE, type Segment } from "./segmentFormat";
import type { SegmentWriter } from "./segmentWriter";

/** Each segment is kept this many times as large as all newer ones, so there are only a few. */
const SIZE_RATIO = 4;

/** The first of the newest segments that should become one, or null while they are in proportion. */
export function firstToMerge(segments: readonly Segment[]): number | null {
	let first: number | null = null;
	let newerRows = 0;
	for (let at = segments.length - 1; at >= 0; at--) {
		if (newerRows * SIZE_RATIO >= segments[at].rowCount) first = at;
		newerRows += segments[at].rowCount;
	}
	return first;
}

/** Each file's rows, with a number for its first row that rises through all the layers. */
async function* filesOf(
	layers: Layers,
	from: number,
	pace: Pause,
): AsyncGenerator<[Row[], number, number]> {
	let position = 0;
	for (const [layer, reader] of layers.entries()) {
		for (
			let file = 0;
			file < fileCount(reader.segment.rowCount);
			file++, position += ROWS_PER_FILE
		) {
			if (layer < from) continue;
			await pace();
			const rows = await reader.rowsOfFile(file);
			await pace();
			yield [rows, position, layer];
		}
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
	const lastPosition = new Map<string, number>();
	for await (const [rows, position] of filesOf(layers, 1, pace)) {
		rows.forEach((row, at) => lastPosition.set(row[0], position + at));
	}
	for await (const [rows, position, layer] of filesOf(layers, 0, pace)) {
		const keepsRemovals = olderRemain || layer === 0;
		await writer.add(
			rows.filter(
				(row, at) =>
					(lastPosition.get(row[0]) ?? 0) <= position + at && (keepsRemovals || isItemRow(row)),
			),
		);
	}
}
