import { type ReactElement, useRef } from "react";
import type { TextInput } from "react-native";
import { UnderlinedInput, type UnderlinedInputProps } from "@/components/UnderlinedInput";

/** Enter selects the text, so that a scanner's next code takes its place. */
export function LookUpInput(props: UnderlinedInputProps): ReactElement {
	const input = useRef<TextInput & Partial<Pick<HTMLInputElement, "select">>>(null);
	function selectAll(): void {
		if (input.current?.select) input.current.select();
		else input.current?.setSelection(0, props.value?.length ?? 0);
	}
	return (
		<UnderlinedInput
			{...props}
			ref={input}
			submitBehavior="submit"
			blurOnSubmit={false}
			onSubmitEditing={selectAll}
		/>
	);
}
