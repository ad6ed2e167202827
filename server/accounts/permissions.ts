import { refuse } from "@/server/errors";
import type { AdministratorCaller, Caller, DeviceCaller, KeyCaller } from "./callers";
import type { DeviceChange } from "./devices";

/** Who is left once a permission has been checked. */
export interface Permitted {
	signedIn: Caller;
	device: DeviceCaller;
	administrator: AdministratorCaller;
	reseller: AdministratorCaller;
	/** Its settings, devices and keys. */
	manageCompany: AdministratorCaller;
	/** Its catalogue and files. */
	companyData: AdministratorCaller | KeyCaller;
}

export type Permission = keyof Permitted;

export function isReseller(caller: Caller): boolean {
	return caller.kind === "administrator" && caller.role === "reseller";
}

function manages(caller: Caller, companyId: string): boolean {
	return (
		isReseller(caller) || (caller.kind === "administrator" && caller.companyIds.includes(companyId))
	);
}

const RULES: Record<Permission, [who: string, (caller: Caller, companyId: string) => boolean]> = {
	signedIn: ["someone who is signed in", () => true],
	device: ["a device", ({ kind }) => kind === "device"],
	administrator: ["an administrator", ({ kind }) => kind === "administrator"],
	reseller: ["the reseller", isReseller],
	manageCompany: ["this company's administrator", manages],
	companyData: [
		"this company's administrator or API key",
		(caller, companyId) =>
			caller.kind === "apiKey" ? caller.companyId === companyId : manages(caller, companyId),
	],
};

export function permit<Wanted extends Permission>(
	caller: Caller,
	permission: Wanted,
	companyId = "",
): Permitted[Wanted] {
	const [who, isAllowed] = RULES[permission];
	if (!isAllowed(caller, companyId)) refuse(403, `Only ${who} may do this`);
	return caller as Permitted[Wanted];
}

export function permitDeviceChange(caller: Caller, { licenceValidUntil }: DeviceChange): void {
	if (licenceValidUntil !== undefined && !isReseller(caller))
		refuse(403, "Only the reseller may set a licence");
}
