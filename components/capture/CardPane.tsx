import { type ReactElement, useEffect, useRef } from "react";
import { ScrollView } from "react-native";
import type { CaptureView } from "@/core/capture/view/view";
import type { SessionScreen } from "@/hooks/useSessionScreen";
import { ItemCard } from "./ItemCard";
import { LatestLines } from "./LatestLines";
import type { CardSizes } from "./layout";

interface CardPaneProps {
	screen: SessionScreen;
	sizes: CardSizes;
	onListMatches(): void;
}

const newsOf = ({ cardId, problem, remark, question, undo }: CaptureView): string =>
	[cardId, problem, remark, question?.text, undo?.label].join();

/** The only part of Capture that scrolls. Whatever happens brings the card back into view. */
export function CardPane({ screen, sizes, onListMatches }: CardPaneProps): ReactElement {
	const scroller = useRef<ScrollView>(null);
	const isScrolled = useRef(false);
	useEffect(
		() =>
			screen.view.subscribe((view, earlier) => {
				if (isScrolled.current && newsOf(view) !== newsOf(earlier))
					scroller.current?.scrollTo({ y: 0, animated: false });
			}),
		[screen],
	);
	return (
		<ScrollView
			ref={scroller}
			testID="card-pane"
			keyboardShouldPersistTaps="always"
			scrollEventThrottle={50}
			onScroll={({ nativeEvent }) => (isScrolled.current = nativeEvent.contentOffset.y > 0)}
		>
			<ItemCard screen={screen} sizes={sizes} onListMatches={onListMatches} />
			<LatestLines screen={screen} size={sizes.line} />
		</ScrollView>
	);
}
