import { type ReactElement, useRef, useState } from "react";
import { Platform, type TextInput } from "react-native";
import { TextField } from "@/components/scanner/TextField";
import { Screen } from "@/components/Screen";
import { ItemRow } from "@/components/search/ItemRow";
import { SearchPanel } from "@/components/search/SearchPanel";
import { goBackToTab } from "@/hooks/leaveScreen";
import { setLookUpQuery, useLookUp } from "@/hooks/lookUp";

export default function LookUpScreen(): ReactElement {
	const { query, scanProblem } = useLookUp();
	const field = useRef<TextInput>(null);
	// After a scan, a keyboard would only cover the item.
	const [autoFocus] = useState(query === "");
	const [openCode, setOpenCode] = useState<string | null>(null);
	return (
		<Screen title="Look up" onBack={goBackToTab}>
			<SearchPanel
				query={query}
				problem={scanProblem}
				renderInput={(input) => (
					<TextField
						{...input}
						name="search"
						autoFocus={autoFocus}
						ref={field}
						onText={setLookUpQuery}
						// At a desk, Enter does not end the typing.
						onEnter={() => Platform.OS === "web" && field.current?.focus()}
					/>
				)}
				renderItem={(item, isOnly) => (
					<ItemRow
						item={item}
						showsFacts={isOnly || item.code === openCode}
						onPress={() => setOpenCode(item.code === openCode ? null : item.code)}
					/>
				)}
			/>
		</Screen>
	);
}
