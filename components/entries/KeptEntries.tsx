import type { ReactElement } from "react";
import { List } from "@/components/List";
import { Screen } from "@/components/Screen";
import type { Session } from "@/core/sessions/session";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { EntryRow } from "./EntryRow";

interface KeptEntriesProps {
	session: Session;
	onClose(): void;
}

/** What was still to check when a session was sent. */
export function KeptEntries({ session, onClose }: KeptEntriesProps): ReactElement {
	useHardwareBack(onClose);
	return (
		<Screen covers isTab title="Not in the file" onBack={onClose}>
			<List
				data={session.leftOver?.entries}
				keyExtractor={({ id }) => String(id)}
				renderItem={({ item }) => <EntryRow entry={item} />}
				empty="Everything is in the file."
			/>
		</Screen>
	);
}
