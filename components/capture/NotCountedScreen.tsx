import type { ReactElement } from "react";
import { Actions } from "@/components/Actions";
import { List } from "@/components/List";
import { MissRow } from "@/components/MissRow";
import { Screen } from "@/components/Screen";
import { WordButton } from "@/components/WordButton";
import type { Sheet } from "@/core/capture/sheet";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { dismissMisses, useSessionsRevision } from "@/stores/sessions";

interface NotCountedScreenProps {
	sheet: Sheet;
	onClose(): void;
}

export function NotCountedScreen({ sheet, onClose }: NotCountedScreenProps): ReactElement {
	useHardwareBack(onClose);
	useSessionsRevision();
	const misses = sheet
		.misses()
		.filter(({ waiting }) => !waiting)
		.reverse();
	return (
		<Screen covers title="Not counted" onBack={onClose}>
			<List
				data={misses}
				keyExtractor={({ id }) => String(id)}
				renderItem={({ item }) => (
					<MissRow miss={item} onDismiss={() => dismissMisses(sheet, [item])} />
				)}
				empty="Every read has been counted."
			/>
			<Actions>
				{misses.length > 0 && (
					<WordButton
						word="Dismiss all"
						size="input"
						onPress={() => dismissMisses(sheet, misses).then(onClose)}
					/>
				)}
			</Actions>
		</Screen>
	);
}
