import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "@/hooks/usePalette";
import { TitleBar, type TitleBarProps } from "./TitleBar";

interface ScreenProps extends TitleBarProps {
	children?: ReactNode;
	/** The icon bar below keeps clear of the home bar itself. */
	isTab?: boolean;
	/** Lies over the screen that renders it, which keeps its state and its scanner. */
	covers?: boolean;
}

export function Screen({ children, isTab, covers, ...titleBar }: ScreenProps): ReactElement {
	const { ground } = usePalette();
	const { top, left, right, bottom } = useSafeAreaInsets();
	const insets = {
		paddingTop: top,
		paddingLeft: left,
		paddingRight: right,
		paddingBottom: isTab ? 0 : bottom,
	};
	return (
		<View
			aria-modal={covers}
			style={[covers ? StyleSheet.absoluteFill : styles.fill, insets, { backgroundColor: ground }]}
		>
			<KeyboardAvoidingView behavior="padding" style={styles.fill}>
				<TitleBar {...titleBar} />
				{children}
			</KeyboardAvoidingView>
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
});
