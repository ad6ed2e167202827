import { fold } from "@/contract/fold";
import { type Item, itemOf } from "@/contract/item";
import type { Pause } from "@/core/ports";
import { isReplaced, type Layers, lookUp } from "./lookup";
import { isItemRow } from "./row";
import { textCount, ROWS_PER_TEXT } from "./segmentFormat";

const MAX_TEXTS_AT_ONCE = 8;

export interface SearchRequest {
	query: string;
	limit: number;
	signal?: { readonly aborted: boolean };
}

/** The numbers of the lines that hold every needle. */
function* matchingLines(text: string, needles: string[]): Generator<number> {
	let line = 0;
	let lineStart = 0;
	for (let from = 0; ;) {
		// No line before the furthest next occurrence can hold them all, so jump to that one.
		let furthest = -1;
		let nearest = text.length;
		for (const needle of needles) {
			const at = text.indexOf(needle, from);
			if (at < 0) return;
			if (at > furthest) furthest = at;
			if (at < nearest) nearest = at;
		}
		from = text.lastIndexOf("\n", furthest) + 1;
		if (nearest < from) continue;
		for (; lineStart < from; line++) lineStart = text.indexOf("\n", lineStart) + 1;
		yield line;
		from = text.indexOf("\n", furthest) + 1;
	}
}

/** Items with that very code come first, then those where every word starts a word, then the rest. */
export async function search(
	layers: Layers,
	{ query, limit, signal }: SearchRequest,
	pace: Pause,
): Promise<Item[]> {
	const words = [...new Set(fold(query).split(/\s+/))].filter((word) => word !== "");
	if (words.length === 0) return [];
	const best = {
		needles: words.map((word) => ` ${word}`),
		items: await lookUp(layers, query.trim()),
	};
	const rest = { needles: words, items: [] as Item[] };
	const listed = new Set(best.items.map((item) => item.code));

	async function collect(layer: number, file: number, text: string): Promise<void> {
		for (const { needles, items } of [best, rest]) {
			const isFull = (): boolean =>
				best.items.length + (items === rest.items ? items.length : 0) >= limit;
			if (isFull()) return;
			for (const line of matchingLines(text, needles)) {
				await pace();
				const number = file * ROWS_PER_TEXT + line;
				const row = await layers[layer].row(number);
				if (!isItemRow(row) || listed.has(row[0])) continue;
				if (await isReplaced(layers, layer, number, row[0])) continue;
				listed.add(row[0]);
				items.push(itemOf(row));
				if (isFull()) return;
			}
		}
	}

	for (const [layer, reader] of layers.entries()) {
		const count = textCount(reader.segment.rowCount);
		// A common word fills the list from the first file; a rare one needs them all.
		for (let file = 0, batch = 1; file < count; batch = Math.min(2 * batch, MAX_TEXTS_AT_ONCE)) {
			if (best.items.length >= limit || signal?.aborted) break;
			const reads = Array.from({ length: Math.min(batch, count - file) }, (_, at) =>
				reader.searchText(file + at),
			);
			for (const text of await Promise.all(reads)) await collect(layer, file++, text).then(pace);
		}
	}
	return [...best.items, ...rest.items].slice(0, limit);
}
