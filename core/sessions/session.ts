import type { CaptureTypeId } from "@/contract/settings";
import type { EntryCounts, EntryText } from "./listEntry";
import type { Totals } from "./totals";

export const MAX_REFERENCE_LENGTH = 100;
/** A session is one stored value, and Android takes about 2 MB. */
export const MAX_KEPT_ENTRIES = 2000;

export const EXPORT_STATUSES = [
	"pending",
	"uploading",
	"verifying",
	"delivered",
	"failed",
] as const;

export interface ExportFile {
	name: string;
	/** The time in the name. */
	stampedAt: number;
	size: number;
	/** SHA-256, in hex. */
	checksum: string;
	status: (typeof EXPORT_STATUSES)[number];
	attempts: number;
	lastError: string | null;
	retryAt: number | null;
	/** Why the local and backup copies are missing. The session keeps its lines until they are not. */
	copyError?: string;
	/** Android: the name under which the chosen folder has got it. */
	sharedAs?: string;
}

export interface Owner {
	companyId: string;
	companyName: string;
	deviceId: string;
	userId: string;
}

/** What a session's lines were captured as. It is stored with them too, in case the record is lost. */
export interface Origin extends Owner {
	typeId: CaptureTypeId;
	filePrefix: string;
	startedAt: number;
	/** The operator's own word for it: an aisle, a supplier or a delivery note. */
	reference?: string;
}

/** One stored value, its file included, so that Send and delivery are each a single write. */
export interface Session extends Origin {
	id: string;
	state: "open" | "queued" | "sent";
	/** Its record or its file was lost, and it was opened again from its lines. */
	isRebuilt?: boolean;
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
