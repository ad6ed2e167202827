import { type ReactElement, useRef, useState } from "react";
import { TextField } from "@/components/scanner/TextField";
import { PAUSE_MS } from "@/core/capture/keys/timing";
import type { ScannerAffixes } from "@/core/codes/rawRead";
import { useSaveWhenStill } from "@/hooks/useSaveWhenStill";
import { setPreferences, usePreferences } from "@/stores/preferences";

const MAX_LENGTH = 10;

interface AffixFieldProps {
	name: keyof ScannerAffixes;
	label: string;
	testID: string;
}

/** It takes effect only at a pause, so that a trial scan into it is not read by its own keys. */
export function AffixField({ name, label, testID }: AffixFieldProps): ReactElement {
	const [text, setText] = useState(usePreferences.getState()[name]);
	const latest = useRef(text);
	useSaveWhenStill(text, PAUSE_MS, () => {
		const isNew = latest.current !== usePreferences.getState()[name];
		return (
			isNew && latest.current.length <= MAX_LENGTH && setPreferences({ [name]: latest.current })
		);
	});
	const isTooLong = text.length > MAX_LENGTH;
	return (
		<TextField
			testID={testID}
			label={isTooLong ? `Not saved: at most ${MAX_LENGTH} characters` : label}
			isInvalid={isTooLong}
			placeholder="none"
			value={text}
			onText={(typed) => setText((latest.current = typed))}
		/>
	);
}
