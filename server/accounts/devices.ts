import { hash as bcrypt } from "bcryptjs";
import type { Updateable } from "kysely";
import { z } from "zod";
import { type DeviceQr, PIN_PATTERN } from "@/contract/accounts";
import { CAPTURE_TYPE_IDS, type CaptureTypeId } from "@/contract/settings";
import { truncate } from "@/contract/wording";
import type { Queries } from "@/server/database/database";
import type { Tables } from "@/server/database/tables";
import { withNewVersion } from "@/server/database/versions";
import { FieldError, refuse } from "@/server/errors";
import { emailSchema, idSchema, isoTime, nameSchema, passwordSchema } from "@/server/inputs";
import { listChanges, record } from "./history";
import { hashPassword } from "./passwords";
import { newId, newSecret } from "./secrets";

export const NO_LICENCE = new Date(0).toISOString();
/** The phone checks the PIN on its one thread, where a higher cost would block it. */
const PIN_COST = 6;

export const pinSchema = z.string().trim().regex(PIN_PATTERN, "Expected 4 to 6 digits");

/** A day alone holds to its end. */
const licenceSchema = z
	.union(
		[z.iso.datetime({ offset: true }), z.iso.date()],
		"Expected a day such as 2028-01-31, or a time such as 2028-01-31T18:00:00Z",
	)
	.transform((text) => (text.includes("T") ? text : `${text}T23:59:59Z`));

export const deviceChangeSchema = z
	.strictObject({
		label: nameSchema,
		pin: pinSchema,
		captureTypeIds: z.array(z.enum(CAPTURE_TYPE_IDS)).nullable(),
		login: z.strictObject({ email: emailSchema, password: passwordSchema }).nullable(),
		licenceValidUntil: licenceSchema,
	})
	.partial();

export const newDeviceSchema = deviceChangeSchema
	.extend({ id: idSchema.optional() })
	.required({ label: true, pin: true });

export type DeviceChange = z.infer<typeof deviceChangeSchema>;
type Columns = Updateable<Tables["devices"]>;

/** A device is only ever reached through its company. */
export interface DeviceKey {
	companyId: string;
	deviceId: string;
}

export interface Device {
	id: string;
	companyId: string;
	label: string;
	email: string | null;
	captureTypeIds: CaptureTypeId[] | null;
	licenceValidUntil: string | null;
	hasQrCode: boolean;
	lastSeenAt: string | null;
	appVersion: string | null;
	catalogueVersion: number | null;
	revokedAt: string | null;
}

export const NO_CREDENTIALS: Columns = { email: null, passwordHash: null, qrHash: null };

export const hashPin = (pin: string): Promise<string> => bcrypt(pin, PIN_COST);

export function deviceOf(row: Tables["devices"]): Device {
	return {
		id: row.id,
		companyId: row.companyId,
		label: row.label,
		email: row.email,
		captureTypeIds: row.captureTypeIds === null ? null : JSON.parse(row.captureTypeIds),
		licenceValidUntil: row.licenceValidUntil === NO_LICENCE ? null : row.licenceValidUntil,
		hasQrCode: row.qrHash !== null,
		lastSeenAt: isoTime(row.lastSeenAt),
		appVersion: row.appVersion,
		catalogueVersion: row.heldCatalogueVersion,
		revokedAt: isoTime(row.revokedAt),
	};
}

async function columnsOf({ pin, captureTypeIds, login, ...plain }: DeviceChange): Promise<Columns> {
	return {
		...plain,
		pinHash: pin && (await hashPin(pin)),
		captureTypeIds: captureTypeIds && JSON.stringify(captureTypeIds),
		email: login && login.email,
		passwordHash: login && (await hashPassword(login.password)),
		...(login && { revokedAt: null }),
	};
}

async function checkEmailIsFree(queries: Queries, id: string, { email }: Columns): Promise<void> {
	if (!email) return;
	const other = await queries
		.selectFrom("devices")
		.select("id")
		.where("email", "=", email)
		.where("id", "!=", id)
		.executeTakeFirst();
	if (other) throw new FieldError("login.email", `Another device signs in as ${email}`, 409);
}

export async function listDevices(queries: Queries, companyId: string): Promise<Device[]> {
	const rows = await queries
		.selectFrom("devices")
		.selectAll()
		.where("companyId", "=", companyId)
		.orderBy("id")
		.execute();
	return rows.map(deviceOf);
}

const refuseUnknown = (deviceId: string): never =>
	refuse(404, `This company has no device "${truncate(deviceId, 50)}"`);

export async function getDeviceRow(
	queries: Queries,
	{ companyId, deviceId }: DeviceKey,
): Promise<Tables["devices"]> {
	const row = await queries
		.selectFrom("devices")
		.selectAll()
		.where((where) => where.and({ id: deviceId, companyId }))
		.executeTakeFirst();
	return row ?? refuseUnknown(deviceId);
}

export async function formerCompanyIdsOf(queries: Queries, deviceId: string): Promise<string[]> {
	const rows = await queries
		.selectFrom("formerCompanies")
		.select("companyId")
		.where("deviceId", "=", deviceId)
		.orderBy("companyId")
		.execute();
	return rows.map(({ companyId }) => companyId);
}

function describeChange(change: DeviceChange): string {
	const { label, pin, captureTypeIds, login, licenceValidUntil } = change;
	return listChanges(
		label && `the label "${label}"`,
		pin && "a new PIN",
		captureTypeIds !== undefined && "the types that it shows",
		login !== undefined && (login ? `the sign-in ${login.email}` : "no email sign-in"),
		licenceValidUntil && `a licence until ${licenceValidUntil.slice(0, 10)}`,
	);
}

export async function createDevice(
	database: Queries,
	companyId: string,
	{ id = newId(), ...given }: z.infer<typeof newDeviceSchema>,
	by: string,
): Promise<Device> {
	const columns = await columnsOf(given);
	return withNewVersion(database, async (queries, settingsVersion) => {
		await checkEmailIsFree(queries, id, columns);
		const row = await queries
			.insertInto("devices")
			.values({
				...columns,
				id,
				companyId,
				settingsVersion,
				label: given.label,
				pinHash: columns.pinHash!,
				licenceValidUntil: given.licenceValidUntil ?? NO_LICENCE,
			})
			.onConflict((conflict) => conflict.column("id").doNothing())
			.returningAll()
			.executeTakeFirst();
		await record(queries, by, companyId, `Added the device ${id}: ${describeChange(given)}`);
		return deviceOf(
			row ?? refuse(409, `There is a device "${id}" already, in this company or another`),
		);
	});
}

/** `alongside` runs in the same transaction, once the device is known to be the company's. */
export function updateDevice(
	database: Queries,
	{ companyId, deviceId }: DeviceKey,
	columns: Columns,
	alongside?: (queries: Queries) => Promise<unknown>,
): Promise<Device> {
	return withNewVersion(database, async (queries, settingsVersion) => {
		await checkEmailIsFree(queries, deviceId, columns);
		const row = await queries
			.updateTable("devices")
			.set({ ...columns, settingsVersion })
			.where("id", "=", deviceId)
			.where("companyId", "=", companyId)
			.returningAll()
			.executeTakeFirst();
		if (!row) return refuseUnknown(deviceId);
		await alongside?.(queries);
		return deviceOf(row);
	});
}

/** A new email or password signs out the phones that used the old one. */
export async function changeDevice(
	database: Queries,
	key: DeviceKey,
	change: DeviceChange,
	by: string,
): Promise<Device> {
	return updateDevice(database, key, await columnsOf(change), async (queries) => {
		const changes = describeChange(change);
		if (changes)
			await record(queries, by, key.companyId, `Changed the device ${key.deviceId}: ${changes}`);
		if (change.login === undefined) return;
		await queries
			.deleteFrom("signIns")
			.where("deviceId", "=", key.deviceId)
			.where("method", "=", "password")
			.execute();
	});
}

/** It ends the old code, but not the phones that used it. */
export async function issueQr(database: Queries, key: DeviceKey, by: string): Promise<DeviceQr> {
	const { secret, hash } = newSecret("qr");
	await updateDevice(database, key, { qrHash: hash, revokedAt: null }, (queries) =>
		record(queries, by, key.companyId, `Made a QR code for the device ${key.deviceId}`),
	);
	return { v: 1, companyId: key.companyId, deviceId: key.deviceId, token: secret };
}

/** The device keeps its files and its licence, and a new QR code or login puts it to work again. */
export function revokeDevice(database: Queries, key: DeviceKey, by: string): Promise<Device> {
	return updateDevice(
		database,
		key,
		{ ...NO_CREDENTIALS, revokedAt: Date.now() },
		async (queries) => {
			await queries.deleteFrom("signIns").where("deviceId", "=", key.deviceId).execute();
			await record(queries, by, key.companyId, `Revoked the device ${key.deviceId}`);
		},
	);
}
