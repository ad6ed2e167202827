import { z } from "zod";
import { dateTimeSchema } from "@/contract/accounts";
import type { ItemRow, WireItem } from "@/contract/catalogue";
import { formatDecimal } from "@/contract/decimal";
import { readCode, readWireItem } from "@/contract/readItem";
import { messageOf, truncate } from "@/contract/wording";
import { refuse } from "@/server/errors";
import { UNSTORABLE } from "@/server/inputs";
import { letOthersRun } from "@/server/turns";
import type { ItemFields } from "./draft";
import type { CatalogueChange } from "./publish";
import { BATCH_ROWS } from "./revisions";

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

export type ItemReader = (item: unknown) => [code: string, item: ItemFields];

const formatPrice = (cents: number | null): string | null =>
	cents === null ? null : formatDecimal(cents, 2);

function wireItemOf(row: ItemRow): WireItem {
	const [code, description, salePrice, costPrice, promoPrice, stock, unit, altCodes, packs] = row;
	return {
		code,
		altCodes: altCodes ?? [],
		description,
		salePrice: formatDecimal(salePrice, 2),
		costPrice: formatPrice(costPrice),
		promoPrice: formatPrice(promoPrice),
		stock: formatDecimal(stock, 3),
		unit,
		packs: packs?.map((pack) => ({ code: pack.code, qty: formatDecimal(pack.qty, 3) })),
	};
}

export function storableCode(value: unknown): string {
	const code = readCode("code", value);
	if (UNSTORABLE.test(code))
		throw new Error("code should be text without NUL or broken characters");
	return code;
}

/** One spelling for each item, so that `2,5` and `2.50` are no change. */
const readCheckedItem: ItemReader = (value) => {
	const item = wireItemOf(readWireItem(value));
	// Phones don't use it, so a time that can't be read gives way to that of the publication.
	const updatedAt = dateTimeSchema.safeParse((value as WireItem).updatedAt).data;
	return [storableCode(item.code), { ...item, updatedAt }];
};

/** Of two items with one code the later wins, and an item wins over its removal. */
export async function readChange(
	{ items, removed }: z.infer<typeof catalogueChangeSchema>,
	readItem = readCheckedItem,
): Promise<CatalogueChange> {
	const change: CatalogueChange = new Map();
	const readRemoval = (code: unknown): [string, null] => [storableCode(code), null];
	for (const [name, list, read] of [
		["Removed code", removed, readRemoval],
		["Item", items, readItem],
	] as const) {
		for (const [index, value] of list.entries()) {
			try {
				const [code, item] = read(value);
				change.set(code, item);
			} catch (error) {
				const code = (value as Partial<WireItem> | null)?.code;
				const which = typeof code === "string" && code ? ` (${truncate(code, 40)})` : "";
				refuse(400, `${name} ${index + 1}${which}: ${messageOf(error)}`);
			}
			if ((index + 1) % BATCH_ROWS === 0) await letOthersRun();
		}
	}
	return change;
}
