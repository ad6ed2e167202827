import type { CaptureTypeId } from "@/core/account/settings";
import type { Totals } from "@/core/capture/line";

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
	/** Both are there from Send on. */
	totals?: Totals;
	file?: ExportFile;
}

export type ExportedSession = Session & Required<Pick<Session, "totals" | "file">>;

export function isExported(session: Session): session is ExportedSession {
	return session.file !== undefined;
}
