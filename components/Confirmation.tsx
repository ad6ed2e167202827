import type { ReactElement } from "react";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { AppText } from "./AppText";
import { Column } from "./Column";
import { Notice } from "./Notice";
import { Screen } from "./Screen";
import { WordButton } from "./WordButton";

interface ConfirmationProps {
	question: string;
	warning?: string | null;
	detail?: string;
	/** The word that says yes. */
	verb: string;
	onConfirm(): unknown;
	onClose(): void;
	isTab?: boolean;
}

/**
 * Not a Modal or an Alert: those take the keys from the screen's scanner input. Its words keep away
 * from the foot of the screen, where a double tap would land on Send.
 */
export function Confirmation({
	question,
	warning,
	detail,
	verb,
	onConfirm,
	onClose,
	isTab,
}: ConfirmationProps): ReactElement {
	useHardwareBack(onClose);
	const confirm = (): unknown => {
		onClose();
		return onConfirm();
	};
	return (
		<Screen covers isTab={isTab} title="" onBack={onClose}>
			<Column>
				<AppText role="alert" size="input">
					{question}
				</AppText>
				<Notice>{warning}</Notice>
				{detail && <AppText>{detail}</AppText>}

				<WordButton testID="confirm" word={verb} tone="problem" onPress={confirm} />
				<WordButton word="Cancel" onPress={onClose} />
			</Column>
		</Screen>
	);
}
