import { type ReactElement, useState } from "react";
import { Screen } from "@/components/Screen";
import { goHome } from "@/hooks/goHome";
import { ItemRow } from "./ItemRow";
import { LookUpInput } from "./LookUpInput";
import { SearchPanel } from "./SearchPanel";

export function LookUpScreen(): ReactElement {
	const [openCode, setOpenCode] = useState<string | null>(null);
	return (
		<Screen title="Look up" onBack={goHome}>
			<SearchPanel
				renderInput={(input) => <LookUpInput {...input} />}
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
