import { type ReactElement, useEffect, useRef } from "react";
import { ScrollView } from "react-native";
import { useStore } from "zustand";
import { AppText } from "@/components/AppText";
import { ExpiryEcho } from "@/components/ExpiryEcho";
import { ItemFacts } from "@/components/ItemFacts";
import { Notice } from "@/components/Notice";
import { ItemRow } from "@/components/search/ItemRow";
import { truncate } from "@/core/format";
import type { Capture } from "@/stores/capture";
import { CARD_SIZES, type CardSizes } from "./cardSizes";
import { Tally } from "./Tally";

interface ItemCardProps {
	capture: Capture;
	sizes: CardSizes;
}

/** The read on screen. What needs the operator comes first, and what is only good to know comes last. */
export function ItemCard({ capture: { flow, view }, sizes }: ItemCardProps): ReactElement {
	const { card, problem, waiting, remark, errors, texts } = useStore(view);
	const scroller = useRef<ScrollView>(null);
	useEffect(
		() => scroller.current?.scrollTo({ y: 0, animated: false }),
		[card?.code, problem, waiting],
	);
	const size = sizes.message;
	const isCompact = sizes === CARD_SIZES.compact;
	const isBlank = !card && !problem && !waiting && !remark;
	return (
		<ScrollView
			ref={scroller}
			testID="item-card"
			keyboardShouldPersistTaps="always"
			contentContainerStyle={{ gap: sizes.gap, paddingVertical: sizes.gap }}
		>
			<Notice size={size}>{[problem, ...Object.values(errors)].filter(Boolean).join("\n")}</Notice>
			<Notice size={size} tone="ink">
				{waiting ?? remark}
			</Notice>
			{isBlank && (
				<AppText size={size} tone="muted">
					Scan an item: each read is saved at once. To change its quantity, type the number after
					the read.
				</AppText>
			)}
			{card && (
				<AppText size={sizes.name} numberOfLines={isCompact ? 2 : 3}>
					{card.item?.description || truncate(card.code, 80)}
				</AppText>
			)}
			{card?.choices.map((item) => (
				<ItemRow key={item.code} item={item} onPress={() => flow.choose(item)} />
			))}
			{card && <Tally card={card} sizes={sizes} />}
			<ExpiryEcho text={texts.expiry} />
			{card?.item && <ItemFacts item={card.item} isCompact={isCompact} />}
		</ScrollView>
	);
}
