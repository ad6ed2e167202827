import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";

/** One of OWASP's equal settings for scrypt, at 16 MB a hash. */
const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

/** Checking it takes as long as checking a real one, so the time doesn't tell who has an account. */
export const NOBODYS_HASH = formatHash(randomBytes(16), randomBytes(KEY_BYTES));

function formatHash(salt: Buffer, key: Buffer, { N, r, p } = COST): string {
	return ["scrypt", N, r, p, salt.toString("hex"), key.toString("hex")].join("$");
}

function deriveKey(password: string, salt: Buffer, cost: typeof COST): Promise<Buffer> {
	return new Promise((resolve, reject) =>
		// Keyboards differ in how they spell an accent.
		scrypt(password.normalize("NFKC"), salt, KEY_BYTES, cost, (error, key) =>
			error ? reject(error) : resolve(key),
		),
	);
}

export async function hashPassword(password: string, cost = COST): Promise<string> {
	const salt = randomBytes(16);
	return formatHash(salt, await deriveKey(password, salt, cost), cost);
}

export async function isPassword(password: string, hash: string): Promise<boolean> {
	const [, N, r, p, salt, key] = hash.split("$");
	const cost = { N: Number(N), r: Number(r), p: Number(p) };
	const derived = await deriveKey(password, Buffer.from(salt, "hex"), cost);
	return timingSafeEqual(derived, Buffer.from(key, "hex"));
}
