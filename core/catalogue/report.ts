import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { messageOf, UnreachableError } from "@/core/errors";
import { counted, dayInWords, wholeNumber } from "@/core/words";
import type { CatalogueInfo, RefreshResult } from "./types";

export function refreshInWords({
	full,
	changed,
	removed,
	skipped,
	firstSkipCause,
}: RefreshResult): string {
	const changes = [
		changed > 0 && `${wholeNumber(changed)} changed`,
		removed > 0 && `${wholeNumber(removed)} removed`,
	];
	const parts = [
		...(full ? [`${counted(changed, "item")} downloaded`] : changes),
		skipped > 0 && `${wholeNumber(skipped)} skipped (${firstSkipCause})`,
	];
	return parts.filter(Boolean).join(", ") || "Up to date";
}

export function refreshFailureInWords(error: unknown, info: CatalogueInfo | null): string {
	return error instanceof UnreachableError && info
		? `Offline – using catalogue from ${dayInWords(info.refreshedAt)}`
		: messageOf(error);
}

export function catalogueAgeInWords(info: CatalogueInfo | null, now: number): string {
	if (!info) return "No catalogue yet";
	if (now - info.refreshedAt < 60_000) return "Catalogue just refreshed";
	return `Catalogue ${formatDistanceStrict(info.refreshedAt, now, { roundingMethod: "floor" })} old`;
}
