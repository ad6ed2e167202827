import { type ReactElement, type ReactNode, useRef } from "react";
import {
	Pressable,
	type PressableProps,
	type StyleProp,
	StyleSheet,
	type View,
	type ViewStyle,
} from "react-native";
import { attempt } from "@/hooks/attempt";
import { keyRouter } from "@/hooks/keyRouting";
import { tapHaptic } from "@/stores/preferences";
import { isStrayTap, noteTap } from "./doubleTap";
import { NO_TAB_STOP } from "./tabStops";
import { TOUCH } from "./theme";

export interface PressTargetProps extends Omit<PressableProps, "onPress" | "style" | "children"> {
	/** If it fails, the cause is shown. */
	onPress(): unknown;
	style?: StyleProp<ViewStyle>;
	children?: ReactNode;
}

/** Never takes the focus, since a scanner's Enter presses whatever has it. */
export function PressTarget({ onPress, style, ...rest }: PressTargetProps): ReactElement {
	const view = useRef<View>(null);
	return (
		<Pressable
			role="button"
			{...rest}
			ref={view}
			{...NO_TAB_STOP}
			android_disableSound
			onPress={(event) => {
				if (isStrayTap(event, view.current)) return;
				noteTap(event, view.current);
				tapHaptic();
				keyRouter.beforePress();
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
