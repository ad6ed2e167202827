import { formatDecimal } from "@/contract/decimal";
import type { Catalogue } from "@/server/catalogue/revisions";
import type { SheetCell, Spreadsheet } from "@/server/spreadsheet";
import { stepsOf } from "@/server/turns";
import { type Total, type Totals, uncountedItems, uncountedTotal } from "./totals";

const HEADER = "code description unit counted stock difference cost differenceAtCost status files";

function statusOf({ item, shares }: Total): string {
	if (shares.length === 0) return "not counted";
	const flags = [!item && "not in catalogue", shares.length > 1 && "in several files"];
	return flags.filter(Boolean).join(", ") || "counted";
}

function rowOf(total: Total): SheetCell[] {
	const { code, item, counted, shares, difference, atCost } = total;
	return [
		code,
		item?.description ?? "",
		item?.unit ?? "",
		[shares.length > 0 ? counted : null, 3],
		[item?.stock ?? null, 3],
		[difference, 3],
		[item?.costPrice ?? null, 2],
		[atCost, 2],
		statusOf(total),
		shares.map(({ file, qty }) => `${file.name}: ${formatDecimal(qty, 3)}`).join(", "),
	];
}

export function totalsSheet(catalogue: Catalogue, all: Totals): Spreadsheet {
	async function* rows(): AsyncGenerator<SheetCell[][]> {
		for await (const range of stepsOf([0, all.totals.length], 2000))
			yield all.totals.slice(...range).map(rowOf);
		for await (const revisions of uncountedItems(catalogue, all))
			yield revisions.map(({ item }) => rowOf(uncountedTotal(item)));
	}
	return { name: `totals-${catalogue.companyId}`, header: HEADER.split(" "), rows: rows() };
}
