import type { ReactElement } from "react";
import { TextField } from "@/components/scanner/TextField";
import type { ScannerAffixes } from "@/core/codes/rawRead";
import { attempt } from "@/hooks/attempt";
import { setPreferences, usePreferences } from "@/stores/preferences";

interface AffixFieldProps {
	name: keyof ScannerAffixes;
	label: string;
	testID: string;
}

export function AffixField({ name, ...rest }: AffixFieldProps): ReactElement {
	return (
		<TextField
			{...rest}
			placeholder="none"
			value={usePreferences((preferences) => preferences[name])}
			onText={(text) => attempt(() => setPreferences({ [name]: text }))}
		/>
	);
}
