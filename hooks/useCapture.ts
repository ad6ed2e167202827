import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { onForegroundChange } from "@/device/system";
import type { Capture } from "@/stores/capture";
import { hideToast } from "./attempt";
import { type SessionScreen, useSessionScreen } from "./useSessionScreen";

type Cover = "search" | "entries" | null;

interface CaptureScreenState {
	screen: SessionScreen;
	cover: Cover;
	setCover(cover: Cover): void;
}

/** Joins a session's flow to the Capture screen's keys, its covers and its comings and goings. */
export function useCapture(capture: Capture): CaptureScreenState {
	const { flow } = capture;
	const [cover, showCover] = useState<Cover>(null);
	const screen = useSessionScreen(capture, () => ({
		onEnd(name, candidates) {
			// A short code that is typed quickly into the search box is still a search.
			if (name === "search" && !candidates?.isSure) return;
			void flow.enter(name, candidates);
			if (candidates) showCover(null);
		},
		onUnfinished: (text) =>
			void flow.refuse(text, "The scanner sent no Enter or Tab after the code"),
	}));
	const setCover = useCallback(
		(next: Cover) => {
			showCover(next);
			void flow.send({ kind: "idle" });
			if (next === "search") flow.edit("search", "");
			else screen.keys.focusScanner();
		},
		[flow, screen],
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
