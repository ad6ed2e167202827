import { hasLicence } from "@/contract/accounts";
import type { Settings } from "@/contract/settings";
import { pluralise } from "@/contract/wording";
import type { CatalogueInfo } from "@/core/catalogue/types";
import type { Session } from "@/core/sessions/session";
import { formatLicence } from "./licence";
import type { VersionStatus } from "./version";

export interface GateFacts {
	settings: Settings | null;
	/** The company that the capture is for; the present one if left out. */
	companyId?: string;
	catalogue: CatalogueInfo | null;
	version: VersionStatus;
	now: number;
}

export const UPDATE_NEEDED = "This version of the app is too old. Update it to go on";

/** Why nothing may be captured just now. */
export function captureBlockedBecause({
	settings,
	companyId,
	catalogue,
	version,
	now,
}: GateFacts): string | null {
	if (version === "blocked") return UPDATE_NEEDED;
	if (!settings) return "Waiting for this device's settings";
	if (companyId && companyId !== settings.company.id) {
		return `This device now works for ${settings.company.name}. These lines are kept under Sessions`;
	}
	const { licenceValidUntil } = settings.device;
	if (!hasLicence(licenceValidUntil, now)) return formatLicence(licenceValidUntil, now);
	return catalogue?.companyId === settings.company.id
		? null
		: `Waiting for the catalogue of ${settings.company.name}`;
}

/** Work goes only to the company that it was captured for. */
export function uploadHeldBecause(session: Session, settings: Settings | null): string | null {
	if (!settings) return "Waiting for sign-in";
	const companies = [settings.company.id, ...(settings.device.formerCompanyIds ?? [])];
	return companies.includes(session.companyId)
		? null
		: `Captured for ${session.companyName}, to which this device may no longer send`;
}

/** What a sign-out would hold up, if anything. */
export function signOutWarning(
	queuedFiles: number,
	settings: Settings | null,
	now: number,
): string | null {
	const files = pluralise(queuedFiles, "queued file");
	if (!settings || hasLicence(settings.device.licenceValidUntil, now))
		return queuedFiles > 0 ? `${files} can't be sent until someone signs in again.` : null;
	const refusal = "The licence has expired, so signing in again will be refused";
	return queuedFiles > 0
		? `${refusal}, and ${files} can't be sent until it is renewed. Stay signed in until the queue is empty.`
		: `${refusal} until it is renewed.`;
}
