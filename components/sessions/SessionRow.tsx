import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Notice } from "@/components/Notice";
import { WordButton } from "@/components/WordButton";
import { CAPTURE_TYPE_NAMES } from "@/contract/settings";
import { formatMoment } from "@/core/format";
import { formatEntryCounts } from "@/core/sessions/listEntry";
import { describeRebuilding } from "@/core/sessions/rebuild";
import type { Session } from "@/core/sessions/session";
import { formatTotals } from "@/core/sessions/totals";
import { useAccount } from "@/stores/account";
import { entryCountsOf, stateOf, totalsOf, useCanResume } from "@/stores/sessions";

const STATE_WORDS = { open: "Open", closed: "Closed, not sent", queued: "Queued", sent: "Sent" };

interface SessionRowProps {
	session: Session;
	onDelete(): void;
	onShowLeftOver(): void;
}

export function SessionRow({ session, onDelete, onShowLeftOver }: SessionRowProps): ReactElement {
	const { id, typeId, state, startedAt, companyId, companyName, reference, leftOver } = session;
	const settings = useAccount((account) => account.settings);
	const isOwn = companyId === settings?.company.id;
	const canResume = useCanResume(session);
	const toCheck = formatEntryCounts(entryCountsOf(session));
	return (
		<View testID="session-row" style={styles.row}>
			<AppText size="input">
				{[CAPTURE_TYPE_NAMES[typeId], reference].filter(Boolean).join(" · ")}
			</AppText>
			<AppText tone={state === "sent" ? "saved" : "ink"}>
				{STATE_WORDS[stateOf(session, settings)]} · {formatTotals(totalsOf(session))}
			</AppText>
			{toCheck !== "" && <AppText tone="problem">{toCheck}</AppText>}
			<Notice>{describeRebuilding(session)}</Notice>
			<AppText tone="muted">
				{[formatMoment(startedAt), !isOwn && companyName].filter(Boolean).join(" · ")}
			</AppText>
			<View style={styles.actions}>
				{canResume && (
					<WordButton
						word="Resume"
						size="title"
						onPress={() => router.navigate(`/capture/${typeId}`)}
					/>
				)}
				{!session.file && (
					<WordButton
						word="Review"
						size="title"
						onPress={() => router.navigate(`/summary/${id}`)}
					/>
				)}
				{leftOver && <WordButton word="Show list" size="title" onPress={onShowLeftOver} />}
				{state !== "queued" && <WordButton word="Delete" size="title" onPress={onDelete} />}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { paddingVertical: 12, gap: 2 },
	actions: { flexDirection: "row", flexWrap: "wrap", columnGap: 28 },
});
