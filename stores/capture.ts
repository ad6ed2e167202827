import { createStore, type StoreApi } from "zustand";
import type { CaptureType, Settings } from "@/core/account/settings";
import type { CaptureRules } from "@/core/capture/desk";
import { CaptureFlow } from "@/core/capture/flow";
import type { Sheet } from "@/core/capture/sheet";
import type { CaptureView } from "@/core/capture/view";
import { clock, monthFirst } from "@/device/system";
import { useAccount } from "./account";
import { signal } from "./preferences";
import { lookUp, readingRules } from "./reading";
import { sessions } from "./sessions";
import { captureBlock } from "./standing";

export interface Capture {
	sessionId: string;
	sheet: Sheet;
	flow: CaptureFlow;
	view: StoreApi<CaptureView>;
}

function rulesFor(opened: CaptureType, companyId: string): CaptureRules {
	const { settings } = useAccount.getState();
	const own = settings?.company.id === companyId ? settings : null;
	return {
		type: own?.captureTypes.find(({ id }) => id === opened.id) ?? opened,
		...readingRules(),
		monthFirst,
		blocked: captureBlock(companyId),
	};
}

/** Resumes the type's open session, or starts one. */
export function openCapture(type: CaptureType, { company, device }: Settings): Capture {
	const userId = useAccount.getState().grant?.userId ?? "";
	const owner = { companyId: company.id, companyName: company.name, deviceId: device.id, userId };
	const sessionId = sessions.openFor(type, owner).id;
	const sheet = sessions.sheet(sessionId)!;
	const flow: CaptureFlow = new CaptureFlow({
		sheet,
		clock,
		signal,
		rules: () => rulesFor(type, company.id),
		lookUp,
		onView: (latest) => view.setState(latest),
	});
	const view = createStore<CaptureView>(() => flow.view());
	return { sessionId, sheet, flow, view };
}
