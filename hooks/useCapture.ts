import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { KeyRouter } from "@/components/scanner/KeyRouter";
import type { CaptureType, Settings } from "@/core/account/settings";
import { onForegroundChange } from "@/device/system";
import { type Capture, openCapture } from "@/stores/capture";
import { hideToast } from "./attempt";

type Cover = "search" | "notCounted" | null;

interface CaptureScreenState {
	capture: Capture;
	keys: KeyRouter;
	cover: Cover;
	setCover(cover: Cover): void;
}

/** Joins a session's flow to the screen's keys, its covers and its comings and goings. */
export function useCapture(type: CaptureType, settings: Settings): CaptureScreenState {
	const [cover, showCover] = useState<Cover>(null);
	const [{ capture, keys, setCover }] = useState(() => {
		const opened = openCapture(type, settings);
		const { flow } = opened;
		let shown: Cover = null;
		const change = (next: Cover): void => {
			showCover((shown = next));
			if (next) void flow.pause();
			if (next !== "search") router.focusScanner();
		};
		const router = new KeyRouter({
			onEnd(name, ending) {
				// The search box is none of the flow's fields: only a scanner's Enter in it is the flow's.
				const isSearching = shown === "search" && name !== null;
				if (isSearching && !ending?.isSure) return;
				void flow.enter(isSearching ? null : name, ending);
				if (shown && ending) showCover((shown = null));
			},
			onUnfinished: (text) =>
				void flow.refuse(text, "The scanner sent no Enter or Tab after the code"),
		});
		return { capture: opened, keys: router, setCover: change };
	});

	const { flow } = capture;
	useEffect(() => {
		hideToast();
		void flow.start();
	}, [flow]);
	useFocusEffect(
		useCallback(() => {
			const stopWatching = onForegroundChange((isActive) => isActive || void flow.pause());
			return () => {
				stopWatching();
				void flow.leave();
			};
		}, [flow]),
	);
	return { capture, keys, cover, setCover };
}
