import { CamelCasePlugin, type Dialect, Kysely, type RawBuilder, type SqlBool } from "kysely";
import pLimit, { type Limit } from "p-limit";
import type { Tables } from "./tables";

/** Each holds one of PostgreSQL's ten connections for long, and the phones need the others. */
const EXCLUSIVE_JOBS_AT_ONCE = 4;

/** The database, or a transaction in it. */
export type Queries = Kysely<Tables>;

export type Job<T> = (queries: Queries) => Promise<T>;

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
	dialect: Dialect;
	ddl: {
		bytes: string;
		generatedId: string;
		/** Statements that keep a large column from being compressed, which costs more than reading it. */
		uncompressed(table: string, column: string): string[];
	};
	/** It follows a column's name. */
	isAmong(numbers: number[]): RawBuilder<unknown>;
	holdsText(column: string, text: string): RawBuilder<SqlBool>;
	hasTable(name: string): RawBuilder<unknown>;
	/** Keeps other servers from running a job with the same key. */
	lockServers<T>(database: Queries, key: string, job: Job<T>): Promise<T>;
	/** A server runs these, once the database is known to be its own. */
	afterStart?: RawBuilder<unknown>;
	beforeStop?: RawBuilder<unknown>;
}

export class Database extends Kysely<Tables> {
	private readonly turns = new Map<string, Limit>();
	private readonly fewAtOnce = pLimit(EXCLUSIVE_JOBS_AT_ONCE);

	constructor(readonly engine: Engine) {
		super({ dialect: engine.dialect, plugins: [new CamelCasePlugin()] });
	}

	/**
	 * Runs one job with this key at a time, over all servers, and holds up nothing else. On SQLite
	 * the job is not a transaction, so it must leave nothing half done in view.
	 */
	exclusively<T>(key: string, job: Job<T>): Promise<T> {
		if (!this.turns.has(key)) this.turns.set(key, pLimit(1));
		return this.turns.get(key)!(() =>
			this.fewAtOnce(() => this.engine.lockServers(this, key, job)),
		);
	}
}

/** Runs `job` in a transaction, which may be one that is already open. */
export function atomically<T>(queries: Queries, job: Job<T>): Promise<T> {
	return queries.isTransaction ? job(queries) : queries.transaction().execute(job);
}
