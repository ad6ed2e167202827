import type { Queries } from "@/server/database/database";
import type { SheetCell, Spreadsheet } from "@/server/spreadsheet";
import { readRejections } from "./parts";
import type { ImportRecord } from "./records";

export function rejectedRowsSheet(queries: Queries, { id }: ImportRecord): Spreadsheet {
	async function* rows(): AsyncGenerator<SheetCell[][]> {
		for await (const batch of readRejections(queries, id))
			yield batch.map(({ row, codes: [code = ""], description, cause }) => [
				[row, 0],
				code,
				description,
				cause,
			]);
	}
	return {
		name: `rejected-rows-${id}`,
		header: ["row", "code", "description", "cause"],
		rows: rows(),
	};
}
