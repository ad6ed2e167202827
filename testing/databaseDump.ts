import { sql } from "kysely";

const isBytes = (value) => typeof value === "object" && value !== null;
const mapValues = (row, change) =>
	Object.fromEntries(Object.entries(row).map(([column, value]) => [column, change(value)]));

/** Every row as JSON can hold it, with the tables in the order in which `statements` make them. */
export async function dumpRows(database, statements: string[]) {
	const tables = {};
	for (const name of statements.flatMap((each) => /^create table (\w+)/.exec(each)?.[1] ?? [])) {
		const rows = await database.withoutPlugins().selectFrom(name).selectAll().execute();
		tables[name] = rows.map((row) =>
			mapValues(row, (value) =>
				isBytes(value) ? { base64: Buffer.from(value).toString("base64") } : value,
			),
		);
	}
	return tables;
}

/** Fills an empty database without any of the server's own queries. */
export async function loadDump(database, engine, { statements, tables }) {
	const plain = database.withoutPlugins();
	for (const statement of statements[engine]) await sql.raw(statement).execute(plain);
	for (const [name, rows] of Object.entries(tables)) {
		for (const { id, ...row } of rows) {
			const values = mapValues(row, (value) =>
				isBytes(value) ? Buffer.from(value.base64, "base64") : value,
			);
			// PostgreSQL takes no value for a generated id. They have no gaps, so each comes out as it was.
			if (typeof id === "string") values.id = id;
			await plain.insertInto(name).values(values).execute();
		}
	}
}
