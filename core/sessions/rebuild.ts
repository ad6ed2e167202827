import type { Session } from "./session";
import type { SessionLines } from "./sessionLines";

/** Lines of format 1 don't name their origin. A guess could have a sale booked as a count. */
const UNKNOWN_ORIGIN = {
	typeId: "check",
	filePrefix: "RECOVERED",
	reference: "Recovered lines",
	companyId: "",
	companyName: "",
	deviceId: "",
	userId: "",
} as const;

export function rebuildSession(id: string, lines: SessionLines, now: number): Session {
	const origin = lines.origin ?? {
		...UNKNOWN_ORIGIN,
		startedAt: lines.lines()[0]?.scannedAt ?? now,
	};
	return { ...origin, id, state: "open", isRebuilt: true };
}

export const hasKnownOrigin = ({ companyId }: Session): boolean => companyId !== "";

export function describeRebuilding(session: Session): string | null {
	if (!session.isRebuilt || session.file) return null;
	const fact = "Stored data was damaged, so this session was rebuilt from its lines.";
	return hasKnownOrigin(session)
		? fact
		: `${fact} Its type and company are unknown: it goes to this device's company, in a file named ${session.filePrefix}.`;
}
