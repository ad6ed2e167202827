import type { GestureResponderEvent, View } from "react-native";

/** From the end of one tap to the end of the next. */
const DOUBLE_TAP_MS = 500;
const DOUBLE_TAP_DISTANCE = 32;
/** Neighbours share an edge, give or take rounding. */
const MIN_OVERLAP = 2;

interface Tap {
	control: View;
	bounds: DOMRect;
	x: number;
	y: number;
	at: number;
}

let lastTap: Tap | null = null;

/** A screen reader's press has no place. */
function tapOf(event: GestureResponderEvent | undefined, control: View | null): Tap | null {
	if (!control || !event?.nativeEvent.pageY) return null;
	const { pageX: x, pageY: y, timestamp } = event.nativeEvent;
	// The event's own time outlasts a thread that is busy drawing the next screen.
	return {
		control,
		bounds: control.getBoundingClientRect(),
		x,
		y,
		at: timestamp ?? event.timeStamp,
	};
}

function overlap(a: DOMRect, b: DOMRect): number {
	return Math.min(
		Math.min(a.right, b.right) - Math.max(a.left, b.left),
		Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top),
	);
}

export function noteTap(event: GestureResponderEvent | undefined, control: View | null): void {
	lastTap = tapOf(event, control);
}

/** Two taps with typing between them are no double tap. */
export function forgetTap(): void {
	lastTap = null;
}

/**
 * Whether this is the second half of a double tap, on a control that was not there for the first.
 * Two controls that stood still can't overlap, so quick taps on a pad's keys are never stray.
 */
export function isStrayTap(
	event: GestureResponderEvent | undefined,
	control: View | null,
): boolean {
	const tap = lastTap && tapOf(event, control);
	return (
		tap !== null &&
		tap.control !== lastTap!.control &&
		Math.abs(tap.at - lastTap!.at) <= DOUBLE_TAP_MS &&
		Math.hypot(tap.x - lastTap!.x, tap.y - lastTap!.y) <= DOUBLE_TAP_DISTANCE &&
		overlap(tap.bounds, lastTap!.bounds) >= MIN_OVERLAP
	);
}
