import type { ReactElement, ReactNode } from "react";
import {
	Pressable,
	type PressableProps,
	type StyleProp,
	StyleSheet,
	type ViewStyle,
} from "react-native";
import { attempt } from "@/hooks/attempt";
import { tapHaptic } from "@/stores/preferences";
import { TOUCH } from "./theme";

export interface PressTargetProps extends Omit<PressableProps, "onPress" | "style" | "children"> {
	/** If it fails, the cause is shown. */
	onPress(): unknown;
	style?: StyleProp<ViewStyle>;
	children?: ReactNode;
}

/** Never takes the focus, since a scanner's Enter presses whatever has it. */
export function PressTarget({ onPress, style, ...rest }: PressTargetProps): ReactElement {
	return (
		<Pressable
			role="button"
			{...rest}
			focusable={false}
			tabIndex={-1}
			android_disableSound
			onPress={() => {
				tapHaptic();
				void attempt(onPress);
			}}
			style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
		/>
	);
}

const styles = StyleSheet.create({
	target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: "center" },
	pressed: { opacity: 0.5 },
});
