import { hasLicence } from "@/contract/accounts";
import type { Device } from "@/server/accounts/devices";
import { formatDay } from "@/server/office/localTime";
import { type Content, problem, small } from "@/server/office/parts";
import type { Visit } from "@/server/office/visit";

function licence({ licenceValidUntil: until }: Device): Content {
	if (!until) return problem("None");
	return hasLicence(until, Date.now())
		? `Until ${formatDay(until)}`
		: problem(`Ended ${formatDay(until)}`);
}

export function deviceFacts({
	time,
	company,
}: Visit): [name: string, (device: Device) => Content][] {
	const catalogue = ({ catalogueVersion: version }: Device): Content =>
		version
			? [
					version === company.catalogueVersion ? "Latest" : problem("Older"),
					small(time.format(version)),
				]
			: "–";
	return [
		["Licence", licence],
		["Last seen", ({ lastSeenAt }) => (lastSeenAt ? time.format(lastSeenAt) : "Never")],
		["App", ({ appVersion }) => appVersion ?? "–"],
		["Catalogue", catalogue],
	];
}
