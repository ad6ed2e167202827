import { useCallback, useState } from "react";
import { messageOf } from "@/contract/wording";

interface Task {
	run(job: () => Promise<void>): Promise<void>;
	isBusy: boolean;
	failure: string | null;
}

/** For a job whose failure stays on screen. */
export function useTask(): Task {
	const [state, setState] = useState({ isBusy: false, failure: null as string | null });
	const run = useCallback(async (job: () => Promise<void>) => {
		setState({ isBusy: true, failure: null });
		const failure = await job().then(() => null, messageOf);
		setState({ isBusy: false, failure });
	}, []);
	return { ...state, run };
}
