import { fold } from "@/contract/fold";
import type { Queries } from "@/server/database/database";

/** That leaves room for a number. */
const MAX_STEM_LENGTH = 34;

/** Ids are read in folder and file names, so they are made from the name. `fallback` is for one in another script. */
export async function freeId(
	queries: Queries,
	table: "companies" | "devices",
	name: string,
	fallback: string,
): Promise<string> {
	const words =
		fold(name)
			.match(/[a-z0-9]+/g)
			?.join("-") ?? fallback;
	const stem = words.slice(0, MAX_STEM_LENGTH).replace(/-$/, "");
	const alike = await queries
		.selectFrom(table)
		.select("id")
		.where("id", "like", `${stem}%`)
		.execute();
	const taken = new Set(alike.map(({ id }) => id));
	let id = stem;
	for (let number = 2; taken.has(id); number++) id = `${stem}-${number}`;
	return id;
}
