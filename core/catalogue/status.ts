import { messageOf } from "@/contract/wording";
import { UnreachableError } from "@/core/errors";
import { formatDay } from "@/core/format";
import { formatChanges, formatFlaws } from "./report";
import type { CatalogueInfo, RefreshResult } from "./types";

/** Settings are pulled each minute, so an older answer means that the app has been away. */
const CONFIRMED_FOR_MS = 90_000;

export type RefreshOutcome = { at: number } & ({ result: RefreshResult } | { error: unknown });

/** The latest pull of settings. */
export interface SettingsCheck {
	askedAt: number;
	error: unknown;
}

export interface RefreshFacts {
	info: CatalogueInfo | null;
	outcome: RefreshOutcome | null;
	/** Null until a pull that the operator has asked for is over. */
	check: SettingsCheck | null;
	announcedVersion: number;
	now: number;
}

export interface RefreshStatus {
	text: string;
	kind: "good" | "warning" | "failure";
}

export function formatFailure(error: unknown, info: CatalogueInfo | null): string {
	return error instanceof UnreachableError && info
		? `Offline – using catalogue from ${formatDay(info.refreshedAt)}`
		: messageOf(error);
}

/** What is true of catalogue and settings just now, or null when there is nothing to say. */
export function refreshStatus(facts: RefreshFacts): RefreshStatus | null {
	const { info, outcome, check, announcedVersion, now } = facts;
	const result = outcome && "result" in outcome ? outcome.result : null;
	const hasAnsweredSince = result && check && outcome!.at > check.askedAt;
	if (check?.error instanceof UnreachableError && !hasAnsweredSince)
		return { text: formatFailure(check.error, info), kind: info ? "warning" : "failure" };
	if (outcome && "error" in outcome) return { text: messageOf(outcome.error), kind: "failure" };

	const changes = result && formatChanges(result);
	const flaws = result && formatFlaws(result.flaws);
	const behind =
		result && info && announcedVersion > info.version && "A newer catalogue is yet to come";
	const failure = check?.error && `Settings not refreshed: ${messageOf(check.error)}`;
	const text = [changes, flaws, behind, failure].filter(Boolean).join(". ");
	if (text) return { text, kind: failure ? "failure" : flaws || behind ? "warning" : "good" };
	if (!result || info?.damaged || info?.needsFullDownload) return null;
	if (!check) return { text: "Checking the settings", kind: "warning" };
	return Math.abs(now - check.askedAt) < CONFIRMED_FOR_MS
		? { text: "Up to date", kind: "good" }
		: null;
}
