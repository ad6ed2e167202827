import { useIsFocused } from "expo-router";
import type { Session } from "@/core/sessions/session";
import { sessions, useSessionsRevision } from "@/stores/sessions";

/** A screen that lies under Capture does not follow along, so that a read doesn't pay for it. */
export function useSessions(): Session[] {
	const isFocused = useIsFocused();
	useSessionsRevision((revision) => isFocused && revision);
	return sessions.all();
}
