import { type Item, itemOf } from "@/contract/item";
import { codeHash, codeKey } from "@/core/codes/codeKey";
import { isItemRow, otherCodesOf } from "./row";
import type { SegmentReader } from "./segmentReader";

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
		for (const other of await layers[newer].rowsWithHash(hash)) {
			if (newer === layer && other <= number) continue;
			if ((await layers[newer].row(other))[0] === code) return true;
		}
	}
	return false;
}

export async function lookUp(layers: Layers, code: string): Promise<Item[]> {
	const hash = codeHash(code);
	const matches = (other: string): boolean => other === code || codeKey(other) === codeKey(code);
	const items: Item[] = [];
	const seen: string[] = [];
	for (let layer = layers.length - 1; layer >= 0; layer--) {
		const found = layers[layer].rowsWithHash(hash);
		const numbers = Array.isArray(found) ? found : await found;
		for (let at = numbers.length - 1; at >= 0; at--) {
			const row = await layers[layer].row(numbers[at]);
			if (seen.includes(row[0])) continue;
			seen.push(row[0]);
			if (!isItemRow(row)) continue;
			// Newer rows of a matching primary code have this hash too, so they would have been seen.
			const current =
				matches(row[0]) ||
				(otherCodesOf(row)?.some(matches) &&
					!(await isReplaced(layers, layer, numbers[at], row[0])));
			if (current) items.push(itemOf(row));
		}
	}
	return items;
}
