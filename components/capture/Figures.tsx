import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { PressTarget } from "@/components/PressTarget";
import { NO_TAB_STOP } from "@/components/tabStops";
import { FIXED_ROW_SCALE, type TextSize, type Tone } from "@/components/theme";
import type { ItemView } from "@/core/capture/view/card";
import type { CaptureView } from "@/core/capture/view/view";
import type { CardSizes } from "./layout";

const SHORT_UP_TO = 11;

interface FigureProps {
	testID: string;
	label: string;
	value: string;
	size: TextSize;
	tone?: Tone;
	isButton?: boolean;
}

function Figure({ testID, label, value, size, tone = "ink", isButton }: FigureProps): ReactElement {
	return (
		<View {...NO_TAB_STOP} style={isButton && styles.end}>
			<AppText size="label" tone={tone === "saved" ? tone : "muted"}>
				{label}
			</AppText>
			<AppText
				testID={testID}
				size={size}
				tone={tone}
				maxFontSizeMultiplier={FIXED_ROW_SCALE}
				isUnderlined={isButton}
			>
				{value}
			</AppText>
		</View>
	);
}

interface FiguresProps {
	view: CaptureView;
	itemView: ItemView;
	sizes: CardSizes;
	onRecount(seq: number): unknown;
}

/** The job's own number, large; and what was counted before, what this read added, and the total. */
export function Figures({
	view,
	itemView: { line, price, tally },
	sizes,
	onRecount,
}: FiguresProps): ReactElement {
	const { before, added, total } = tally;
	const isSaved = line !== null && !view.isUnstored;
	const status = {
		label: isSaved ? "Saved" : line ? "Saving…" : "Not saved yet",
		tone: isSaved ? "saved" : "ink",
	} as const;
	const length = [before, added, total].join("").length;
	const size = price || length > SHORT_UP_TO ? sizes.longFigure : sizes.figure;
	const showsTally = !price?.isTyped || view.fields.includes("qty");
	return (
		<View aria-live="polite">
			{price && (
				<View style={styles.row}>
					<Figure
						testID="card-price"
						value={price.text}
						size={price.text.length > 14 ? sizes.longFigure : sizes.figure}
						{...(price.isTyped && !price.isMissing ? status : { label: price.label })}
					/>
					{price.promo && (
						<Figure testID="card-promo" label="Promo" value={price.promo} size={sizes.figure} />
					)}
				</View>
			)}
			{showsTally && (
				<View style={styles.row}>
					{before && (
						<Figure
							testID="counted-before"
							label="Before"
							value={before}
							size={size}
							tone="muted"
						/>
					)}
					{added && <Figure testID="read-added" value={added} size={size} {...status} />}
					{line && total && (
						<PressTarget
							accessibilityHint="Recount: the number that you type next sets the total"
							disabled={!view.fields.includes("qty") && total === "1"}
							onPress={() => onRecount(line.seq)}
						>
							<Figure
								testID="line-total"
								label={added ? "Total · recount" : "Total"}
								value={total}
								size={size}
								isButton
							/>
						</PressTarget>
					)}
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: 10,
	},
	end: { alignItems: "flex-end" },
});
