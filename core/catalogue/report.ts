import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { formatCount, messageOf, pluralise } from "@/contract/wording";
import { UnreachableError } from "@/core/errors";
import { formatDay } from "@/core/format";
import type { CatalogueInfo, RefreshResult } from "./types";

export function formatRefresh({
	full,
	changed,
	removed,
	skipped,
	firstSkipCause,
}: RefreshResult): string {
	const changes = [
		changed > 0 && `${formatCount(changed)} changed`,
		removed > 0 && `${formatCount(removed)} removed`,
	];
	const parts = [
		...(full ? [`${pluralise(changed, "item")} downloaded`] : changes),
		skipped > 0 && `${formatCount(skipped)} skipped (${firstSkipCause})`,
	];
	return parts.filter(Boolean).join(", ") || "Up to date";
}

export function formatRefreshFailure(error: unknown, info: CatalogueInfo | null): string {
	return error instanceof UnreachableError && info
		? `Offline – using catalogue from ${formatDay(info.refreshedAt)}`
		: messageOf(error);
}

export function formatCatalogueAge(info: CatalogueInfo | null, now: number): string {
	if (!info) return "No catalogue yet";
	if (now - info.refreshedAt < 60_000) return "Catalogue just refreshed";
	return `Catalogue ${formatDistanceStrict(info.refreshedAt, now, { roundingMethod: "floor" })} old`;
}
