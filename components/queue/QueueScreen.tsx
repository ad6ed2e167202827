import type { ReactElement } from "react";
import { List } from "@/components/List";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { isExported } from "@/core/sessions/session";
import { useSessions } from "@/hooks/useSessions";
import { useSync } from "@/stores/sync";
import { FileRow } from "./FileRow";

export function QueueScreen(): ReactElement {
	const exported = useSessions().filter(isExported);
	const isOnline = useSync((sync) => sync.isOnline);
	return (
		<Screen isTab title="Export queue">
			<List
				data={exported}
				keyExtractor={({ id }) => id}
				renderItem={({ item }) => <FileRow session={item} />}
				ListHeaderComponent={
					<Notice tone="ink">
						{isOnline ? null : "Offline. Files are sent when the network returns."}
					</Notice>
				}
				empty="No files yet. Send a session from its summary."
			/>
		</Screen>
	);
}
