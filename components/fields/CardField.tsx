import type { ReactElement } from "react";
import { ScannerSafeField } from "@/components/scanner/ScannerSafeField";
import type { UnderlinedInputProps } from "@/components/UnderlinedInput";
import { noteIsPrice } from "@/core/capture/captureTypes";
import type { FlowView } from "@/core/capture/flow";
import type { CardInput } from "@/core/capture/inputs";
import { monthFirst } from "@/device/system";
import { type SessionScreen, useView } from "@/hooks/useSessionScreen";

type Look = Pick<
	UnderlinedInputProps,
	"label" | "inputMode" | "keyboardType" | "placeholder" | "enterKeyHint"
>;

interface CardFieldProps extends Pick<UnderlinedInputProps, "size" | "style" | "trailing"> {
	screen: SessionScreen;
	name: CardInput;
	/** The screen has its own number pad. */
	hasPad?: boolean;
}

function lookOf(name: CardInput, { type, cardKind, hints }: FlowView): Look {
	switch (name) {
		case "code":
			return { label: "Type a code", enterKeyHint: "go" };
		case "qty":
			return {
				label: cardKind === "line" ? "New total" : "Quantity",
				inputMode: "decimal",
				placeholder: hints.qty,
			};
		case "lot":
			return { label: "Lot" };
		case "expiry":
			return {
				label: "Expiry",
				keyboardType: "numbers-and-punctuation",
				placeholder: monthFirst ? "m.d.yy" : "d.m.yy",
			};
		case "note":
			return noteIsPrice(type.id)
				? { label: "Price", keyboardType: "numbers-and-punctuation", placeholder: hints.note }
				: { label: "Note" };
	}
}

/** One of the card's inputs, in Capture and in Summary's editor alike. */
export function CardField({ screen, name, hasPad, ...rest }: CardFieldProps): ReactElement {
	const shown = useView(screen, (view) => ({
		...lookOf(name, view),
		value: view.texts[name],
		isInvalid: name in view.errors,
		isMarked: hasPad && view.padTarget === name,
	}));
	return (
		<ScannerSafeField
			{...rest}
			{...shown}
			name={name}
			showSoftInputOnFocus={!(hasPad && name === "qty")}
			onEdit={(edited, text) => screen.flow.edit(edited, text)}
		/>
	);
}
