import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Actions } from "@/components/Actions";
import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { Confirmation } from "@/components/Confirmation";
import { ExpiryEcho } from "@/components/ExpiryEcho";
import { fieldLooks } from "@/components/fieldLooks";
import { Notice } from "@/components/Notice";
import type { KeyRouter } from "@/components/scanner/KeyRouter";
import { ScannerSafeField } from "@/components/scanner/ScannerSafeField";
import { Screen } from "@/components/Screen";
import { WordButton } from "@/components/WordButton";
import { nameOf } from "@/core/capture/line";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import type { LineEditing } from "@/hooks/useSummary";

interface LineEditorProps {
	editing: LineEditing;
	keys: KeyRouter;
	onDelete(): void;
}

export function LineEditor({ editing, keys, onDelete }: LineEditorProps): ReactElement {
	const { line, type, texts, errors, isChanged, edit, save, close } = editing;
	const [isLeaving, setIsLeaving] = useState(false);
	const leave = (): void => (isChanged ? setIsLeaving(true) : close());
	useHardwareBack(leave);
	if (isLeaving) {
		return (
			<Confirmation
				question="Discard your changes to this line?"
				verb="Discard"
				onConfirm={close}
				onClose={() => setIsLeaving(false)}
			/>
		);
	}
	return (
		<Screen covers title={`Line ${line.seq}`} onBack={leave}>
			<Column>
				<AppText size="input">{nameOf(line)}</AppText>
				{fieldLooks(type).map(({ name, ...look }) => (
					<View key={name}>
						<ScannerSafeField
							{...look}
							keys={keys}
							name={name}
							value={texts[name]}
							onEdit={edit}
							isInvalid={name in errors}
						/>
						<Notice>{errors[name]}</Notice>
						{name === "expiry" && <ExpiryEcho text={texts.expiry} />}
					</View>
				))}
				<WordButton testID="save-line" word="Save line" onPress={save} />
			</Column>
			<Actions>
				<WordButton
					testID="delete-line"
					word="Delete"
					size="input"
					tone="problem"
					onPress={onDelete}
				/>
			</Actions>
		</Screen>
	);
}
