import { type ReactElement, useState } from "react";
import { Confirmation } from "@/components/Confirmation";
import { Layers } from "@/components/Layers";
import { List } from "@/components/List";
import { Screen } from "@/components/Screen";
import { CAPTURE_TYPE_NAMES } from "@/core/capture/captureTypes";
import type { Session } from "@/core/sessions/session";
import { counted } from "@/core/words";
import { useSessions } from "@/hooks/useSessions";
import { deleteSession } from "@/stores/exports";
import { totalsOf } from "@/stores/sessions";
import { SessionRow } from "./SessionRow";

export function SessionsScreen(): ReactElement {
	const all = useSessions();
	const [doomed, setDoomed] = useState<Session | null>(null);
	const cover = doomed && (
		<Confirmation
			isTab
			question={`Delete this ${CAPTURE_TYPE_NAMES[doomed.typeId]} session with ${counted(totalsOf(doomed).lines, "line")}?`}
			detail={
				doomed.state === "sent"
					? "Its file has been delivered, and the backup copy stays."
					: "Its lines have not been sent, and will be lost."
			}
			verb="Delete"
			onConfirm={() => deleteSession(doomed.id)}
			onClose={() => setDoomed(null)}
		/>
	);
	return (
		<Layers cover={cover}>
			<Screen isTab title="Sessions">
				<List
					data={all}
					keyExtractor={({ id }) => id}
					renderItem={({ item }) => <SessionRow session={item} onDelete={() => setDoomed(item)} />}
					empty="No sessions yet. Choose a capture type on Home to start one."
				/>
			</Screen>
		</Layers>
	);
}
