import { type ReactElement, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { isStrayTap } from "@/components/doubleTap";
import { NO_TAB_STOP } from "@/components/tabStops";
import { FIXED_ROW_SCALE } from "@/components/theme";
import { CAMERA_OFF } from "@/hooks/useCameraAccess";
import type { HeldCamera } from "@/hooks/useHeldCamera";
import { usePalette } from "@/hooks/usePalette";

interface HoldToScanProps {
	camera: HeldCamera;
	height: number;
}

function wordsOf({ isDenied, watcher, wasTooShort }: HeldCamera): string {
	if (isDenied) return CAMERA_OFF;
	if (watcher) return "Aim at the code";
	return wasTooShort ? "Hold it down" : "Hold to scan";
}

/** A plain responder: Pressable delays both ends of a short press, and lets go when the thumb drifts. */
export function HoldToScan({ camera, height }: HoldToScanProps): ReactElement {
	const view = useRef<View>(null);
	const { ink, muted } = usePalette();
	const words = wordsOf(camera);
	const fill = camera.isDenied
		? { borderColor: muted }
		: { borderColor: ink, backgroundColor: camera.watcher ? muted : ink };
	return (
		<View
			ref={view}
			testID="scan-hold"
			{...NO_TAB_STOP}
			accessibilityRole="button"
			accessibilityLabel={words}
			accessibilityHint={camera.isDenied ? undefined : "Double-tap and hold to run the camera"}
			onStartShouldSetResponder={(event) => !isStrayTap(event, view.current)}
			onResponderTerminationRequest={() => false}
			onResponderGrant={camera.press}
			onResponderRelease={camera.release}
			onResponderTerminate={camera.stop}
			style={[styles.button, fill, { minHeight: height }]}
		>
			<AppText
				size={camera.isDenied ? "body" : "input"}
				tone={camera.isDenied ? "ink" : "ground"}
				maxFontSizeMultiplier={FIXED_ROW_SCALE}
				selectable={false}
				style={styles.words}
			>
				{words}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	button: { flex: 1, justifyContent: "center", borderWidth: 1, paddingHorizontal: 6 },
	// The words change during a press, and a browser drops a touch whose target has gone.
	words: { textAlign: "center", pointerEvents: "none" },
});
