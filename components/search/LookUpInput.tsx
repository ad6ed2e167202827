import { type ReactElement, useRef } from "react";
import type { TextInput } from "react-native";
import { LineInput, type LineInputProps } from "@/components/LineInput";

/** Enter selects the text, so that a scanner's next code takes its place. */
export function LookUpInput(props: LineInputProps): ReactElement {
	const input = useRef<TextInput & Partial<Pick<HTMLInputElement, "select">>>(null);
	function selectAll(): void {
		if (input.current?.select) input.current.select();
		else input.current?.setSelection(0, props.value?.length ?? 0);
	}
	return (
		<LineInput
			{...props}
			ref={input}
			submitBehavior="submit"
			blurOnSubmit={false}
			onSubmitEditing={selectAll}
		/>
	);
}
