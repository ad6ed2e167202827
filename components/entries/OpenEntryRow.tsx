import type { ReactElement } from "react";
import { canGoBackOnCard, entryText, type ListEntry } from "@/core/sessions/listEntry";
import { type SessionScreen, useView } from "@/hooks/useSessionScreen";
import { EntryRow } from "./EntryRow";

interface OpenEntryRowProps {
	screen: SessionScreen;
	entry: ListEntry;
	/** Shows the card. Without it, there is no card to put anything on. */
	showCard: (() => void) | null;
}

export function OpenEntryRow({ screen, entry, showCard }: OpenEntryRowProps): ReactElement {
	const typeId = useView(screen, ({ type }) => type.id);
	function putBack(): void {
		void screen.flow.putBack(entry.id);
		showCard?.();
	}
	return (
		<EntryRow
			entry={entryText(entry, typeId)}
			onPutBack={showCard && canGoBackOnCard(entry) ? putBack : undefined}
			onDismiss={() => screen.review({ kind: "dismiss", ids: [entry.id] })}
		/>
	);
}
