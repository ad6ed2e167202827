import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Actions } from "@/components/Actions";
import { AppText } from "@/components/AppText";
import { Confirmation } from "@/components/Confirmation";
import { List } from "@/components/List";
import { MissRow } from "@/components/MissRow";
import { Overlay } from "@/components/Overlay";
import { ScannerInput } from "@/components/scanner/ScannerInput";
import { Screen } from "@/components/Screen";
import { WordButton } from "@/components/WordButton";
import { CAPTURE_TYPE_NAMES } from "@/core/capture/captureTypes";
import { type Line, type Miss, nameOf, formatQuantity, formatTotals } from "@/core/capture/line";
import type { Sheet } from "@/core/capture/sheet";
import { pluralise, formatCount } from "@/core/format";
import type { Session } from "@/core/sessions/session";
import { showRemark } from "@/hooks/attempt";
import { goHome } from "@/hooks/goHome";
import { useSummary } from "@/hooks/useSummary";
import { sendSession } from "@/stores/exports";
import { deleteLine, dismissMisses } from "@/stores/sessions";
import { LineEditor } from "./LineEditor";
import { LineRow } from "./LineRow";

interface SummaryScreenProps {
	session: Session;
	sheet: Sheet;
}

const isMiss = (row: Line | Miss): row is Miss => "why" in row;

export function SummaryScreen({ session, sheet }: SummaryScreenProps): ReactElement {
	const { rows, totals, keys, editing, startEditing } = useSummary(session, sheet);
	const [doomed, setDoomed] = useState<Line | null>(null);

	async function send(): Promise<void> {
		await sendSession(session.id);
		showRemark(
			totals.lines > 0
				? `${pluralise(totals.lines, "line")} queued for sending`
				: "The empty session was discarded",
		);
		goHome();
	}

	const cover = doomed ? (
		<Confirmation
			question={`Delete line ${doomed.seq}?`}
			detail={`${nameOf(doomed)}, quantity ${formatQuantity(doomed.qty, doomed.unit)}`}
			verb="Delete"
			onConfirm={() => deleteLine(sheet, doomed).then(editing?.close)}
			onClose={() => setDoomed(null)}
		/>
	) : (
		editing && <LineEditor editing={editing} keys={keys} onDelete={() => setDoomed(editing.line)} />
	);
	return (
		<>
			<Overlay cover={cover}>
				<Screen
					title={`${CAPTURE_TYPE_NAMES[session.typeId]} summary`}
					onBack={() => (router.canGoBack() ? router.back() : goHome())}
				>
					<AppText testID="totals" style={styles.totals}>
						{formatTotals(totals)}
						{totals.notCounted > 0 && (
							<AppText tone="problem">{`\n${formatCount(totals.notCounted)} not counted`}</AppText>
						)}
					</AppText>
					<List
						testID="summary-list"
						data={rows}
						keyExtractor={(row) => (isMiss(row) ? `miss ${row.id}` : `line ${row.seq}`)}
						getItemType={(row) => (isMiss(row) ? "miss" : "line")}
						renderItem={({ item }) =>
							isMiss(item) ? (
								<MissRow miss={item} onDismiss={() => dismissMisses(sheet, [item])} />
							) : (
								<LineRow line={item} onEdit={startEditing} onDelete={setDoomed} />
							)
						}
						empty="No lines yet. Go back and scan an item."
					/>
					<Actions>
						<WordButton testID="keep-open" word="Keep open" size="input" onPress={goHome} />
						<WordButton testID="send" word={totals.lines > 0 ? "Send" : "Discard"} onPress={send} />
					</Actions>
				</Screen>
			</Overlay>
			<ScannerInput keys={keys} />
		</>
	);
}

const styles = StyleSheet.create({
	totals: { textAlign: "center", paddingHorizontal: 16, paddingBottom: 8 },
});
