import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { Screen } from "@/components/Screen";
import { pluralise } from "@/contract/wording";
import { formatMoment } from "@/core/format";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useFailures } from "@/stores/failures";

interface FailureLogProps {
	onClose(): void;
}

export function FailureLog({ onClose }: FailureLogProps): ReactElement {
	const failures = useFailures((log) => log.failures);
	useHardwareBack(onClose);
	return (
		<Screen covers isTab title="Problem log" onBack={onClose}>
			<Column>
				{failures.length === 0 && <AppText tone="muted">Nothing has gone wrong.</AppText>}
				{failures.map(({ job, cause, lastAt, count }) => (
					<View key={job + cause} testID="failure-row">
						<AppText size="title">{job}</AppText>
						<AppText>{cause}</AppText>
						<AppText size="label" tone="muted">
							{count > 1 && `${pluralise(count, "time")}, last on `}
							{formatMoment(lastAt)}
						</AppText>
					</View>
				))}
			</Column>
		</Screen>
	);
}
