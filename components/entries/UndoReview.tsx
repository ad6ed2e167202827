import type { ReactElement } from "react";
import { AppText } from "@/components/AppText";
import { PressTarget } from "@/components/PressTarget";
import { type SessionScreen, useView } from "@/hooks/useSessionScreen";

interface UndoReviewProps {
	screen: SessionScreen;
	/** This screen has no card, so what Undo puts back on it is cleared again. */
	leavesCard?: boolean;
}

/** Offers to take back the last dismissal, deletion or change of a line. */
export function UndoReview({ screen, leavesCard }: UndoReviewProps): ReactElement | null {
	const label = useView(screen, ({ undo, cardKind }) =>
		undo?.isReview && cardKind !== "editor" ? undo.label : null,
	);
	async function undo(): Promise<void> {
		await screen.review({ kind: "undo" });
		if (leavesCard) await screen.flow.send({ kind: "leave" });
	}
	if (!label) return null;
	return (
		<PressTarget testID="undo" onPress={undo}>
			<AppText size="title" numberOfLines={1}>
				Undo <AppText tone="muted">{label}</AppText>
			</AppText>
		</PressTarget>
	);
}
