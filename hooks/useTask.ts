import { useState } from "react";
import { singleFlight } from "@/contract/singleFlight";
import { messageOf } from "@/contract/wording";

interface Task {
	/** Does nothing more while a job is under way. */
	run(job: () => Promise<void>): Promise<void>;
	isBusy: boolean;
	failure: string | null;
}

/** For a job whose failure stays on screen. */
export function useTask(): Task {
	const [state, setState] = useState({ isBusy: false, failure: null as string | null });
	const [run] = useState(() =>
		singleFlight(async (job: () => Promise<void>) => {
			setState({ isBusy: true, failure: null });
			const failure = await job().then(() => null, messageOf);
			setState({ isBusy: false, failure });
		}),
	);
	return { ...state, run };
}
