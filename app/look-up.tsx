import { type ReactElement, useState } from "react";
import { Screen } from "@/components/Screen";
import { ItemRow } from "@/components/search/ItemRow";
import { LookUpInput } from "@/components/search/LookUpInput";
import { SearchPanel } from "@/components/search/SearchPanel";
import { goHome } from "@/hooks/goHome";

export default function LookUpScreen(): ReactElement {
	const [query, setQuery] = useState("");
	const [openCode, setOpenCode] = useState<string | null>(null);
	return (
		<Screen title="Look up" onBack={goHome}>
			<SearchPanel
				query={query}
				renderInput={(input) => <LookUpInput {...input} onChangeText={setQuery} />}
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
