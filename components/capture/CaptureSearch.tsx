import type { ReactElement } from "react";
import type { KeyRouter } from "@/components/scanner/KeyRouter";
import { ScannerSafeField } from "@/components/scanner/ScannerSafeField";
import { Screen } from "@/components/Screen";
import { ItemRow } from "@/components/search/ItemRow";
import { SearchPanel } from "@/components/search/SearchPanel";
import type { CaptureFlow } from "@/core/capture/flow";
import type { Item } from "@/core/catalogue/item";
import { useHardwareBack } from "@/hooks/useHardwareBack";

interface CaptureSearchProps {
	flow: CaptureFlow;
	keys: KeyRouter;
	onClose(): void;
}

/** For loose goods and torn labels. */
export function CaptureSearch({ flow, keys, onClose }: CaptureSearchProps): ReactElement {
	useHardwareBack(onClose);
	function pick(item: Item): void {
		void flow.pick(item);
		onClose();
	}
	return (
		<Screen covers title="Search" onBack={onClose}>
			<SearchPanel
				renderInput={({ onChangeText, ...input }) => (
					<ScannerSafeField
						{...input}
						keys={keys}
						name="code"
						onEdit={(name, text) => {
							onChangeText(text);
							return { name, text };
						}}
					/>
				)}
				renderItem={(item) => <ItemRow item={item} onPress={() => pick(item)} />}
			/>
		</Screen>
	);
}
