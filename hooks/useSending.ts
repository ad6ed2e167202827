import { useState } from "react";
import { pluralise } from "@/contract/wording";
import { describeRebuilding } from "@/core/sessions/rebuild";
import { sendWarnings } from "@/core/sessions/sendWarnings";
import type { Capture } from "@/stores/capture";
import { sendSession } from "@/stores/exports";
import { saveReference, sessions } from "@/stores/sessions";
import { showRemark } from "./attempt";
import { goBackToTab } from "./leaveScreen";

export interface Sending {
	/** Set while the operator is being asked. */
	warnings: string[] | null;
	/** Sends at once if there is nothing to warn of. */
	request(): Promise<void>;
	send(): Promise<void>;
	cancel(): void;
}

export function useSending({ sessionId, flow, lines }: Capture): Sending {
	const [warnings, setWarnings] = useState<string[] | null>(null);

	async function send(): Promise<void> {
		const { lineCount } = lines;
		await saveReference(sessionId, flow.view().texts.reference);
		await sendSession(sessionId);
		showRemark(
			lineCount > 0
				? `${pluralise(lineCount, "line")} queued for sending`
				: "The session was discarded",
		);
		goBackToTab();
	}

	async function request(): Promise<void> {
		await flow.send({ kind: "leave" });
		const session = sessions.get(sessionId);
		const rebuilding = session && describeRebuilding(session);
		const found = sendWarnings(lines, flow.view().type).concat(rebuilding ?? []);
		if (found.length > 0) setWarnings(found);
		else await send();
	}

	return { warnings, request, send, cancel: () => setWarnings(null) };
}
