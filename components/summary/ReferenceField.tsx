import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { ScannerSafeField } from "@/components/scanner/ScannerSafeField";
import { IDLE_MS } from "@/core/capture/flow";
import { MAX_REFERENCE_LENGTH } from "@/core/sessions/session";
import { useSaveWhenStill } from "@/hooks/useSaveWhenStill";
import { type SessionScreen, useView } from "@/hooks/useSessionScreen";
import { saveReference } from "@/stores/sessions";

interface ReferenceFieldProps {
	screen: SessionScreen;
	style: StyleProp<ViewStyle>;
}

export function ReferenceField({ screen, style }: ReferenceFieldProps): ReactElement {
	const { flow, sessionId } = screen;
	const text = useView(screen, ({ texts }) => texts.reference);
	useSaveWhenStill(text, IDLE_MS, () => saveReference(sessionId, flow.view().texts.reference));
	const isTooLong = [...text].length > MAX_REFERENCE_LENGTH;
	return (
		<ScannerSafeField
			name="reference"
			label={isTooLong ? `Only ${MAX_REFERENCE_LENGTH} characters` : "Reference"}
			placeholder="Aisle, supplier…"
			size="body"
			isInvalid={isTooLong}
			value={text}
			onEdit={(name, typed) => flow.edit(name, typed)}
			style={style}
		/>
	);
}
