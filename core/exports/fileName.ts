import { format } from "date-fns/format";
import type { Session } from "@/core/sessions/session";

/** Safe in a path and a URL, on any file system. */
export function safeName(text: string): string {
	return text
		.normalize("NFD")
		.replace(/[\u0300-\u036f]/g, "")
		.replace(/[^\w-]/g, "-")
		.slice(0, 60);
}

/** Unlike `safeName`, this never gives two companies one folder. */
export function companyFolder(companyId: string): string {
	return companyId.replace(
		/[^A-Za-z0-9-]/g,
		(character) => `_${character.charCodeAt(0).toString(16)}_`,
	);
}

/** The name for `time`, or for the first second after it whose name is not taken. */
export function freeFileName(
	session: Session,
	time: number,
	isTaken: (name: string) => boolean,
): { name: string; stampedAt: number } {
	for (let stampedAt = time; ; stampedAt += 1000) {
		const name = `${safeName(session.filePrefix)}_${safeName(session.deviceId)}_${format(stampedAt, "yyyyMMddHHmmss")}.csv`;
		if (!isTaken(name)) return { name, stampedAt };
	}
}
