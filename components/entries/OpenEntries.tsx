import type { ReactElement } from "react";
import { Actions } from "@/components/Actions";
import { List } from "@/components/List";
import { Screen } from "@/components/Screen";
import { WordButton } from "@/components/WordButton";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import type { SessionScreen } from "@/hooks/useSessionScreen";
import { useSessionsRevision } from "@/stores/sessions";
import { OpenEntryRow } from "./OpenEntryRow";
import { UndoReview } from "./UndoReview";

interface OpenEntriesProps {
	screen: SessionScreen;
	canPutBack: boolean;
	onClose(): void;
}

export function OpenEntries({ screen, canPutBack, onClose }: OpenEntriesProps): ReactElement {
	useHardwareBack(onClose);
	useSessionsRevision();
	const entries = screen.lines
		.entries()
		.filter(({ isOnCard }) => !isOnCard)
		.reverse();
	return (
		<Screen covers title="To check" onBack={onClose}>
			<List
				data={entries}
				keyExtractor={({ id }) => String(id)}
				renderItem={({ item }) => (
					<OpenEntryRow screen={screen} entry={item} showCard={canPutBack ? onClose : null} />
				)}
				empty="Nothing to check. Go back to scan."
			/>
			<Actions aside={<UndoReview screen={screen} />}>
				<WordButton
					word="Dismiss all"
					size="input"
					disabled={entries.length === 0}
					onPress={() => screen.review({ kind: "dismiss", ids: entries.map(({ id }) => id) })}
				/>
			</Actions>
		</Screen>
	);
}
