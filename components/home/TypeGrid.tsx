import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/AppText";
import { PressTarget } from "@/components/PressTarget";
import { FIXED_ROW_SCALE } from "@/components/theme";
import { CAPTURE_TYPE_NAMES, type Settings } from "@/contract/settings";
import { pluralise } from "@/contract/wording";
import { usePalette } from "@/hooks/usePalette";
import { useSessions } from "@/hooks/useSessions";
import { sessions, stateOf } from "@/stores/sessions";
import { CELL_FRAME, GUTTER, layOutGrid } from "./gridLayout";

interface TypeGridProps {
	settings: Settings;
	height: number;
	margin: number;
}

export function TypeGrid({ settings, height, margin }: TypeGridProps): ReactElement {
	const { width, fontScale } = useWindowDimensions();
	const { left, right } = useSafeAreaInsets();
	const { muted } = usePalette();
	const openSessions = useSessions().filter((each) => stateOf(each, settings) === "open");
	const types = settings.captureTypes.filter(({ enabled }) => enabled);
	const { columns, cellHeight, fontSize } = layOutGrid({
		width,
		height,
		margin: margin + (left + right) / 2,
		fontScale,
		count: types.length,
	});
	const cell = { width: `${Math.floor(10_000 / columns) / 100}%`, minHeight: cellHeight } as const;
	return (
		<View style={[styles.grid, { paddingLeft: margin, paddingRight: margin - GUTTER }]}>
			{types.length === 0 && (
				<AppText tone="muted">
					No capture types are enabled. Ask your back office to enable one.
				</AppText>
			)}
			{types.map(({ id }) => {
				const open = openSessions.find(({ typeId }) => typeId === id);
				return (
					<PressTarget
						key={id}
						testID={`type-${id}`}
						onPress={() => router.navigate(`/capture/${id}`)}
						style={[styles.cell, cell]}
					>
						<View style={[styles.rule, { backgroundColor: muted }]} />
						<AppText allowFontScaling={false} style={{ fontSize }}>
							{CAPTURE_TYPE_NAMES[id]}
						</AppText>
						{open && (
							<AppText size="label" tone="saved" maxFontSizeMultiplier={FIXED_ROW_SCALE}>
								Open · {pluralise(sessions.linesOf(open.id)!.lineCount, "line")}
							</AppText>
						)}
					</PressTarget>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap" },
	cell: { justifyContent: "flex-start", paddingRight: GUTTER },
	rule: { height: 1, marginBottom: CELL_FRAME - 3, opacity: 0.6 },
});
