import pLimit from "p-limit";
import { RateLimiterRes } from "rate-limiter-flexible";
import type { Login } from "@/contract/accounts";
import { pluralise } from "@/contract/wording";
import type { Queries } from "@/server/database/database";
import { refuse, TooManyTriesError } from "@/server/errors";
import { emailSchema } from "@/server/inputs";
import { isPassword, NOBODYS_HASH } from "./passwords";
import { sha256 } from "./secrets";
import { TryLimiter } from "./tryLimiter";

const HOUR_SECONDS = 3600;
/** An account's limit is above what one address can reach, so one address can't lock it for all. */
const LIMITS = {
	pair: { points: 10, duration: 60 },
	address: { points: 300, duration: HOUR_SECONDS },
	account: { points: 700, duration: HOUR_SECONDS },
};

/** A try counts as wrong until it proves right, so few may be under way. Node has four worker threads. */
const inTurn = pLimit(3);

export const refuseLogin = (): never => refuse(401, "Wrong email or password");

function tooManyTries({ msBeforeNext }: RateLimiterRes): TooManyTriesError {
	const seconds = Math.ceil(msBeforeNext / 1000);
	const wait = pluralise(Math.ceil(seconds / 60), "minute");
	return new TooManyTriesError(`Too many wrong passwords. Try again in ${wait}.`, seconds);
}

/** Gives the account whose email and password these are, or refuses. */
export function checkPassword(
	queries: Queries,
	table: "devices" | "administrators",
	login: Login,
	address: string,
): Promise<{ id: string; passwordHash: string }> {
	const email = emailSchema.safeParse(login.email).data ?? "";
	const [pair, ...shared] = (
		[
			["pair", `${table} ${email} ${address}`],
			["address", address],
			["account", `${table} ${email}`],
		] as const
	).map(([keyPrefix, subject]) => ({
		limiter: new TryLimiter(queries, { keyPrefix, ...LIMITS[keyPrefix] }),
		// People do type their password where the email belongs.
		key: sha256(subject),
	}));
	return inTurn(async () => {
		for (const { limiter, key } of [pair, ...shared]) {
			await limiter.consume(key).catch((refusal) => {
				throw refusal instanceof RateLimiterRes ? tooManyTries(refusal) : refusal;
			});
		}
		const account = await queries
			.selectFrom(table)
			.select(["id", "passwordHash"])
			.where("email", "=", email)
			.executeTakeFirst();
		const passwordHash = account?.passwordHash ?? NOBODYS_HASH;
		if (!(await isPassword(login.password, passwordHash)) || !account) return refuseLogin();
		await pair.limiter.delete(pair.key);
		for (const { limiter, key } of shared) await limiter.reward(key);
		return { id: account.id, passwordHash };
	});
}
