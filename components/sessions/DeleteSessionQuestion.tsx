import type { ReactElement } from "react";
import { Confirmation } from "@/components/Confirmation";
import { CAPTURE_TYPE_NAMES } from "@/contract/settings";
import { pluralise } from "@/contract/wording";
import { formatEntryCounts } from "@/core/sessions/listEntry";
import type { Session } from "@/core/sessions/session";
import { archive } from "@/stores/archive";
import { entryCountsOf, totalsOf } from "@/stores/sessions";

interface DeleteSessionQuestionProps {
	session: Session;
	onClose(): void;
}

function describeLoss({ file }: Session): string {
	if (!file) return "Its lines have not been sent, and will be lost.";
	return file.copyError
		? "Its file has been delivered, but no backup copy stays on this device."
		: "Its file has been delivered, and the backup copy stays.";
}

export function DeleteSessionQuestion({
	session,
	onClose,
}: DeleteSessionQuestionProps): ReactElement {
	const contents = [
		pluralise(totalsOf(session).lines, "line"),
		formatEntryCounts(entryCountsOf(session)),
	];
	return (
		<Confirmation
			isTab
			question={`Delete this ${CAPTURE_TYPE_NAMES[session.typeId]} session with ${contents.filter(Boolean).join(" and ")}?`}
			detail={describeLoss(session)}
			verb="Delete"
			onConfirm={() => archive.deleteSession(session.id)}
			onClose={onClose}
		/>
	);
}
