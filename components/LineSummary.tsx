import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { CaptureType } from "@/contract/settings";
import { takesPrice } from "@/core/capture/captureTypes";
import { lineText } from "@/core/capture/view/lineText";
import type { Line } from "@/core/sessions/line";
import { AppText } from "./AppText";
import type { TextSize } from "./theme";

interface LineSummaryProps {
	line: Line;
	type: CaptureType;
	/** Gives the name one line of this size, and leaves out seq and code. */
	briefSize?: TextSize;
}

/** A line in a list: its name and details, and the number that its job is about. */
export function LineSummary({ line, type, briefSize }: LineSummaryProps): ReactElement {
	const isBrief = briefSize !== undefined;
	const { name, identity, details, figure, isMissingPrice } = lineText(line, type);
	const small = [...(isBrief ? [] : identity), ...details].join(" · ");
	return (
		<View style={styles.row}>
			<View style={styles.words}>
				<AppText size={briefSize ?? "title"} numberOfLines={isBrief ? 1 : 2}>
					{name}
				</AppText>
				{small !== "" && (
					<AppText size="label" tone="muted" numberOfLines={isBrief ? 1 : undefined}>
						{small}
					</AppText>
				)}
			</View>
			<AppText
				size={briefSize === "body" || takesPrice(type) ? "title" : "input"}
				tone={isMissingPrice ? "problem" : "ink"}
			>
				{figure}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 12 },
	words: { flex: 1 },
});
