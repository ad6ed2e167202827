import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { usePalette } from "@/hooks/usePalette";
import { TEXT_SIZES, type TextSize, type Tone, TYPEFACE } from "./theme";

export interface AppTextProps extends TextProps {
	size?: TextSize;
	tone?: Tone;
	/** Marks what can be pressed among words that can't. */
	isUnderlined?: boolean;
}

export function AppText({
	size = "body",
	tone = "ink",
	isUnderlined,
	style,
	...rest
}: AppTextProps): ReactElement {
	const palette = usePalette();
	return (
		<Text
			{...rest}
			style={[
				TYPEFACE,
				{ fontSize: TEXT_SIZES[size], color: palette[tone] },
				isUnderlined && styles.underlined,
				style,
			]}
		/>
	);
}

const styles = StyleSheet.create({
	underlined: { textDecorationLine: "underline" },
});
