import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { onForegroundChange } from "@/device/system";
import type { Capture } from "@/stores/capture";
import { hideToast } from "./attempt";
import { keyRouter } from "./keyRouting";
import { type SessionScreen, useSessionScreen } from "./useSessionScreen";

type Cover = "search" | "entries" | "sharedCode" | null;

interface CaptureScreenState {
	screen: SessionScreen;
	cover: Cover;
	setCover(cover: Cover): void;
}

/** Joins a session's flow to the Capture screen's keys, its covers and its comings and goings. */
export function useCapture(capture: Capture): CaptureScreenState {
	const { flow } = capture;
	const [cover, showCover] = useState<Cover>(null);
	const uncover = (): void => showCover(null);
	const screen = useSessionScreen(capture, () => ({
		onEnd: (run) => void flow.endRun(run).then((wasScan) => wasScan && uncover()),
		onUnfinished: (keys) => void flow.abandonRun(keys).then(uncover),
		onKeypad: (keys) => void flow.pressKeypad(keys).then(uncover),
	}));
	const setCover = useCallback(
		(next: Cover) => {
			showCover(next);
			void flow.send({ kind: "idle" });
			if (next === "search" || next === "sharedCode") flow.edit("search", "");
			if (next !== "search") keyRouter.focusScanner();
		},
		[flow],
	);

	useEffect(hideToast, []);
	useFocusEffect(
		useCallback(() => {
			const stopWatching = onForegroundChange(
				(isActive) => isActive || void flow.send({ kind: "idle" }),
			);
			return () => {
				stopWatching();
				void flow.send({ kind: "leave" });
			};
		}, [flow]),
	);
	return { screen, cover, setCover };
}
