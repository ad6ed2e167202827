import { useFocusEffect } from "expo-router";
import { type ReactElement, useCallback, useState } from "react";
import { KeptEntries } from "@/components/entries/KeptEntries";
import { List } from "@/components/List";
import { Overlay } from "@/components/Overlay";
import { Screen } from "@/components/Screen";
import { DeleteSessionQuestion } from "@/components/sessions/DeleteSessionQuestion";
import { SessionRow } from "@/components/sessions/SessionRow";
import { useSessions } from "@/hooks/useSessions";

const COVERS = { delete: DeleteSessionQuestion, leftOver: KeptEntries };

export default function SessionsScreen(): ReactElement {
	const all = useSessions();
	const [shown, setShown] = useState<{ cover: keyof typeof COVERS; id: string } | null>(null);
	useFocusEffect(useCallback(() => () => setShown(null), []));
	const session = shown && all.find(({ id }) => id === shown.id);
	const Cover = shown && COVERS[shown.cover];
	return (
		<Overlay cover={Cover && session && <Cover session={session} onClose={() => setShown(null)} />}>
			<Screen isTab title="Sessions">
				<List
					data={all}
					keyExtractor={({ id }) => id}
					renderItem={({ item }) => (
						<SessionRow
							key={item.id}
							session={item}
							onDelete={() => setShown({ cover: "delete", id: item.id })}
							onShowLeftOver={() => setShown({ cover: "leftOver", id: item.id })}
						/>
					)}
					empty="No sessions yet. Choose a capture type on Home to start one."
				/>
			</Screen>
		</Overlay>
	);
}
