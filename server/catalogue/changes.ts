import { z } from "zod";
import { dateTimeSchema } from "@/contract/accounts";
import type { WireItem } from "@/contract/catalogue";
import { itemOf } from "@/contract/item";
import { readCode, readWireItem } from "@/contract/readItem";
import { messageOf, truncate } from "@/contract/wording";
import { refuse } from "@/server/errors";
import { UNSTORABLE } from "@/server/inputs";
import { forEachInTurns } from "@/server/turns";
import type { CatalogueChange } from "./draft";
import type { StoredItem } from "./storedItem";

export const MAX_CHANGE_BYTES = 64 * 2 ** 20;

/** The items are left to the phone's own reader, so the server takes just what a phone can read. */
export const catalogueChangeSchema = z.strictObject({
	items: z.array(z.unknown()).default([]),
	// Business systems fill unused cells with blanks.
	removed: z
		.array(z.unknown())
		.default([])
		.transform((codes) => codes.filter((code) => code !== "" && code !== null)),
});

export type ItemReader = (item: unknown) => StoredItem;

function storableCode(value: unknown): string {
	const code = readCode("code", value);
	if (UNSTORABLE.test(code))
		throw new Error("code should be text without NUL or broken characters");
	return code;
}

/** One spelling for each item, so that `2,5` and `2.50` are no change. */
export const readCheckedItem: ItemReader = (value) => {
	const item: StoredItem = itemOf(readWireItem(value));
	storableCode(item.code);
	// Phones don't use it, so a time that can't be read gives way to that of the publication.
	const { updatedAt } = value as WireItem;
	item.updatedAt = updatedAt ? dateTimeSchema.safeParse(updatedAt).data : undefined;
	return item;
};

/** Of two items with one code the later wins, and an item wins over its removal. */
export async function readChange(
	{ items, removed }: z.infer<typeof catalogueChangeSchema>,
	readItem = readCheckedItem,
): Promise<CatalogueChange> {
	const [byCode, removals] = [new Map<string, StoredItem>(), new Set<string>()];
	function addItem(value: unknown): void {
		const item = readItem(value);
		byCode.set(item.code, item);
		removals.delete(item.code);
	}
	for (const [name, list, add] of [
		["Removed code", removed, (code: unknown) => removals.add(storableCode(code))],
		["Item", items, addItem],
	] as const) {
		await forEachInTurns(list, (value, index) => {
			try {
				add(value);
			} catch (error) {
				const code = (value as Partial<WireItem> | null)?.code;
				const which = typeof code === "string" && code ? ` (${truncate(code, 40)})` : "";
				refuse(400, `${name} ${index + 1}${which}: ${messageOf(error)}`);
			}
		});
	}
	return { items: [...byCode.values()], removed: [...removals] };
}
