import { QuestionError } from "@/server/import/choices";
import type { Mapping } from "@/server/import/fields";
import { type Column, columnsOf } from "./guess";
import { keysOf, wordsOf } from "./headerWords";
import { NOT_A_LOCATION, PLAIN_LOCATIONS } from "./plainHeaders";
import type { System } from "./systems";

/** The open columns that have one of the `list`'s headers with a location's name, by that name. */
function byLocation(
	columns: Column[],
	list: string | undefined,
	isPlain: boolean,
): Map<string, Column> {
	const found = new Map<string, Column>();
	if (!list) return found;
	const lead = list
		.split(",")
		.map((header) => wordsOf(header).join(" "))
		.join("|");
	const pattern = new RegExp(
		isPlain ? `^(?:${lead}) (.+)|(.+?) (?:${lead})$` : `^(?:${lead}) (.+)`,
	);
	for (const column of columnsOf(columns, undefined)) {
		const words = wordsOf(column.header);
		const [, after, before] = pattern.exec(words.join(" ")) ?? [];
		const isOther =
			isPlain && words.some((word) => /[?%]/.test(word) || keysOf(NOT_A_LOCATION).has(word));
		if ((after ?? before) && !isOther) found.set(after ?? before, column);
	}
	return found;
}

/** Where each location has its own stock or price column, takes those of the `chosen` one, or asks. */
export function chooseLocation(
	columns: Column[],
	given: Mapping,
	system: System | undefined,
	chosen: string | undefined,
): void {
	const headers = system ? system.locations : PLAIN_LOCATIONS;
	const isPriceGiven = given.salePrice ?? given.localPrice;
	const stocks = byLocation(columns, given.stock ? undefined : headers?.stock, !system);
	const prices = byLocation(columns, isPriceGiven ? undefined : headers?.localPrice, !system);
	const [allStock, allPrices] = [columnsOf(columns, "stock"), columnsOf(columns, "salePrice")];
	const names = new Set([
		...(allStock.length === 0 || stocks.size > 1 ? stocks.keys() : []),
		...(allPrices.length === 0 ? prices.keys() : []),
	]);
	if (names.size === 0 || chosen === "") return;
	// In a plain list, "Price B" may be anything.
	const [only] = system && names.size === 1 ? names : [""];
	const name = chosen === undefined ? only : wordsOf(chosen).join(" ");
	if (!names.has(name)) {
		const options = [...names].map((value) => ({
			value,
			label: [stocks, prices].flatMap((each) => each.get(value)?.name ?? []).join(" and "),
		}));
		throw new QuestionError({
			choice: "location",
			text: "The file has stock or prices by location. Which is this company's?",
			options: [...options, { value: "", label: "None of these" }],
		});
	}
	const [stock, price] = [stocks.get(name), prices.get(name)];
	if (price) price.field = allPrices.length > 0 ? "localPrice" : "salePrice";
	if (!stock) return;
	for (const column of allStock) column.field = null;
	stock.field = "stock";
}
