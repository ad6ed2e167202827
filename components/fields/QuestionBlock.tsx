import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { PressTarget } from "@/components/PressTarget";
import type { TextSize } from "@/components/theme";
import type { Choice, Question } from "@/core/capture/view/question";
import { usePalette } from "@/hooks/usePalette";

interface QuestionBlockProps {
	question: Question;
	size: TextSize;
	onChoose(choice: Choice): unknown;
	onListMatches?(): void;
}

/** A filled band, since it has to be noticed by someone who is not looking for it. */
export function QuestionBlock({
	question: { text, wayOut, choices, allMatches },
	size,
	onChoose,
	onListMatches,
}: QuestionBlockProps): ReactElement {
	const { problem } = usePalette();
	return (
		<View key={text} testID="question">
			<AppText
				role="alert"
				size={size}
				tone="ground"
				style={[styles.band, { backgroundColor: problem }]}
			>
				{text}
			</AppText>
			{wayOut && <AppText style={styles.wayOut}>{wayOut}</AppText>}
			<View style={styles.choices}>
				{allMatches && onListMatches && (
					<PressTarget testID="list-matches" onPress={onListMatches}>
						<AppText size="input" isUnderlined>
							Show the list
						</AppText>
					</PressTarget>
				)}
				{choices.map((choice) => (
					<PressTarget
						key={`${choice.label} ${choice.detail}`}
						testID={choice.detail ? "item-row" : "choice"}
						onPress={() => onChoose(choice)}
						style={choice.detail ? styles.item : styles.word}
					>
						<AppText
							size={choice.detail ? "title" : "input"}
							numberOfLines={2}
							isUnderlined={choice.answer.kind !== "item"}
						>
							{choice.label}
						</AppText>
						{choice.detail && (
							<AppText size="label" tone="muted">
								{choice.detail}
							</AppText>
						)}
					</PressTarget>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	band: { paddingHorizontal: 8, paddingVertical: 6 },
	wayOut: { paddingTop: 4 },
	choices: { flexDirection: "row", flexWrap: "wrap", columnGap: 32 },
	item: { width: "100%" },
	word: { flexShrink: 1 },
});
