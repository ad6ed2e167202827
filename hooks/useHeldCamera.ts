import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import type { CaptureFlow } from "@/core/capture/flow";
import { createFrameLatch, type Frame } from "@/core/codes/cameraFrames";
import { onForegroundChange } from "@/device/system";
import { tapHaptic } from "@/stores/preferences";
import { useCameraAccess } from "./useCameraAccess";

export interface HeldCamera {
	/** Set for as long as the camera is to run. */
	onFrame: ((frame: Frame) => void) | null;
	isDenied: boolean;
	torch: boolean;
	press(): void;
	release(): void;
	toggleTorch(): void;
}

/** The camera runs from a press until its release or its one read. */
export function useHeldCamera(flow: CaptureFlow, onRead: () => void): HeldCamera {
	const { status, ask } = useCameraAccess();
	const [onFrame, setOnFrame] = useState<HeldCamera["onFrame"]>(null);
	const [torch, setTorch] = useState(false);
	const presses = useRef(0);

	const release = useCallback(() => {
		presses.current++;
		setOnFrame(null);
	}, []);
	useFocusEffect(
		useCallback(() => {
			const stopWatching = onForegroundChange(release);
			return () => {
				stopWatching();
				release();
			};
		}, [release]),
	);

	function press(): void {
		tapHaptic();
		if (status !== "granted") return void ask();
		const thisPress = ++presses.current;
		const latch = createFrameLatch(
			(read) => flow.isCatalogueCode(read),
			(read) => {
				// The camera goes first: iOS gives no haptics while it runs.
				if (presses.current === thisPress) release();
				void flow.read(read);
				onRead();
			},
		);
		// A frame that was still being decoded at the release is not the operator's read.
		setOnFrame(() => (frame: Frame) => presses.current === thisPress && void latch(frame));
	}

	return {
		onFrame,
		isDenied: status === "denied",
		torch,
		press,
		release,
		toggleTorch: () => setTorch(!torch),
	};
}
