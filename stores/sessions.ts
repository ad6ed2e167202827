import { create } from "zustand";
import type { Settings } from "@/contract/settings";
import type { EntryCounts } from "@/core/sessions/listEntry";
import { type Session, tidyReference } from "@/core/sessions/session";
import { Sessions } from "@/core/sessions/sessions";
import { type Totals, totalsOfLines } from "@/core/sessions/totals";
import { clock, newId } from "@/device/system";
import { useAccount } from "./account";
import { storage } from "./storage";

/** Goes up with every change to a session or a line. */
export const useSessionsRevision = create<number>(() => 0);

export let sessions: Sessions;

export async function openSessions(): Promise<void> {
	const onChange = (): void => useSessionsRevision.setState((revision) => revision + 1, true);
	sessions = await Sessions.open({ storage, clock, newId, onChange });
}

export function totalsOf(session: Session): Totals {
	return session.totals ?? totalsOfLines(sessions.linesOf(session.id)?.index.all() ?? []);
}

export function entryCountsOf({ id, file, leftOver }: Session): EntryCounts {
	return (
		(file ? leftOver?.counts : sessions.linesOf(id)?.entryCounts) ?? { uncounted: 0, unapplied: 0 }
	);
}

/** A closed session can be reviewed and sent, but not resumed: as a rule, it is another company's. */
export function stateOf(session: Session, settings: Settings | null): Session["state"] | "closed" {
	if (session.state !== "open") return session.state;
	const resumable = settings && sessions.resumable(session.typeId, settings.company.id);
	return resumable?.id === session.id ? "open" : "closed";
}

export function useCanResume(session: Session | undefined): boolean {
	return useAccount(
		({ settings }) =>
			session !== undefined &&
			stateOf(session, settings) === "open" &&
			settings!.captureTypes.some(({ id, enabled }) => id === session.typeId && enabled),
	);
}

export async function saveReference(id: string, typed: string): Promise<void> {
	const [session, reference] = [sessions.get(id), tidyReference(typed)];
	if (session && !session.file && session.reference !== reference)
		await sessions.update(id, (latest) => ({ ...latest, reference }));
}
