import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Notice } from "@/components/Notice";
import { WordButton } from "@/components/WordButton";
import { pluralise, withCause } from "@/contract/wording";
import type { ExportedSession } from "@/core/sessions/session";
import { computerAccess } from "@/device/sharedFolder";
import { showRemark } from "@/hooks/attempt";
import { awaitsSharing, downloadFile, useSharingError } from "@/stores/archive";
import { retryFile, useRetries } from "@/stores/exports";
import { sessions } from "@/stores/sessions";
import { useSync } from "@/stores/sync";

const STATUS_WORDS = {
	pending: "Pending",
	uploading: "Uploading",
	verifying: "Verifying",
	delivered: "Delivered",
	failed: "Failed",
};

interface FileRowProps {
	session: ExportedSession;
	namesCompany: boolean;
}

async function retry(id: string): Promise<void> {
	await retryFile(id);
	if (!useSync.getState().isOnline && sessions.get(id)?.state === "queued")
		showRemark("Still offline");
}

export function FileRow({ session, namesCompany }: FileRowProps): ReactElement {
	const { name, status, attempts, lastError, retryAt, copyError } = session.file;
	const isWaiting = status === "failed" || status === "pending";
	const isRetrying = useRetries((ids) => ids.includes(session.id)) && isWaiting;
	const isOnline = useSync((sync) => sync.isOnline);
	const sharingError = useSharingError();
	const facts = [
		isRetrying ? "Trying now…" : STATUS_WORDS[status],
		pluralise(attempts, "attempt"),
		isOnline && !isRetrying && retryAt && `next at ${format(retryAt, "HH:mm")}`,
	];
	const hasFailed = status === "failed" && !isRetrying;
	return (
		<View testID="file-row" style={styles.row}>
			<AppText size="title">{name}</AppText>
			<AppText tone={status === "delivered" ? "saved" : hasFailed ? "problem" : "ink"}>
				{facts.filter(Boolean).join(" · ")}
			</AppText>
			<Notice>{lastError}</Notice>
			<Notice>{copyError && withCause("No backup copy yet", copyError)}</Notice>
			<Notice>{awaitsSharing(session) ? sharingError : null}</Notice>
			{namesCompany && <AppText tone="muted">{session.companyName}</AppText>}
			<View style={styles.actions}>
				{status !== "delivered" && (
					<WordButton
						word="Retry"
						size="title"
						disabled={isRetrying || !isWaiting}
						onPress={() => retry(session.id)}
					/>
				)}
				{computerAccess === "download" && (
					<WordButton word="Download" size="title" onPress={() => downloadFile(session)} />
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { paddingVertical: 12, gap: 2 },
	actions: { flexDirection: "row", columnGap: 28 },
});
