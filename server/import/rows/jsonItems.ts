import { messageOf } from "@/contract/wording";
import { readCheckedItem } from "@/server/catalogue/changes";
import { forEachInTurns } from "@/server/turns";
import { type ListedItem, Listing } from "./listing";

// prettier-ignore
const OPTIONAL = ["altCodes", "description", "salePrice", "costPrice", "promoPrice", "stock", "unit", "packs"] as const;

const textsAmong = (values: unknown[]): string[] =>
	values.flatMap((value) =>
		typeof value === "string" || typeof value === "number" ? String(value) : [],
	);

/**
 * For items as the API has them. Their rows count from 1. Programs leave out what is empty, so in a
 * replace a field stays only if no item has it, as with a column.
 */
export async function listJsonItems(
	batches: AsyncIterable<unknown[]>,
	isReplace: boolean,
): Promise<Listing> {
	const listing = new Listing("last");
	const lacking = new Set(OPTIONAL);
	let row = 0;
	for await (const values of batches) {
		for (const value of values) {
			const given = Object(value) as Record<string, unknown>;
			row++;
			try {
				const item: ListedItem = Object.assign(readCheckedItem(value), { row, hasOwnCode: true });
				for (const field of OPTIONAL) {
					if (given[field] !== undefined) lacking.delete(field);
					else if (!isReplace) item[field] = undefined;
				}
				listing.add(item);
			} catch (error) {
				const codes = textsAmong([given.code, given.altCodes].flat());
				const [description = ""] = textsAmong([given.description]);
				listing.rejections.push({ row, cause: messageOf(error), description, codes });
			}
		}
	}
	await forEachInTurns(listing.items, (item) =>
		lacking.forEach((field) => (item[field] = undefined)),
	);
	return listing;
}
