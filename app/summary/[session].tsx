import { Redirect, router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { Actions } from "@/components/Actions";
import { AppText } from "@/components/AppText";
import { Confirmation } from "@/components/Confirmation";
import { UndoReview } from "@/components/entries/UndoReview";
import { Overlay } from "@/components/Overlay";
import { Screen } from "@/components/Screen";
import { DeleteLineQuestion } from "@/components/summary/DeleteLineQuestion";
import { LineEditor } from "@/components/summary/LineEditor";
import { SummaryHead } from "@/components/summary/SummaryHead";
import { SummaryList } from "@/components/summary/SummaryList";
import { WordButton } from "@/components/WordButton";
import type { Line } from "@/core/sessions/line";
import { goHome } from "@/hooks/leaveScreen";
import { useSending } from "@/hooks/useSending";
import { useView } from "@/hooks/useSessionScreen";
import { useSummary } from "@/hooks/useSummary";
import { type Capture, captureOf } from "@/stores/capture";

interface SummaryScreenProps {
	capture: Capture;
}

function SummaryScreen({ capture }: SummaryScreenProps): ReactElement {
	const summary = useSummary(capture);
	const { screen, totals } = summary;
	const [typeName, isEditing] = useView(
		capture,
		(view) => [view.typeName, view.cardKind === "editor"] as const,
	);
	const sending = useSending(capture);
	const [doomed, setDoomed] = useState<Line | null>(null);
	const verb = totals.lines > 0 ? "Send" : "Discard";

	const cover = doomed ? (
		<DeleteLineQuestion screen={screen} line={doomed} onClose={() => setDoomed(null)} />
	) : sending.warnings ? (
		<Confirmation
			question={`${verb} this session anyway?`}
			detail={sending.warnings.join("\n")}
			verb={`${verb} anyway`}
			onConfirm={sending.send}
			onClose={sending.cancel}
		/>
	) : (
		isEditing && <LineEditor screen={screen} onDelete={setDoomed} />
	);
	return (
		<Overlay cover={cover}>
			<Screen
				title="Summary"
				subtitle={<AppText size="label">{typeName}</AppText>}
				onBack={() => (router.canGoBack() ? router.back() : goHome())}
			>
				<SummaryHead summary={summary} />
				<SummaryList summary={summary} onDelete={setDoomed} />
				<Actions aside={<UndoReview screen={screen} leavesCard />}>
					<WordButton testID="keep-open" word="Keep open" size="input" onPress={goHome} />
					<WordButton testID="send" word={verb} onPress={sending.request} />
				</Actions>
			</Screen>
		</Overlay>
	);
}

export default function SummaryRoute(): ReactElement {
	const { session: id } = useLocalSearchParams<{ session: string }>();
	const [capture] = useState(() => captureOf(id));
	return capture ? <SummaryScreen capture={capture} /> : <Redirect href="/" />;
}
