import fs from "node:fs";
import path from "node:path";
import { type SqliteDatabase, SqliteDialect, type SqliteStatement, sql } from "kysely";
import Sqlite from "libsql";
import { LRUCache } from "lru-cache";
import type { Engine } from "./database";

const BUSY_TIMEOUT_MS = 5000;
/** In a restart, the last server may take a moment to go. */
const RESTART_MS = 2000;
const CACHE_KILOBYTES = 32_000;
const MAX_STATEMENTS = 200;
const MAX_IDLE_LOG_BYTES = 32 * 2 ** 20;

export const sqliteFile = (folder: string): string => path.join(folder, "database.sqlite");

/** The system frees this lock when its process dies, however that happens. */
export function lockFolder(folder: string): () => void {
	const lock = new Sqlite(path.join(folder, "server.lock"));
	try {
		lock.exec(`pragma busy_timeout = ${RESTART_MS}; pragma journal_mode = off; begin exclusive`);
	} catch (error) {
		lock.close();
		if ((error as { code?: string }).code !== "SQLITE_BUSY") throw error;
		throw new Error("another server is using it. Only PostgreSQL can be shared by servers.");
	}
	return () => void lock.close();
}

function connect(file: string): SqliteDatabase {
	const connection = new Sqlite(file);
	connection.exec(
		`pragma busy_timeout = ${BUSY_TIMEOUT_MS}; pragma foreign_keys = on; pragma cache_size = -${CACHE_KILOBYTES};
		pragma synchronous = full; pragma fullfsync = on; pragma journal_size_limit = ${MAX_IDLE_LOG_BYTES}`,
	);
	const statements = new LRUCache<string, SqliteStatement>({
		max: MAX_STATEMENTS,
		// A transaction that reads before it writes would fail at once if another process wrote between.
		memoMethod: (text) =>
			connection.prepare(text === "begin" ? "begin immediate" : text) as unknown as SqliteStatement,
	});
	const database = {
		prepare: (text: string) => statements.memo(text),
		get inTransaction() {
			return connection.inTransaction;
		},
		close: () => void connection.close(),
	};
	return database;
}

/** Without a file, nothing is kept. */
export function sqliteEngine(file: string | null): Engine {
	// SQLite would let every user of the machine read it.
	if (file) fs.closeSync(fs.openSync(file, "a", 0o600));
	return {
		dialect: new SqliteDialect({ database: connect(file ?? ":memory:") }),
		ddl: {
			bytes: "blob",
			generatedId: "integer primary key",
			uncompressed: () => [],
		},
		isAmong: (numbers) => sql`in (select value from json_each(${JSON.stringify(numbers)}))`,
		// Its instr takes several times as long.
		holdsText: (column, text) =>
			sql`${sql.ref(column)} glob ${`*${text.replace(/[*?[]/g, "[$&]")}*`}`,
		hasTable: (name) => sql`select 1 from sqlite_schema where name = ${name}`,
		lockServers: (database, _key, job) => job(database),
		afterStart: sql`pragma journal_mode = wal`,
		// libsql keeps the file open until its statements are collected, and so would leave the log.
		beforeStop: sql`pragma wal_checkpoint(truncate)`,
	};
}
