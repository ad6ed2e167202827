import { Readable } from "node:stream";
import { spool } from "@/server/import/file";
import { FileReader } from "@/server/import/read";

/** What the importer reads in a file, without a catalogue. A field that the file lacks is left out. */
export async function readList(content, choices = {}) {
	const file = await spool("list", Readable.from([Buffer.from(content)]));
	const reader = new FileReader(file, choices);
	const listing = await reader.read().finally(() => file.handle.close());
	return {
		items: Array.from(listing.items.values(), ({ row, hasOwnCode, replaces, ...item }) =>
			JSON.parse(JSON.stringify(item)),
		),
		rejected: listing.rejections.map(({ row, cause }) => `${row}: ${cause}`),
		system: reader.reading.system,
	};
}
