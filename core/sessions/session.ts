import type { CaptureTypeId } from "@/contract/settings";
import type { EntryCounts, EntryText } from "./listEntry";
import type { Totals } from "./totals";

export const MAX_REFERENCE_LENGTH = 100;
/** A session is one stored value, and Android takes about 2 MB. */
export const MAX_KEPT_ENTRIES = 2000;

export type ExportStatus = "pending" | "uploading" | "verifying" | "delivered" | "failed";

export interface ExportFile {
	name: string;
	/** The time in the name. */
	stampedAt: number;
	size: number;
	/** SHA-256, in hex. */
	checksum: string;
	status: ExportStatus;
	attempts: number;
	lastError: string | null;
	retryAt: number | null;
}

export interface Owner {
	companyId: string;
	companyName: string;
	deviceId: string;
	userId: string;
}

/** One stored value, its file included, so that Send and delivery are each a single write. */
export interface Session extends Owner {
	id: string;
	typeId: CaptureTypeId;
	filePrefix: string;
	/** Closed: its company is no longer the device's, but it can still be reviewed and sent. */
	state: "open" | "closed" | "queued" | "sent";
	startedAt: number;
	closedAt: number | null;
	/** The operator's own word for it: an aisle, a supplier or a delivery note. */
	reference?: string;
	/** From Send on, unless there were none: the list to check, as it stood. */
	leftOver?: { counts: EntryCounts; entries: EntryText[] };
	/** Both are there from Send on. */
	totals?: Totals;
	file?: ExportFile;
}

export type ExportedSession = Session & Required<Pick<Session, "totals" | "file">>;

export function isExported(session: Session): session is ExportedSession {
	return session.file !== undefined;
}

/** A text that was cut in the middle of an emoji could not be sent in a header. */
export function tidyReference(typed: string): string | undefined {
	const characters = [...typed].filter((character) => !/^[\ud800-\udfff]$/.test(character));
	return characters.slice(0, MAX_REFERENCE_LENGTH).join("").trim() || undefined;
}
