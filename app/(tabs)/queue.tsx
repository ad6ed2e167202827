import type { ReactElement } from "react";
import { List } from "@/components/List";
import { Notice } from "@/components/Notice";
import { BackupRow } from "@/components/queue/BackupRow";
import { FileRow } from "@/components/queue/FileRow";
import { Screen } from "@/components/Screen";
import { useQueueRows } from "@/hooks/useQueueRows";
import { useSync } from "@/stores/sync";

export default function QueueScreen(): ReactElement {
	const { rows, hasOtherCompanies } = useQueueRows();
	const isOnline = useSync((sync) => sync.isOnline);
	return (
		<Screen isTab title="Export queue">
			<List
				data={rows}
				keyExtractor={(row) => ("path" in row ? row.path : row.id)}
				renderItem={({ item }) =>
					"path" in item ? (
						<BackupRow backup={item} />
					) : (
						<FileRow session={item} namesCompany={hasOtherCompanies} />
					)
				}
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
