import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Notice } from "@/components/Notice";
import { WordButton } from "@/components/WordButton";
import { pluralise } from "@/contract/wording";
import type { ExportedSession } from "@/core/sessions/session";
import { computerAccess } from "@/device/sharedFolder";
import { handOverFile, runQueue } from "@/stores/exports";

const STATUS_WORDS = {
	pending: "Pending",
	uploading: "Uploading",
	verifying: "Verifying",
	delivered: "Delivered",
	failed: "Failed",
};

interface FileRowProps {
	session: ExportedSession;
}

export function FileRow({ session }: FileRowProps): ReactElement {
	const { name, status, attempts, lastError, retryAt } = session.file;
	const facts = [
		STATUS_WORDS[status],
		pluralise(attempts, "attempt"),
		retryAt && `next at ${format(retryAt, "HH:mm")}`,
	];
	return (
		<View testID="file-row" style={styles.row}>
			<AppText size="title">{name}</AppText>
			<AppText tone={status === "delivered" ? "saved" : status === "failed" ? "problem" : "ink"}>
				{facts.filter(Boolean).join(" · ")}
			</AppText>
			<Notice>{lastError}</Notice>
			<View style={styles.actions}>
				{(status === "failed" || status === "pending") && (
					<WordButton
						word="Retry"
						size="title"
						onPress={() => runQueue(({ id }) => id === session.id)}
					/>
				)}
				{computerAccess === "download" && (
					<WordButton word="Download" size="title" onPress={() => handOverFile(session)} />
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { paddingVertical: 12, gap: 2 },
	actions: { flexDirection: "row", columnGap: 28 },
});
