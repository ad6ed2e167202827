import type { ReactElement, ReactNode, Ref } from "react";
import {
	type StyleProp,
	StyleSheet,
	TextInput,
	type TextInputProps,
	View,
	type ViewStyle,
} from "react-native";
import { usePalette } from "@/hooks/usePalette";
import { AppText } from "./AppText";
import { forgetTap } from "./doubleTap";
import { FIXED_ROW_SCALE, TEXT_SIZES, type TextSize, TOUCH, TYPEFACE } from "./theme";

export interface UnderlinedInputProps extends Omit<TextInputProps, "style"> {
	label: string;
	size?: TextSize;
	isInvalid?: boolean;
	/** The number pad types here. */
	isMarked?: boolean;
	trailing?: ReactNode;
	style?: StyleProp<ViewStyle>;
	ref?: Ref<TextInput>;
}

/** The label lies over the input, so that the whole line is its touch target. */
export function UnderlinedInput({
	label,
	size = "input",
	isInvalid,
	isMarked,
	trailing,
	style,
	onChange,
	...rest
}: UnderlinedInputProps): ReactElement {
	const palette = usePalette();
	const { ink, muted } = palette;
	const borderColor = palette[isInvalid ? "problem" : isMarked === false ? "muted" : "ink"];
	return (
		<View style={[styles.line, { borderColor }, style]}>
			<TextInput
				aria-label={label}
				autoCapitalize="none"
				autoComplete="off"
				autoCorrect={false}
				disableFullscreenUI
				maxFontSizeMultiplier={FIXED_ROW_SCALE}
				placeholderTextColor={muted}
				cursorColor={ink}
				{...rest}
				onChange={(event) => {
					forgetTap();
					onChange?.(event);
				}}
				style={[styles.input, { color: ink, fontSize: TEXT_SIZES[size] }]}
			/>
			<View aria-hidden style={styles.label}>
				<AppText
					size="label"
					tone={isMarked ? "ground" : isInvalid ? "problem" : "muted"}
					style={isMarked && [styles.markedLabel, { backgroundColor: borderColor }]}
					numberOfLines={1}
					maxFontSizeMultiplier={1.15}
				>
					{label}
				</AppText>
			</View>
			{trailing}
			{isMarked && <View style={[styles.markedLine, { backgroundColor: borderColor }]} />}
		</View>
	);
}

const styles = StyleSheet.create({
	line: { flexDirection: "row", alignItems: "flex-end", borderBottomWidth: 1 },
	input: {
		...TYPEFACE,
		flex: 1,
		minWidth: 0,
		minHeight: TOUCH,
		paddingTop: 18,
		paddingBottom: 3,
		paddingHorizontal: 0,
	},
	label: { position: "absolute", top: 2, left: 0, right: 0, pointerEvents: "none" },
	markedLabel: { paddingHorizontal: 4 },
	markedLine: {
		position: "absolute",
		left: 0,
		right: 0,
		bottom: -2,
		height: 4,
		pointerEvents: "none",
	},
});
