import type { Burst, BurstCandidates } from "./keyStream";
import { namesCatalogueItem, type Resolution } from "./resolve";

/** Keys that a person typed just before a scan won't make a code of this length by chance. */
const TELLING_LENGTH = 8;

export interface ResolvedBurst extends Burst {
	resolution: Resolution;
}

/** Which keys the scanner sent, or null when a quick person may have typed them. */
export async function pickBurst(
	{ bursts, isSure }: BurstCandidates,
	resolve: (text: string) => Promise<Resolution>,
): Promise<ResolvedBurst | null> {
	let unbroken: ResolvedBurst | undefined;
	for (const burst of bursts) {
		const resolved = { ...burst, resolution: await resolve(burst.text) };
		if (burst.text.length >= TELLING_LENGTH && namesCatalogueItem(resolved.resolution))
			return resolved;
		unbroken ??= resolved;
	}
	return unbroken && (isSure || namesCatalogueItem(unbroken.resolution)) ? unbroken : null;
}
