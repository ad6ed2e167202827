import { type ReactElement, useState } from "react";
import { List } from "@/components/List";
import { Overlay } from "@/components/Overlay";
import { Screen } from "@/components/Screen";
import { DeleteSessionQuestion } from "@/components/sessions/DeleteSessionQuestion";
import { SessionRow } from "@/components/sessions/SessionRow";
import type { Session } from "@/core/sessions/session";
import { useSessions } from "@/hooks/useSessions";

export default function SessionsScreen(): ReactElement {
	const all = useSessions();
	const [doomed, setDoomed] = useState<Session | null>(null);
	const cover = doomed && (
		<DeleteSessionQuestion session={doomed} onClose={() => setDoomed(null)} />
	);
	return (
		<Overlay cover={cover}>
			<Screen isTab title="Sessions">
				<List
					data={all}
					keyExtractor={({ id }) => id}
					renderItem={({ item }) => <SessionRow session={item} onDelete={() => setDoomed(item)} />}
					empty="No sessions yet. Choose a capture type on Home to start one."
				/>
			</Screen>
		</Overlay>
	);
}
