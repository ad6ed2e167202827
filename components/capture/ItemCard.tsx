import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "@/components/AppText";
import { ExpiryEcho } from "@/components/fields/ExpiryEcho";
import { QuestionBlock } from "@/components/fields/QuestionBlock";
import { ItemFacts } from "@/components/ItemFacts";
import { Notice } from "@/components/Notice";
import type { Choice } from "@/core/capture/view/question";
import type { SessionScreen } from "@/hooks/useSessionScreen";
import { Figures } from "./Figures";
import type { CardSizes } from "./layout";
import { LineDetails } from "./LineDetails";

interface ItemCardProps {
	screen: SessionScreen;
	sizes: CardSizes;
	onListMatches(): void;
}

/** Whose the fields are. What needs the operator comes first, and what is only good to know comes last. */
export function ItemCard({ screen, sizes, onListMatches }: ItemCardProps): ReactElement {
	const view = useStore(screen.view);
	const { cardId, title, itemView, typedAhead, question, prompt, problem, remark, errors } = view;
	const choose = ({ answer }: Choice): Promise<void> =>
		screen.press({ kind: "answer", cardId, answer });
	return (
		<View testID="item-card" style={{ gap: sizes.gap, paddingVertical: sizes.gap }}>
			<Notice size={sizes.message}>{problem}</Notice>
			<Notice tone="ink" numberOfLines={2}>
				{remark}
			</Notice>
			<AppText testID="card-title" size={sizes.name} numberOfLines={2}>
				{title}
			</AppText>
			{!itemView && typedAhead && (
				<AppText
					testID="typed-ahead"
					size={typedAhead.length > 9 ? sizes.longFigure : sizes.figure}
				>
					{typedAhead}
				</AppText>
			)}
			{!itemView && <ExpiryEcho text={view.texts.expiry} />}
			<Notice size={sizes.message}>{Object.values(errors).join("\n")}</Notice>
			{question && (
				<QuestionBlock
					question={question}
					size={sizes.question}
					onChoose={choose}
					onListMatches={onListMatches}
				/>
			)}
			{itemView && (
				<Figures
					view={view}
					itemView={itemView}
					sizes={sizes}
					onRecount={(seq) => screen.press(() => screen.flow.recall(seq, "recount"))}
				/>
			)}
			{prompt && !question && (
				<AppText
					size={itemView ? "body" : sizes.message}
					tone={prompt.isUrgent ? "problem" : itemView ? "ink" : "muted"}
				>
					{prompt.text}
				</AppText>
			)}
			{itemView && <LineDetails itemView={itemView} texts={view.texts} onChoose={choose} />}
			{itemView?.item && (
				<ItemFacts item={itemView.item} type={view.type} isCompact={sizes.isCompact} />
			)}
		</View>
	);
}
