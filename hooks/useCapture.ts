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
				// The search box is none of the flow's fields: there is nothing in it to apply or take back.
				const isSearching = shown === "search" && name !== null;
				if (isSearching && !ending?.isSure) return;
				const bursts = ending?.bursts.map(({ text }) => ({ text, edits: [] })) ?? [];
				void (isSearching ? flow.enter(null, { bursts, isSure: true }) : flow.enter(name, ending));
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
