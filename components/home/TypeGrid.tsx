import { router } from "expo-router";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/AppText";
import { PressTarget } from "@/components/PressTarget";
import { FIXED_ROW_SCALE, MARGINS } from "@/components/theme";
import { CAPTURE_TYPE_NAMES, type Settings } from "@/contract/settings";
import { pluralise } from "@/contract/wording";
import type { Session } from "@/core/sessions/session";
import { usePalette } from "@/hooks/usePalette";
import { sessions } from "@/stores/sessions";

const COLUMN_WIDTH = 160;
const MIN_COLUMNS = 2;
const GUTTER = 16;

interface TypeGridProps {
	settings: Settings;
	openSessions: Session[];
	margin: number;
}

export function TypeGrid({ settings, openSessions, margin }: TypeGridProps): ReactElement {
	const { width, height } = useWindowDimensions();
	const { muted } = usePalette();
	const columns = Math.max(MIN_COLUMNS, Math.floor(width / COLUMN_WIDTH));
	const types = settings.captureTypes.filter(({ enabled }) => enabled);
	const cell = {
		width: `${Math.floor(10_000 / columns) / 100}%`,
		minHeight: height < 700 ? 64 : columns > 3 ? 180 : 96,
	} as const;
	return (
		<ScrollView
			contentContainerStyle={[styles.grid, { paddingLeft: margin, paddingRight: margin - GUTTER }]}
		>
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
						<AppText
							size={margin < MARGINS.wide ? "title" : "input"}
							maxFontSizeMultiplier={FIXED_ROW_SCALE}
						>
							{CAPTURE_TYPE_NAMES[id]}
						</AppText>
						{open && (
							<AppText size="label" tone="saved">
								Open · {pluralise(sessions.linesOf(open.id)!.lineCount, "line")}
							</AppText>
						)}
					</PressTarget>
				);
			})}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", paddingTop: 6 },
	cell: { justifyContent: "flex-start", paddingRight: GUTTER, paddingBottom: 8 },
	rule: { height: 1, marginBottom: 8, opacity: 0.6 },
});
