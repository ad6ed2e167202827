import type { Pause } from "@/core/ports";

const SLICE_MS = 4;

/**
 * A pause that is skipped until the work since the last one has filled a slice. `check` ends the
 * work by throwing.
 */
export function createPacer(pause: Pause, check?: () => void): Pause {
	let sliceStart = Date.now();
	return async () => {
		if (Math.abs(Date.now() - sliceStart) >= SLICE_MS) {
			await pause();
			sliceStart = Date.now();
		}
		check?.();
	};
}
