import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { Confirmation } from "@/components/Confirmation";
import { CardField } from "@/components/fields/CardField";
import { ExpiryEcho } from "@/components/fields/ExpiryEcho";
import { QuestionBlock } from "@/components/fields/QuestionBlock";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { WordButton } from "@/components/WordButton";
import type { Line } from "@/core/sessions/line";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import type { SessionScreen } from "@/hooks/useSessionScreen";

interface LineEditorProps {
	screen: SessionScreen;
	onDelete(line: Line): void;
}

export function LineEditor({ screen, onDelete }: LineEditorProps): ReactElement | null {
	const { cardId, title, itemView, fields, texts, errors, question, prompt, isUnstored } = useStore(
		screen.view,
	);
	const [isLeaving, setIsLeaving] = useState(false);
	const close = (): Promise<void> => screen.press({ kind: "cancelEdit" });
	const leave = (): void => (isUnstored ? setIsLeaving(true) : void close());
	useHardwareBack(leave);
	const line = itemView?.line;
	if (!line) return null;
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
		<Screen
			covers
			title={`Line ${line.seq}`}
			onBack={leave}
			action={
				<IconButton
					testID="delete-line"
					icon="delete"
					label="Delete this line"
					onPress={() => onDelete(line)}
				/>
			}
		>
			<Column>
				<AppText size="input">{title}</AppText>
				{question && (
					<QuestionBlock
						question={question}
						size="title"
						onChoose={({ answer }) => screen.press({ kind: "answer", cardId, answer })}
					/>
				)}
				{fields.map((name) => (
					<View key={name}>
						<CardField screen={screen} name={name} />
						<Notice>{errors[name] ?? (name === "qty" ? prompt?.text : null)}</Notice>
						{name === "expiry" && <ExpiryEcho text={texts.expiry} />}
					</View>
				))}
				<WordButton
					testID="save-line"
					word="Save line"
					onPress={() => screen.press({ kind: "saveLine" })}
				/>
			</Column>
		</Screen>
	);
}
