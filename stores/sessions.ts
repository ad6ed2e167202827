import { create } from "zustand";
import { type Line, type Miss, NO_TOTALS, type Totals } from "@/core/capture/line";
import type { Sheet } from "@/core/capture/sheet";
import { truncate } from "@/core/format";
import type { Session } from "@/core/sessions/session";
import { Sessions } from "@/core/sessions/sessions";
import { keyValues } from "@/device/keyValues";
import { clock, newId } from "@/device/system";
import { signal } from "./preferences";

/** Goes up with every change to a session or a line. */
export const useSessionsRevision = create<number>(() => 0);

export let sessions: Sessions;

export async function openSessions(): Promise<void> {
	const onChange = (): void => useSessionsRevision.setState((revision) => revision + 1, true);
	sessions = await Sessions.open({ keyValues, clock, newId, onChange });
}

export function totalsOf(session: Session): Totals {
	return session.totals ?? sessions.sheet(session.id)?.totals() ?? NO_TOTALS;
}

export function saveLine(sheet: Sheet, line: Line): Promise<void> {
	return sheet.commit([{ kind: "line", line }]);
}

export function deleteLine(sheet: Sheet, { seq }: Line): Promise<void> {
	return sheet.commit([{ kind: "dropLine", seq }]);
}

export function dismissMisses(sheet: Sheet, misses: Miss[]): Promise<void> {
	return sheet.commit(misses.map(({ id }) => ({ kind: "dropMiss", id })));
}

/** A read can't count while lines are being reviewed, but it must not vanish. */
export async function refuseReadInSummary(sheet: Sheet, text: string): Promise<void> {
	await sheet.recordMiss({
		id: sheet.newMissId(),
		what: truncate(text, 60),
		why: "Scanned while Summary was open",
		waiting: false,
	});
	signal("problem");
}
