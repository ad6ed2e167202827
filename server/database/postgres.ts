import { CompiledQuery, PostgresDialect, sql } from "kysely";
import { Pool, TypeOverrides, types } from "pg";
import { ignore } from "@/server/errors";
import type { Engine } from "./database";

const CONNECT_TIMEOUT_MS = 10_000;
/** A server that hangs, or is cut off, loses its locks after this long. */
const IDLE_TRANSACTION_MS = 60_000;

// A 2xx for an upload means that it is on disk. Stricter settings, for replicas, are left alone.
const SESSION_SETTINGS = `
	select set_config('idle_in_transaction_session_timeout', '${IDLE_TRANSACTION_MS}', false),
		set_config('jit', 'off', false),
		set_config('synchronous_commit', replace(current_setting('synchronous_commit'), 'off', 'on'), false)`;

export function postgresEngine(url: string): Engine {
	const numbers = new TypeOverrides();
	numbers.setTypeParser(types.builtins.INT8, Number);
	const pool = new Pool({
		connectionString: url,
		connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
		keepAlive: true,
		keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
		types: numbers,
	});
	// A lost connection fails its query, and the pool opens another. Unheard, it would end the process.
	pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
	return {
		dialect: new PostgresDialect({
			pool,
			onCreateConnection: async (connection) =>
				void (await connection.executeQuery(CompiledQuery.raw(SESSION_SETTINGS))),
		}),
		ddl: {
			bytes: "bytea",
			generatedId: "bigint generated always as identity primary key",
			uncompressed: (table, column) => [
				`alter table ${table} alter ${column} set storage external`,
			],
		},
		// With a subquery, the planner may join the numbers to every row of a company that is new to it.
		isAmong: (numbers) => sql`= any(${`{${numbers}}`}::bigint[])`,
		holdsText: (column, text) => sql`strpos(${sql.ref(column)}, ${text}) > 0`,
		hasTable: (name) => sql`select 1 where to_regclass(${name}) is not null`,
		lockServers: (database, key, job) =>
			database.transaction().execute(async (transaction) => {
				await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
				return job(transaction);
			}),
	};
}
