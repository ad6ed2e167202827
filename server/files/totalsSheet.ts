import { formatNumber } from "@/contract/amounts";
import { SCATTERED_ROWS } from "@/server/catalogue/revisions";
import type { SheetCell, Spreadsheet } from "@/server/spreadsheet";
import { stepsOf } from "@/server/turns";
import { atCost, largestFirst, type Total, type Totals, uncountedTotal } from "./totals";

const HEADER = "code description unit counted stock difference cost differenceAtCost status files";

function statusOf({ item, shares }: Total): string {
	if (shares.length === 0) return "not counted";
	const flags = [!item && "not in catalogue", shares.length > 1 && "in several files"];
	return flags.filter(Boolean).join(", ") || "counted";
}

function rowOf(total: Total): SheetCell[] {
	const { code, item, counted, shares, difference } = total;
	return [
		code,
		item?.description ?? "",
		item?.unit ?? "",
		[shares.length > 0 ? counted : null, 3],
		[item?.stock ?? null, 3],
		[difference, 3],
		[item?.costPrice ?? null, 2],
		[atCost(total), 2],
		statusOf(total),
		shares.map(([file, qty]) => `${file.name}: ${formatNumber(qty)}`).join(", "),
	];
}

export function totalsSheet(totals: Totals): Spreadsheet {
	async function* rows(): AsyncGenerator<SheetCell[][]> {
		const sums = largestFirst(totals.sums);
		for await (const range of stepsOf([0, sums.length], SCATTERED_ROWS))
			yield (await totals.withDetails(sums.slice(...range))).map(rowOf);
		for await (const revisions of totals.uncounted())
			yield revisions.map(uncountedTotal).map(rowOf);
	}
	return { name: `totals-${totals.catalogue.companyId}`, header: HEADER.split(" "), rows: rows() };
}
