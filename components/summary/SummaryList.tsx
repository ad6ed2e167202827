import { router } from "expo-router";
import type { ReactElement } from "react";
import { OpenEntryRow } from "@/components/entries/OpenEntryRow";
import { List } from "@/components/List";
import type { Line } from "@/core/sessions/line";
import type { ListEntry } from "@/core/sessions/listEntry";
import { useView } from "@/hooks/useSessionScreen";
import type { Summary } from "@/hooks/useSummary";
import { sessions, useCanResume } from "@/stores/sessions";
import { useCaptureBlock } from "@/stores/gates";
import { LineRow } from "./LineRow";

interface SummaryListProps {
	summary: Summary;
	onDelete(line: Line): void;
}

const isEntry = (row: Line | ListEntry): row is ListEntry => "why" in row;

export function SummaryList({
	summary: { screen, rows, found, scanned },
	onDelete,
}: SummaryListProps): ReactElement {
	const [type, query] = useView(screen, (view) => [view.type, view.texts.search] as const);
	const canResume = useCanResume(sessions.get(screen.sessionId));
	const isBlocked = useCaptureBlock() !== null;
	const showCard = canResume && !isBlocked ? () => router.dismissTo(`/capture/${type.id}`) : null;
	const edit = ({ seq }: Line): Promise<void> =>
		screen.press(() => screen.flow.recall(seq, "edit"));
	return (
		<List
			key={scanned?.name ?? query}
			testID="summary-list"
			data={rows}
			keyExtractor={(row) => (isEntry(row) ? `entry ${row.id}` : `line ${row.seq}`)}
			getItemType={(row) => (isEntry(row) ? "entry" : "line")}
			renderItem={({ item }) =>
				isEntry(item) ? (
					<OpenEntryRow screen={screen} entry={item} showCard={showCard} />
				) : (
					<LineRow line={item} type={type} onEdit={edit} onDelete={onDelete} />
				)
			}
			empty={
				found ? "No line matches. Go back to scan it." : "No lines yet. Go back and scan an item."
			}
		/>
	);
}
