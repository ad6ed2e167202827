import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { BacklogNotice } from "@/components/BacklogNotice";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { ScannerSafeField } from "@/components/scanner/ScannerSafeField";
import { formatEntryCounts } from "@/core/sessions/listEntry";
import { formatTotals } from "@/core/sessions/totals";
import { useMargin } from "@/hooks/useMargin";
import { useView } from "@/hooks/useSessionScreen";
import type { Summary } from "@/hooks/useSummary";
import { ReferenceField } from "./ReferenceField";

interface SummaryHeadProps {
	summary: Summary;
}

export function SummaryHead({
	summary: { screen, totals, found, scanned, showAll },
}: SummaryHeadProps): ReactElement {
	const [query, toCheck] = useView(screen, ({ texts, entryCounts }) => [
		texts.search,
		formatEntryCounts(entryCounts),
	]);
	const paddingHorizontal = useMargin();
	const result = found && (found.lines > 0 ? formatTotals(found) : "no lines");
	return (
		<View>
			<AppText testID="totals" style={styles.totals}>
				{formatTotals(totals)}
				{toCheck !== "" && <AppText tone="problem">{`\n${toCheck}`}</AppText>}
			</AppText>
			<BacklogNotice style={{ paddingHorizontal }} />
			<View style={[styles.row, { paddingHorizontal }]}>
				<ScannerSafeField
					testID="search-query"
					name="search"
					label="Find a line"
					placeholder="Type or scan"
					size="body"
					enterKeyHint="search"
					value={query}
					onEdit={(name, text) => screen.flow.edit(name, text)}
					style={styles.fill}
				/>
				<ReferenceField screen={screen} style={styles.fill} />
			</View>
			{found && (
				<View style={[styles.row, { paddingHorizontal }]}>
					<Notice testID="found" tone="ink" style={styles.fill}>
						{scanned ? `${scanned.name}: ${result}. A scan here adds nothing.` : `Found: ${result}`}
					</Notice>
					<IconButton icon="close" size={24} label="Show all lines" onPress={showAll} />
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	totals: { textAlign: "center", paddingHorizontal: 8 },
	row: { flexDirection: "row", alignItems: "center", gap: 16, paddingTop: 4 },
	fill: { flex: 1 },
});
