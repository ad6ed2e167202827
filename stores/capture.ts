import { createStore, type StoreApi } from "zustand";
import type { CaptureType } from "@/contract/settings";
import { CaptureFlow, type FlowView } from "@/core/capture/flow";
import type { CaptureRules } from "@/core/capture/machine/state";
import type { Session } from "@/core/sessions/session";
import type { SessionLines } from "@/core/sessions/sessionLines";
import { clock, monthFirst } from "@/device/system";
import { presentOwner, useAccount } from "./account";
import { signal } from "./preferences";
import { lookUp, readingRules } from "./reading";
import { sessions } from "./sessions";
import { captureBlock } from "./gates";

/** A session's capture. Its Capture and Summary screens share it, and so share one Undo. */
export interface Capture {
	sessionId: string;
	lines: SessionLines;
	flow: CaptureFlow;
	view: StoreApi<FlowView>;
	/** For a screen to call when it opens. Gives what to call when it closes. */
	attach(): () => void;
}

const captures = new WeakMap<SessionLines, Capture>();

/** The type's latest settings, or the last known ones once the company or the type has gone. */
function rulesSource({ typeId, companyId, filePrefix }: Session): () => CaptureRules {
	let type: CaptureType = {
		id: typeId,
		enabled: false,
		fields: { qty: true, note: false, lot: false, expiry: false },
		allowUnknown: false,
		repeatAdds: true,
		filePrefix,
	};
	return () => {
		const { settings } = useAccount.getState();
		const own = settings?.company.id === companyId ? settings : null;
		type = own?.captureTypes.find(({ id }) => id === typeId) ?? type;
		return { type, ...readingRules(), monthFirst, blocked: captureBlock(companyId) };
	};
}

function createCapture(session: Session, lines: SessionLines): Capture {
	const show = (): void => view.setState(flow.view(), true);
	const rules = rulesSource(session);
	const flow: CaptureFlow = new CaptureFlow(
		{ lines, rules, lookUp, clock, signal, onChange: show },
		session.reference,
	);
	const view = createStore<FlowView>(() => flow.view());
	let screens = 0;
	function attach(): () => void {
		if (screens++ === 0) void flow.send({ kind: "open" });
		const stopWatching = useAccount.subscribe(show);
		return () => {
			if (--screens === 0) void flow.send({ kind: "close" });
			stopWatching();
		};
	}
	return { sessionId: session.id, lines, flow, view, attach };
}

/** Null once the session has been sent or deleted. */
export function captureOf(sessionId: string): Capture | null {
	const [session, lines] = [sessions.get(sessionId), sessions.linesOf(sessionId)];
	if (!session || !lines || session.file) return null;
	if (!captures.has(lines)) captures.set(lines, createCapture(session, lines));
	return captures.get(lines)!;
}

/** Resumes the type's open session, or starts one. */
export function openCapture(type: CaptureType): Capture {
	return captureOf(sessions.openFor(type, presentOwner()).id)!;
}
