import { sql } from "kysely";
import { RateLimiterRes, RateLimiterStoreAbstract } from "rate-limiter-flexible";
import { atomically, type Queries } from "@/server/database/database";

interface Count {
	tries: number;
	expiresAt: number;
}

/** The library's own stores need a driver and a table of their own for each kind of database. */
export class TryLimiter extends RateLimiterStoreAbstract {
	constructor(
		private readonly queries: Queries,
		limit: { keyPrefix: string; points: number; duration: number },
	) {
		super({ storeClient: queries, ...limit });
	}

	_upsert(key: string, tries: number, lastsMs: number): Promise<Count> {
		const now = Date.now();
		return atomically(this.queries, async (queries) => {
			await queries.deleteFrom("passwordTries").where("expiresAt", "<=", now).execute();
			return queries
				.insertInto("passwordTries")
				.values({ key, tries, expiresAt: now + lastsMs })
				.onConflict((conflict) =>
					conflict.column("key").doUpdateSet({ tries: sql`password_tries.tries + ${tries}` }),
				)
				.returning(["tries", "expiresAt"])
				.executeTakeFirstOrThrow();
		});
	}

	async _delete(key: string): Promise<boolean> {
		await this.queries.deleteFrom("passwordTries").where("key", "=", key).execute();
		return true;
	}

	_getRateLimiterRes(_key: string, _added: number, { tries, expiresAt }: Count): RateLimiterRes {
		return new RateLimiterRes(Math.max(this.points - tries, 0), expiresAt - Date.now(), tries);
	}
}
