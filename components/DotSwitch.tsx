import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/hooks/usePalette";
import { AppText } from "./AppText";
import { PressTarget } from "./PressTarget";

interface DotSwitchProps {
	label: string;
	isOn: boolean;
	onChange(isOn: boolean): unknown;
}

export function DotSwitch({ label, isOn, onChange }: DotSwitchProps): ReactElement {
	const { ink } = usePalette();
	return (
		<PressTarget
			role="switch"
			aria-checked={isOn}
			aria-label={label}
			onPress={() => onChange(!isOn)}
			style={styles.row}
		>
			<View style={[styles.mark, isOn && styles.markOn]}>
				<View style={[styles.dot, { borderColor: ink }, isOn && { backgroundColor: ink }]} />
				<View style={[styles.line, { backgroundColor: ink }]} />
			</View>
			<AppText size="input" style={styles.label}>
				{label}
			</AppText>
		</PressTarget>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 18 },
	mark: { flexDirection: "row", alignItems: "center" },
	markOn: { flexDirection: "row-reverse" },
	dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 2 },
	line: { width: 18, height: 2 },
	label: { flex: 1 },
});
