import { type ReactElement, useState } from "react";
import { TextField } from "@/components/scanner/TextField";
import { Screen } from "@/components/Screen";
import { ItemRow } from "@/components/search/ItemRow";
import { SearchPanel } from "@/components/search/SearchPanel";
import { goHome } from "@/hooks/goHome";
import { setLookUpQuery, useLookUpQuery } from "@/hooks/lookUp";

export default function LookUpScreen(): ReactElement {
	const query = useLookUpQuery();
	// After a scan, a keyboard would only cover the item.
	const [autoFocus] = useState(query === "");
	const [openCode, setOpenCode] = useState<string | null>(null);
	return (
		<Screen title="Look up" onBack={goHome}>
			<SearchPanel
				query={query}
				renderInput={(input) => (
					<TextField {...input} name="search" autoFocus={autoFocus} onText={setLookUpQuery} />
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
