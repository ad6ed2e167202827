import { useFocusEffect } from "expo-router";
import { useCallback, useReducer } from "react";
import { onForegroundChange } from "@/device/system";

/** A number that changes whenever the operator leaves this screen or the app. */
export function useVisit(): number {
	const [visit, endVisit] = useReducer((count: number) => count + 1, 0);
	useFocusEffect(
		useCallback(() => {
			const stopWatching = onForegroundChange((isActive) => isActive || endVisit());
			return () => {
				stopWatching();
				endVisit();
			};
		}, []),
	);
	return visit;
}
