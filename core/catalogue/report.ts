import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { formatCount, pluralise } from "@/contract/wording";
import type { Flaw, Flaws } from "./download/flaws";
import type { CatalogueInfo, RefreshProgress, RefreshResult } from "./types";

const FLAW_WORDS: Record<Flaw, string> = {
	noCode: "skipped for having no code",
	price: "with an unreadable price",
	noPrice: "with no price",
	stock: "with unreadable stock",
	noStock: "with no stock figure",
	unit: "with an unknown unit, counted in pieces",
	otherCodes: "with unreadable other codes",
	description: "with an unreadable description",
};

export const NO_CATALOGUE = "No catalogue yet";

/** Empty when nothing changed. */
export function formatChanges({ full, added, changed, removed }: RefreshResult): string {
	if (full) return `${pluralise(added + changed, "item")} downloaded`;
	return Object.entries({ added, changed, removed })
		.filter(([, count]) => count > 0)
		.map(([word, count]) => `${formatCount(count)} ${word}`)
		.join(", ");
}

/** Empty when there are none. One example is enough to find the cause, and Home has little room. */
export function formatFlaws(flaws: Flaws): string {
	const found = (Object.keys(FLAW_WORDS) as Flaw[]).filter((flaw) => flaws[flaw]);
	const shown = found.find((flaw) => flaws[flaw]!.example);
	return found
		.map((flaw) => {
			const { count, example } = flaws[flaw]!;
			return `${formatCount(count)} ${FLAW_WORDS[flaw]}${flaw === shown ? ` (${example})` : ""}`;
		})
		.join("; ");
}

/** What a download that stands still is waiting for. */
export function formatWait({ pagesDone, pageCount, retryCause }: RefreshProgress): string {
	if (pagesDone === pageCount) return "Finishing";
	const page = `page ${formatCount(pagesDone + 1)}${pageCount ? ` of ${formatCount(pageCount)}` : ""}`;
	return retryCause
		? `Asking for ${page} again: ${retryCause}`
		: `Waiting for the server to send ${page}`;
}

export function formatCatalogueAge(info: CatalogueInfo | null, now: number): string {
	if (!info) return NO_CATALOGUE;
	if (now - info.refreshedAt < 60_000) return "Catalogue just refreshed";
	return `Catalogue ${formatDistanceStrict(info.refreshedAt, now, { roundingMethod: "floor" })} old`;
}
