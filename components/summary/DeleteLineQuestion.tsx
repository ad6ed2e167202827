import type { ReactElement } from "react";
import { Confirmation } from "@/components/Confirmation";
import { formatQuantity } from "@/contract/amounts";
import { type Line, nameOf } from "@/core/sessions/line";
import type { SessionScreen } from "@/hooks/useSessionScreen";

interface DeleteLineQuestionProps {
	screen: SessionScreen;
	line: Line;
	onClose(): void;
}

export function DeleteLineQuestion({
	screen,
	line,
	onClose,
}: DeleteLineQuestionProps): ReactElement {
	return (
		<Confirmation
			question={`Delete line ${line.seq}?`}
			detail={`${nameOf(line)}, quantity ${formatQuantity(line.qty, line.unit)}`}
			verb="Delete"
			onConfirm={() => screen.review({ kind: "delete", seq: line.seq })}
			onClose={onClose}
		/>
	);
}
