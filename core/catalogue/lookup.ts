import { type Item, itemOf } from "@/contract/item";
import { codeHash, codeKey, isHashedAsNumber, numberHash } from "@/core/codes/codeKey";
import type { Pause } from "@/core/ports";
import { isItemRow, otherCodesOf } from "./row";
import { numberTag, ROW_MASK, TAG_SHIFT } from "./segment/format";
import type { SegmentReader } from "./segment/reader";

/** Thousands of items may share a code such as "0". */
const ROWS_PER_STEP = 32;

/** The segments of a catalogue, oldest first. */
export type Layers = readonly SegmentReader[];

/** Whether a row stored after row `number` of `layer` changes or removes the item `code`. */
export async function isReplaced(
	layers: Layers,
	layer: number,
	number: number,
	code: string,
): Promise<boolean> {
	const hash = codeHash(code);
	for (let newer = layers.length - 1; newer >= layer; newer--) {
		const entries = await layers[newer].entriesWithHash(hash);
		for (let at = entries.length - 1; at >= 0; at--) {
			const other = entries[at] & ROW_MASK;
			if (newer === layer && other <= number) break;
			if ((await layers[newer].row(other))[0] === code) return true;
		}
	}
	return false;
}

/** Whether an item has this primary code. It trusts 40 bits of hash, so it is for counting only. */
export async function holdsItem(layers: Layers, code: string): Promise<boolean> {
	const number = +code;
	const hash = isHashedAsNumber(number) ? numberHash(number) : codeHash(code);
	for (let layer = layers.length - 1; layer >= 0; layer--) {
		const found = layers[layer].entriesWithHash(hash);
		const entries = Array.isArray(found) ? found : await found;
		for (let at = entries.length - 1; at >= 0; at--) {
			const tag = entries[at] >>> TAG_SHIFT;
			if (tag === 0) {
				const row = await layers[layer].row(entries[at]);
				if (row[0] === code) return isItemRow(row);
			} else if (tag === numberTag(code, number)) return true;
		}
	}
	return false;
}

export async function lookUp(layers: Layers, code: string, pace: Pause): Promise<Item[]> {
	const hash = codeHash(code);
	const matches = (other: string): boolean => other === code || codeKey(other) === codeKey(code);
	const items: Item[] = [];
	const seen = new Set<string>();
	for (let layer = layers.length - 1; layer >= 0; layer--) {
		const found = layers[layer].entriesWithHash(hash);
		const entries = Array.isArray(found) ? found : await found;
		for (let at = entries.length - 1; at >= 0; at--) {
			if (at % ROWS_PER_STEP === ROWS_PER_STEP - 1) await pace();
			const number = entries[at] & ROW_MASK;
			const row = await layers[layer].row(number);
			if (seen.has(row[0])) continue;
			seen.add(row[0]);
			if (!isItemRow(row)) continue;
			// Newer rows of a matching primary code have this hash too, so they would have been seen.
			const current =
				matches(row[0]) ||
				(otherCodesOf(row)?.some(matches) && !(await isReplaced(layers, layer, number, row[0])));
			if (current) items.push(itemOf(row));
		}
	}
	return items;
}
