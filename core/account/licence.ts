import { hasLicence } from "@/contract/accounts";
import { formatMoment } from "@/core/format";

/** An expired licence is shown with the device's date, since a wrong clock can be the cause. */
export function formatLicence(validUntil: string, now: number): string {
	const end = formatMoment(Date.parse(validUntil));
	return hasLicence(validUntil, now)
		? `Licence valid until ${end}`
		: `Licence expired on ${end}. Ask your reseller to renew it. This device's date is ${formatMoment(now)}`;
}
