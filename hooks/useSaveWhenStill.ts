import { useEffect, useState } from "react";
import { attempt } from "./attempt";

/** Saves once a text has stood still for this long, and when its field goes. Only the first `save` is used. */
export function useSaveWhenStill(text: string, ms: number, save: () => unknown): void {
	const [trySave] = useState(() => () => void attempt(save));
	useEffect(() => {
		const timer = setTimeout(trySave, ms);
		return () => clearTimeout(timer);
	}, [text, ms, trySave]);
	useEffect(() => trySave, [trySave]);
}
