import type { ReactElement } from "react";
import { List } from "@/components/List";
import { Notice } from "@/components/Notice";
import { FileRow } from "@/components/queue/FileRow";
import { Screen } from "@/components/Screen";
import { useExportedSessions } from "@/hooks/useSessions";
import { useSync } from "@/stores/sync";

export default function QueueScreen(): ReactElement {
	const exported = useExportedSessions();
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
