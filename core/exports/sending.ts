import { entryText } from "@/core/sessions/listEntry";
import { hasKnownOrigin } from "@/core/sessions/rebuild";
import {
	type ExportFile,
	MAX_KEPT_ENTRIES,
	type Owner,
	type Session,
} from "@/core/sessions/session";
import type { SessionLines } from "@/core/sessions/sessionLines";
import { totalsOfLines } from "@/core/sessions/totals";

/** A file goes under the device that sends it, but to the company that it was captured for. */
export function asSentBy(session: Session, sender: Owner): Session {
	const { companyId, companyName } = hasKnownOrigin(session) ? session : sender;
	return { ...session, ...sender, companyId, companyName };
}

function leftOverOf(lines: SessionLines, { typeId }: Session): Session["leftOver"] {
	const entries = lines.entries().slice(-MAX_KEPT_ENTRIES);
	if (entries.length === 0) return undefined;
	return {
		counts: { ...lines.entryCounts },
		entries: entries.map((entry) => entryText(entry, typeId)),
	};
}

export function asQueued(
	session: Session,
	lines: SessionLines,
	file: Pick<ExportFile, "name" | "stampedAt" | "size" | "checksum">,
): Session {
	return {
		...session,
		state: "queued",
		totals: totalsOfLines(lines.index.all()),
		leftOver: leftOverOf(lines, session),
		file: { ...file, status: "pending", attempts: 0, lastError: null, retryAt: null },
	};
}

export function asReopened(session: Session): Session {
	const unsent = { file: undefined, totals: undefined, leftOver: undefined };
	return { ...session, ...unsent, state: "open", isRebuilt: true };
}

export function lastReadAt(lines: SessionLines | undefined): number {
	return (lines?.index.all() ?? []).reduce((last, { scannedAt }) => Math.max(last, scannedAt), 0);
}
