import { offAimOf, type Ring } from "./aim";
import { type CameraCode, readOf } from "./cameraCode";
import type { RawRead } from "./rawRead";

/** A frame's codes come one by one, with no mark between frames. These are further apart than that. */
const FRAMES_APART_MS = 80;
/** expo-camera repeats an unchanged code only every 500 ms, so one may be in view unreported. */
const IN_VIEW_MS = 600;
const MEMORY_MS = 5000;
/** A code without corners may be the aimed one, unless another lies about this near the centre. */
const UNPLACED_OFF_AIM = 0.25;

interface Sighting {
	text: string;
	offAim: number | null;
	at: number;
}

export interface FramePorts {
	/** Whether one frame is enough. Decoders now and then give a wrong value with a valid check digit. */
	isTrusted(read: RawRead): Promise<boolean>;
	/** Milliseconds that never go back. */
	now(): number;
}

const isAimed = ({ offAim }: Sighting): boolean => offAim === null || offAim <= 1;

/** Whether an earlier frame showed this code too, and none since has shown a likelier one. */
function isConfirmed({ text, offAim, at }: Sighting, earlier: Sighting[]): boolean {
	const before = earlier
		.filter((each) => each.text === text && isAimed(each) && at - each.at >= FRAMES_APART_MS)
		.pop();
	if (!before) return false;
	return earlier
		.filter((other) => other.text !== text && other.at >= before.at - IN_VIEW_MS)
		.every((other) => offAim !== null && offAim <= (other.offAim ?? UNPLACED_OFF_AIM));
}

/**
 * Judges each code that a running camera reports, and gives the read if it is the aimed one. Nothing
 * can be nearer than a code on the ring's centre; any other waits for the rest of its frame.
 */
export function createFrameJudge({
	isTrusted,
	now,
}: FramePorts): (code: CameraCode, ring: Ring) => Promise<RawRead | null> {
	let sightings: Sighting[] = [];
	return async (code, ring) => {
		const read = readOf(code);
		if (!read) return null;
		const sighting = {
			text: read.text,
			offAim: offAimOf(code.cornerPoints ?? [], ring),
			at: now(),
		};
		const earlier = sightings.filter(({ at }) => sighting.at - at <= MEMORY_MS);
		sightings = [...earlier, sighting];
		if (!isAimed(sighting)) return null;
		if (isConfirmed(sighting, earlier)) return read;
		return sighting.offAim === 0 && (await isTrusted(read)) ? read : null;
	};
}
