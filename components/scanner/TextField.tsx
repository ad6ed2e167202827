import { type ReactElement, useEffect, useRef } from "react";
import type { UnderlinedInputProps } from "@/components/UnderlinedInput";
import type { SideInput } from "@/core/capture/inputs";
import { noteEdit, noteField } from "@/hooks/idleScans";
import { ScannerSafeField } from "./ScannerSafeField";

interface TextFieldProps extends Omit<UnderlinedInputProps, "onChangeText" | "onSubmitEditing"> {
	name?: SideInput;
	value: string;
	onText(text: string): unknown;
	onEnter?(text: string): unknown;
}

/** A field on a screen that has no session. A scan into it leaves its text as it was. */
export function TextField({
	name = "other",
	onText,
	onEnter,
	...rest
}: TextFieldProps): ReactElement {
	// A phone hands over several keys before React draws the first.
	const latest = useRef(rest.value);
	useEffect(() => void (latest.current = rest.value));
	function setText(text: string): void {
		latest.current = text;
		onText(text);
	}
	return (
		<ScannerSafeField
			{...rest}
			name={name}
			onFocus={() => noteField(() => onEnter?.(latest.current))}
			onEdit={(_name, text) => {
				const before = latest.current;
				setText(text);
				return noteEdit(name, text, () => setText(before));
			}}
		/>
	);
}
