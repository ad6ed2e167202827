import { z } from "zod";
import { create } from "zustand";
import { ApiClient } from "@/api/client";
import {
	type AppInfo,
	appInfoSchema,
	type DeviceQr,
	deviceQrSchema,
	type Grant,
	grantSchema,
	type Login,
} from "@/contract/accounts";
import { type Settings, settingsSchema } from "@/contract/settings";
import { PinGate } from "@/core/account/pin";
import { UnreachableError } from "@/core/errors";
import { createSerial } from "@/core/serial";
import type { Owner } from "@/core/sessions/session";
import { loadStored, wrapStored } from "@/core/stored";
import { clock, serverUrl } from "@/device/system";
import { signal } from "./preferences";
import { storage } from "./storage";

const KEY = "account";

export interface Account {
	grant: Grant | null;
	settings: Settings | null;
	appInfo: AppInfo | null;
	/** The first settings and catalogue after sign-in have arrived. */
	isPrepared: boolean;
	/** The server ended the sign-in; nobody signed out. */
	wasRevoked: boolean;
}

const SIGNED_OUT: Account = {
	grant: null,
	settings: null,
	appInfo: null,
	isPrepared: false,
	wasRevoked: false,
};

const storedSchema: z.ZodType<Account> = z
	.object({
		grant: grantSchema.nullable(),
		settings: settingsSchema.nullable(),
		appInfo: appInfoSchema.nullable(),
		isPrepared: z.boolean(),
		wasRevoked: z.boolean().default(false),
		/** Format 1's name for it. */
		wasDismissed: z.boolean().optional(),
	})
	.transform(({ wasDismissed, ...rest }) => ({
		...rest,
		wasRevoked: wasDismissed ?? rest.wasRevoked,
	}));

export const useAccount = create<Account>(() => SIGNED_OUT);

const inTurn = createSerial();

export let pinGate: PinGate;

export const api = new ApiClient(serverUrl, {
	grant: () => useAccount.getState().grant,
	async onRenewal(grant) {
		await updateAccount(grant ? { grant } : { ...SIGNED_OUT, wasRevoked: true });
		// The operator may be scanning, and not looking.
		if (!grant) signal("problem");
	},
});

export async function loadAccount(): Promise<void> {
	pinGate = new PinGate(storage, clock);
	useAccount.setState((await loadStored(storage, KEY, (value) => storedSchema.parse(value))) ?? {});
}

/** Who is at work on this device. */
export function presentOwner(): Owner {
	const { grant, settings } = useAccount.getState();
	if (!grant || !settings) throw new Error("Sign in first");
	const { company, device } = settings;
	return {
		companyId: company.id,
		companyName: company.name,
		deviceId: device.id,
		userId: grant.userId,
	};
}

export function updateAccount(change: Partial<Account>): Promise<void> {
	return inTurn(async () => {
		await storage.insist(KEY, wrapStored({ ...useAccount.getState(), ...change }));
		useAccount.setState(change);
	});
}

async function signIn(login: Login | DeviceQr): Promise<void> {
	const grant = await api.signIn(login).catch((error) => {
		throw error instanceof UnreachableError
			? new Error(`${error.message}. Check the network and try again.`)
			: error;
	});
	await updateAccount({ ...SIGNED_OUT, grant });
}

export async function signInWithPassword(email: string, password: string): Promise<void> {
	if (email.trim() === "" || password === "") throw new Error("Type your email and your password");
	await signIn({ email: email.trim(), password });
}

export async function signInWithQr(text: string): Promise<void> {
	let payload: DeviceQr;
	try {
		payload = deviceQrSchema.parse(JSON.parse(text));
	} catch {
		throw new Error(
			"This is not a device QR code. Use the one that the back office shows for this device.",
		);
	}
	await signIn(payload);
}

/** Sessions, files and the catalogue stay on the device. */
export function signOut(): Promise<void> {
	return updateAccount(SIGNED_OUT);
}
