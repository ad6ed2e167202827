import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { usePalette } from "@/hooks/usePalette";
import { TEXT_SIZES, type TextSize, type Tone, TYPEFACE } from "./theme";

export interface AppTextProps extends TextProps {
	size?: TextSize;
	tone?: Tone;
}

export function AppText({
	size = "body",
	tone = "ink",
	style,
	...rest
}: AppTextProps): ReactElement {
	const palette = usePalette();
	return (
		<Text
			{...rest}
			style={[TYPEFACE, { fontSize: TEXT_SIZES[size], color: palette[tone] }, style]}
		/>
	);
}
