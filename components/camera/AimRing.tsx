import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { NORMAL } from "@/components/theme";

interface AimRingProps {
	radius: number;
}

/** Round, because Android turns a code's corners with the phone, whether or not the screen turns. */
export function AimRing({ radius }: AimRingProps): ReactElement {
	return (
		<View
			testID="aim-ring"
			style={[
				styles.ring,
				styles.edged,
				{ width: 2 * radius, height: 2 * radius, borderRadius: radius },
			]}
		>
			<View style={[styles.dot, styles.edged]} />
		</View>
	);
}

const styles = StyleSheet.create({
	ring: { alignItems: "center", justifyContent: "center", borderWidth: 2, borderColor: NORMAL.ink },
	dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: NORMAL.problem },
	// A label is white, and its bars are black.
	edged: { outlineWidth: 2, outlineStyle: "solid", outlineColor: NORMAL.ground },
});
