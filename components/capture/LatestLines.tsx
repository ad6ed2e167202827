import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { LineSummary } from "@/components/LineSummary";
import { PressTarget } from "@/components/PressTarget";
import type { TextSize } from "@/components/theme";
import type { CaptureType } from "@/contract/settings";
import type { Line } from "@/core/sessions/line";
import { usePalette } from "@/hooks/usePalette";
import { type SessionScreen, useView } from "@/hooks/useSessionScreen";

interface LatestLinesProps {
	screen: SessionScreen;
	size: TextSize;
}

interface LatestLineProps extends LatestLinesProps {
	line: Line;
	type: CaptureType;
}

const LatestLine = memo(function LatestLine({
	screen,
	line,
	type,
	size,
}: LatestLineProps): ReactElement {
	return (
		<PressTarget
			testID="latest-line"
			accessibilityHint="Puts this line back on the card"
			onPress={() => screen.press(() => screen.flow.recall(line.seq, "recall"))}
		>
			<LineSummary line={line} type={type} briefSize={size} />
		</PressTarget>
	);
});

export function LatestLines({ screen, size }: LatestLinesProps): ReactElement | null {
	const latest = useView(screen, (view) => view.latest);
	const type = useView(screen, (view) => view.type);
	const { muted } = usePalette();
	if (latest.length === 0) return null;
	return (
		<View style={[styles.list, { borderColor: muted }]}>
			{latest.map((line) => (
				<LatestLine key={line.seq} screen={screen} line={line} type={type} size={size} />
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	list: { borderTopWidth: StyleSheet.hairlineWidth, marginTop: 4 },
});
