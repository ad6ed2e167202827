import { type DeviceQr, type Grant, hasLicence, type Login } from "@/contract/accounts";
import { atomically, type Queries } from "@/server/database/database";
import type { Tables } from "@/server/database/tables";
import { refuse } from "@/server/errors";
import { ID_PATTERN } from "@/server/inputs";
import { formerCompanyIdsOf, NO_LICENCE } from "./devices";
import { checkPassword, refuseLogin } from "./passwordCheck";
import { newSecret, sha256 } from "./secrets";

export const ACCESS_TOKEN_MS = 15 * 60_000;

type LicensedGrant = Grant & { licenceValidUntil: string };
type SeenDevice = Pick<Tables["devices"], "id" | "companyId" | "licenceValidUntil">;

/** The write makes a revocation wait for this transaction, or this one see the revocation. */
function noteSeen(
	queries: Queries,
	matching: { id: string; passwordHash?: string; qrHash?: string },
): Promise<SeenDevice | undefined> {
	return queries
		.updateTable("devices")
		.set({ lastSeenAt: Date.now() })
		.where((where) => where.and(matching))
		.returning(["id", "companyId", "licenceValidUntil"])
		.executeTakeFirst();
}

async function grant(
	queries: Queries,
	device: SeenDevice,
	refreshToken: string,
): Promise<LicensedGrant> {
	const { id, companyId, licenceValidUntil } = device;
	const { secret: accessToken, hash } = newSecret("access");
	const [refreshHash, now] = [sha256(refreshToken), Date.now()];
	await queries
		.deleteFrom("accessTokens")
		.where("refreshHash", "=", refreshHash)
		.where("expiresAt", "<=", now)
		.execute();
	await queries
		.insertInto("accessTokens")
		.values({ hash, refreshHash, expiresAt: now + ACCESS_TOKEN_MS })
		.execute();
	return { accessToken, refreshToken, licenceValidUntil, companyId, deviceId: id, userId: id };
}

async function admit(
	queries: Queries,
	device: SeenDevice,
	method: Tables["signIns"]["method"],
): Promise<LicensedGrant> {
	if (device.licenceValidUntil === NO_LICENCE)
		refuse(403, "This account has no licence yet. Ask your reseller for one.");
	if (!hasLicence(device.licenceValidUntil, Date.now()))
		refuse(403, "This account's licence has expired. Ask your reseller to renew it.");
	const { secret, hash } = newSecret("refresh");
	await queries
		.insertInto("signIns")
		.values({ refreshHash: hash, deviceId: device.id, method })
		.execute();
	return grant(queries, device, secret);
}

export async function signInByPassword(
	database: Queries,
	login: Login,
	address: string,
): Promise<LicensedGrant> {
	const account = await checkPassword(database, "devices", login, address);
	return atomically(database, async (queries) =>
		admit(queries, (await noteSeen(queries, account)) ?? refuseLogin(), "password"),
	);
}

export function signInByQr(database: Queries, qr: DeviceQr): Promise<LicensedGrant> {
	return atomically(database, async (queries) => {
		const device =
			ID_PATTERN.test(qr.deviceId) &&
			(await noteSeen(queries, { id: qr.deviceId, qrHash: sha256(qr.token) }));
		const isValid =
			device &&
			[device.companyId, ...(await formerCompanyIdsOf(queries, device.id))].includes(qr.companyId);
		if (!isValid) refuse(401, "This device QR code is not valid. Ask for a new one.");
		return admit(queries, device, "qr");
	});
}

/**
 * The refresh token stays the same, so a lost answer signs no phone out. It needs no licence, since
 * queued files must still be sent.
 */
export function renewAccess(database: Queries, refreshToken: string): Promise<LicensedGrant> {
	return atomically(database, async (queries) => {
		const signedInDevice = async (): Promise<string> => {
			const signIn = await queries
				.selectFrom("signIns")
				.select("deviceId")
				.where("refreshHash", "=", sha256(refreshToken))
				.executeTakeFirst();
			return signIn?.deviceId ?? refuse(401, "Sign in again");
		};
		const device = await noteSeen(queries, { id: await signedInDevice() });
		// That write may have waited for a revocation.
		await signedInDevice();
		return grant(queries, device!, refreshToken);
	});
}
