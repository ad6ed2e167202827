import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton, type IconName } from "@/components/IconButton";
import { keyRouter } from "@/hooks/keyRouting";
import { usePalette } from "@/hooks/usePalette";

const TABS: [route: string, IconName, label: string][] = [
	["index", "apps", "Home"],
	["sessions", "list", "Sessions"],
	["queue", "upload", "Export queue"],
	["settings", "settings", "Settings"],
];

interface IconBarProps {
	current: string;
	onChoose(route: string): void;
}

export function IconBar({ current, onChoose }: IconBarProps): ReactElement {
	const { ground } = usePalette();
	const { bottom } = useSafeAreaInsets();
	return (
		<View role="tablist" style={[styles.bar, { backgroundColor: ground, paddingBottom: bottom }]}>
			{TABS.map(([route, icon, label]) => (
				<IconButton
					key={route}
					role="tab"
					aria-selected={route === current}
					icon={icon}
					label={label}
					size={36}
					tone={route === current ? "ink" : "muted"}
					onPress={() => {
						onChoose(route);
						keyRouter.focusScanner();
					}}
					style={styles.tab}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: "row" },
	tab: { flex: 1, minHeight: 60 },
});
