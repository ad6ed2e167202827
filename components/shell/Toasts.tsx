import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import { Notice } from "@/components/Notice";
import { usePalette } from "@/hooks/usePalette";

const ABOVE_BOTTOM_ROW = 76;

export function Toasts(): ReactElement {
	const { ground, ink } = usePalette();
	const { bottom } = useSafeAreaInsets();
	const render = ({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null =>
		isVisible ? (
			<View style={[styles.toast, { backgroundColor: ground, borderColor: ink }]}>
				<Notice tone={type === "error" ? "problem" : "ink"}>{text1}</Notice>
			</View>
		) : null;
	return (
		<View style={styles.layer}>
			{/* The library's own toast, which it keeps off screen, would be a Tab stop. */}
			<Toast
				config={{ success: render, info: render, error: render }}
				position="bottom"
				bottomOffset={bottom + ABOVE_BOTTOM_ROW}
				swipeable={false}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	// A notice must never swallow a tap that is meant for the screen below.
	layer: { ...StyleSheet.absoluteFill, pointerEvents: "none", overflow: "hidden" },
	toast: { marginHorizontal: 24, paddingHorizontal: 16, paddingVertical: 12, borderWidth: 1 },
});
