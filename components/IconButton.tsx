import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { usePalette } from "@/hooks/usePalette";
import { PressTarget, type PressTargetProps } from "./PressTarget";
import type { Tone } from "./theme";

export type IconName = keyof typeof MaterialIcons.glyphMap;

export interface IconButtonProps extends PressTargetProps {
	icon: IconName;
	label: string;
	size?: number;
	tone?: Tone;
}

export function IconButton({
	icon,
	label,
	size = 28,
	tone = "ink",
	style,
	...rest
}: IconButtonProps): ReactElement {
	const palette = usePalette();
	return (
		<PressTarget {...rest} aria-label={label} style={[styles.centred, style]}>
			<MaterialIcons name={icon} size={size} color={palette[tone]} />
		</PressTarget>
	);
}

const styles = StyleSheet.create({
	centred: { alignItems: "center" },
});
