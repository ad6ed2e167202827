import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useRef, useState } from "react";
import type { CameraWatcher } from "@/components/camera/Viewfinder";
import { onForegroundChange } from "@/device/system";
import { tapHaptic } from "@/stores/preferences";
import { keyRouter } from "./keyRouting";
import { useCameraAccess } from "./useCameraAccess";
import type { SessionScreen } from "./useSessionScreen";

/** A camera that has run for less than this has had no time to focus and read. */
const SHORTEST_LOOK_MS = 400;
const HINT_MS = 2500;

export interface HeldCamera {
	/** Set for as long as the camera is to run. */
	watcher: CameraWatcher | null;
	/** The last press has just ended before the camera could read. */
	wasTooShort: boolean;
	isDenied: boolean;
	torch: boolean;
	press(): void;
	/** The finger has lifted. */
	release(): void;
	/** Anything else has ended the press. */
	stop(): void;
	toggleTorch(): void;
}

/** The camera runs from a press until its release or its one read. */
export function useHeldCamera({ flow, view }: SessionScreen): HeldCamera {
	const { status, ask } = useCameraAccess();
	const [watcher, setWatcher] = useState<CameraWatcher | null>(null);
	const [wasTooShort, setWasTooShort] = useState(false);
	const [torch, setTorch] = useState(false);
	const running = useRef<{ readyAt: number } | null>(null);

	const stop = useCallback(() => {
		running.current = null;
		setWatcher(null);
		setWasTooShort(false);
	}, []);
	useFocusEffect(
		useCallback(() => {
			const stopWatching = onForegroundChange(stop);
			return () => {
				stopWatching();
				stop();
			};
		}, [stop]),
	);

	useEffect(() => {
		if (!wasTooShort) return;
		const timer = setTimeout(() => setWasTooShort(false), HINT_MS);
		const stopWatching = view.subscribe(
			({ cardId }, before) => cardId !== before.cardId && setWasTooShort(false),
		);
		return () => {
			clearTimeout(timer);
			stopWatching();
		};
	}, [wasTooShort, view]);

	function press(): void {
		tapHaptic();
		keyRouter.beforePress();
		setWasTooShort(false);
		if (status !== "granted") return void ask();
		const thisPress = { readyAt: Infinity };
		running.current = thisPress;
		setWatcher({
			isTrusted: (read) => flow.isCatalogueCode(read),
			onReady: () => (thisPress.readyAt = performance.now()),
			onFailure: stop,
			onRead(read) {
				// A frame that comes after the release, or after this press's read, is no read.
				if (running.current !== thisPress) return;
				// The camera goes first: iOS gives no haptics while it runs.
				stop();
				void flow.read(read);
				keyRouter.focusScanner();
			},
		});
	}

	function release(): void {
		const ended = running.current;
		stop();
		setWasTooShort(ended !== null && performance.now() - ended.readyAt < SHORTEST_LOOK_MS);
	}

	return {
		watcher,
		wasTooShort,
		isDenied: status === "denied",
		torch,
		press,
		release,
		stop,
		toggleTorch: () => setTorch(!torch),
	};
}
